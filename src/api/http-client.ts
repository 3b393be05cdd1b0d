import { createFetch } from 'ofetch';

import { removeUnpairedSurrogates } from '../domain/text/unpaired-surrogates';
import { RequestError } from './request-error';

export interface RequestPolicy {
  timeoutMs: number;
  /** The timeout of baselines and citywide aggregates. */
  bulkTimeoutMs: number;
  /** Shorter than `timeoutMs`, because the user waits for the geocoder while typing. */
  geocoderTimeoutMs: number;
  retryDelaysMs: readonly number[];
}

export const DEFAULT_REQUEST_POLICY: RequestPolicy = {
  timeoutMs: 15_000,
  bulkTimeoutMs: 120_000,
  geocoderTimeoutMs: 5_000,
  retryDelaysMs: [2_000, 4_000, 8_000],
};

export interface JsonRequest {
  url: string;
  query: Record<string, string>;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs: number;
  retryDelaysMs: readonly number[];
  /** Runs each attempt in a concurrency slot. The timeout starts in the slot, and a backoff holds none. */
  scheduleAttempt?: (attempt: () => Promise<JsonResponse>) => Promise<JsonResponse>;
}

export interface JsonResponse {
  body: unknown;
  headers: Headers;
}

export interface HttpClient {
  /** Rejects with a `RequestError`, or with an `AbortError` when `request.signal` aborts. */
  fetchJson(request: JsonRequest): Promise<JsonResponse>;
}

/** Status 202 means that the portal is still computing the answer. */
function isRetryable(error: unknown): boolean {
  if (!(error instanceof RequestError) || error.status === null) return false;
  return error.status === 202 || error.status === 429 || error.status >= 500;
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw Object.assign(new Error('The request was canceled'), { name: 'AbortError' });
}

function toEncodableQuery(query: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(query).map(([name, text]) => [name, removeUnpairedSurrogates(text)]),
  );
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal | undefined): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, delayMs);
    signal?.addEventListener('abort', finishWaiting);
    function finishWaiting() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}

export function createHttpClient(fetch: typeof globalThis.fetch): HttpClient {
  const ofetch = createFetch({ fetch });

  // ofetch's own timeout and retry are off: it ignores `timeout` beside `signal` and reuses an aborted signal.
  async function sendAttempt({ url, query, headers, signal, timeoutMs }: JsonRequest): Promise<JsonResponse> {
    throwIfAborted(signal);
    const timeoutController = new AbortController();
    const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
    const response = await ofetch
      .raw<unknown>(url, {
        query: toEncodableQuery(query),
        headers,
        credentials: 'omit',
        retry: false,
        ignoreResponseError: true,
        parseResponse: (text) => text,
        signal: signal ? AbortSignal.any([signal, timeoutController.signal]) : timeoutController.signal,
      })
      .catch(() => {
        throwIfAborted(signal);
        throw timeoutController.signal.aborted
          ? new RequestError('timeout', `GET ${url} exceeded timeoutMs ${timeoutMs}`)
          : new RequestError('network', `GET ${url} failed without a response`);
      })
      .finally(() => clearTimeout(timer));

    const text = String(response._data ?? '');
    if (response.status !== 200) {
      throw new RequestError('status', `GET ${url} returned status ${response.status}`, response.status);
    }
    try {
      return { body: JSON.parse(text), headers: response.headers };
    } catch {
      throw new RequestError('malformed', `GET ${url} returned a body that is not JSON`);
    }
  }

  return {
    async fetchJson(request) {
      const { scheduleAttempt = (attempt) => attempt(), retryDelaysMs, signal } = request;
      for (const delayMs of retryDelaysMs) {
        try {
          return await scheduleAttempt(() => sendAttempt(request));
        } catch (error) {
          if (!isRetryable(error)) throw error;
          await waitForDelay(delayMs, signal);
        }
      }
      return scheduleAttempt(() => sendAttempt(request));
    },
  };
}
