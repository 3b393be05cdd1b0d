import { createJsonResponse, type ServiceResponse } from '../service-response';

type SoqlErrorCode =
  | 'query.compiler.malformed'
  | 'query.execution.failed'
  | 'query.soql.aggregate-in-ungrouped-context'
  | 'query.soql.column-not-in-group-bys'
  | 'query.soql.duplicate-alias'
  | 'query.soql.no-such-column'
  | 'query.soql.no-such-function'
  | 'query.soql.type-mismatch';

/** A query that the portal rejects with status 400. */
export class SoqlError extends Error {
  constructor(
    readonly code: SoqlErrorCode,
    message: string,
    readonly data: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function createMalformedError(reason: string): SoqlError {
  return new SoqlError('query.compiler.malformed', `Could not parse SoQL query: ${reason}`);
}

export function createMissingColumnError(column: string): SoqlError {
  return new SoqlError('query.soql.no-such-column', `No such column: ${column}`, { column });
}

/** The portal reports a syntax error under `code`, and an error of a later stage under `errorCode`. */
export function createErrorResponse({ code, message, data }: SoqlError): ServiceResponse {
  const body =
    code === 'query.compiler.malformed'
      ? { code, error: true, message, data }
      : { message: `Query coordinator error: ${code}; ${message}`, errorCode: code, data };
  return createJsonResponse(400, body);
}
