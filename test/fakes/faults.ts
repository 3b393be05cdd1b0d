import { createArcGisErrorResponse } from './flood/fake-rainfall-flood';
import { createErrorResponse, createMissingColumnError } from './portal/soql-error';
import { createJsonResponse, type ServiceResponse } from './service-response';
import type { TableName } from './tables';

export type RequestTarget = TableName | 'geocoder' | 'rainfallFlood';

export const NAMED_FAULTS = [
  'timeout',
  'truncatedBody',
  'malformedBody',
  'missingColumn',
  'droppedColumn',
  'unreadableRow',
  'network',
] as const;
export type Fault = { status: number } | (typeof NAMED_FAULTS)[number];

export interface FaultRule {
  target: RequestTarget | 'all' | ((url: string) => boolean);
  fault: Fault;
  /** The number of matching requests that fail. Without it, all do until the faults are cleared. */
  count?: number;
}

export interface FaultQueue {
  addRule(rule: FaultRule): void;
  clearRules(): void;
  /** Returns the fault of the oldest matching rule, and counts the request against that rule. */
  takeFault(url: string, target: RequestTarget | null): Fault | undefined;
}

export function createFaultQueue(): FaultQueue {
  let rules: Required<FaultRule>[] = [];
  return {
    addRule({ target, fault, count = Infinity }) {
      rules.push({ target, fault, count });
    },
    clearRules() {
      rules = [];
    },
    takeFault(url, requestTarget) {
      const rule = rules.find(
        ({ target, count }) =>
          count > 0 &&
          (typeof target === 'function' ? target(url) : target === 'all' || target === requestTarget),
      );
      if (rule) rule.count -= 1;
      return rule?.fault;
    },
  };
}

/** Removes the last column from the rows and from the field list of a portal response that keeps status 200. */
function dropLastColumn(response: ServiceResponse): ServiceResponse {
  const fieldsText = response.headers['X-SODA2-Fields'];
  if (fieldsText === undefined) return response;
  const names: string[] = JSON.parse(fieldsText);
  const droppedName = names.pop();
  const rows: unknown = JSON.parse(response.bodyText, (name, value) =>
    name === droppedName ? undefined : value,
  );
  return createJsonResponse(200, rows, { ...response.headers, 'X-SODA2-Fields': JSON.stringify(names) });
}

/** Replaces the first row of a portal response with a value that no row schema accepts. */
function corruptFirstRow(response: ServiceResponse): ServiceResponse {
  const rows: unknown = JSON.parse(response.bodyText);
  if (!Array.isArray(rows) || rows.length === 0) return response;
  return { ...response, bodyText: JSON.stringify([null, ...rows.slice(1)]) };
}

/** Rejects as `fetch` does on a network failure, and never settles on a timeout. */
export async function respondWithFault(
  fault: Fault,
  target: RequestTarget | null,
  getResponse: () => Promise<ServiceResponse>,
): Promise<ServiceResponse> {
  switch (fault) {
    case 'network':
      throw new TypeError('Network request failed');
    case 'timeout':
      return new Promise(() => {});
    case 'malformedBody':
      return {
        status: 200,
        bodyText: '<html>Down for maintenance</html>',
        headers: { 'Content-Type': 'text/html' },
      };
    case 'missingColumn':
      return target === 'rainfallFlood'
        ? createArcGisErrorResponse("'outFields' parameter is invalid")
        : createErrorResponse(createMissingColumnError('renamed_column'));
    case 'droppedColumn':
      return dropLastColumn(await getResponse());
    case 'unreadableRow':
      return corruptFirstRow(await getResponse());
    case 'truncatedBody': {
      const response = await getResponse();
      return { ...response, bodyText: response.bodyText.slice(0, response.bodyText.length / 2) };
    }
    default:
      return createJsonResponse(fault.status, { error: true, message: `Injected status ${fault.status}` });
  }
}
