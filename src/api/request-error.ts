export type RequestErrorKind = 'network' | 'timeout' | 'status' | 'malformed';

/** A failed request. The message never holds the query, which can contain an address. */
export class RequestError extends Error {
  constructor(
    readonly kind: RequestErrorKind,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
    this.name = 'RequestError';
  }
}
