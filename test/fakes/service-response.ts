/** The response of a fake service, before latency and faults apply. */
export interface ServiceResponse {
  status: number;
  bodyText: string;
  headers: Record<string, string>;
}

export function createJsonResponse(
  status: number,
  body: unknown,
  headers: Record<string, string> = {},
): ServiceResponse {
  return {
    status,
    bodyText: JSON.stringify(body),
    headers: { 'Content-Type': 'application/json;charset=utf-8', ...headers },
  };
}
