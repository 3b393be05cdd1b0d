import { respondWithFault, createFaultQueue, type FaultRule, type RequestTarget } from './faults';
import { routeRequest, type FakeServices, type Route } from './request-router';
import type { ServiceResponse } from './service-response';

export interface LoggedRequest {
  url: string;
  method: string;
  credentials: string | undefined;
  hasBody: boolean;
  /** By lower-case name. */
  headers: Record<string, string>;
  target: RequestTarget | null;
  /** Null while the request is pending, and when it ended without a response. */
  status: number | null;
  byteCount: number;
  /** The time that the fake took to compute the response, without the simulated latency. */
  queryMs: number;
}

export interface FakeNetwork {
  /** Responds in process, whatever the URL's host. */
  fetch: typeof globalThis.fetch;
  injectFault(rule: FaultRule): void;
  clearFaults(): void;
  setOffline(isOffline: boolean): void;
  setLatencyMs(latencyMs: number): void;
  /** Every request, in the order sent. */
  requests: LoggedRequest[];
}

function rejectOnAbort<Result>(signal: AbortSignal | null | undefined, run: () => Promise<Result>) {
  return new Promise<Result>((resolve, reject) => {
    const rejectAsAborted = () =>
      reject(Object.assign(new Error('The request was aborted'), { name: 'AbortError' }));
    if (signal?.aborted) return rejectAsAborted();
    signal?.addEventListener('abort', rejectAsAborted);
    run()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', rejectAsAborted));
  });
}

/** Puts latency, faults and a request log between a caller of `fetch` and the fake services. */
export function createFakeNetwork(services: FakeServices): FakeNetwork {
  const faults = createFaultQueue();
  const requests: LoggedRequest[] = [];
  const conditions = { isOffline: false, latencyMs: 0 };

  async function sendRequest(
    request: LoggedRequest,
    { target, getResponse }: Route,
  ): Promise<ServiceResponse> {
    requests.push(request);
    const fault = conditions.isOffline ? 'network' : faults.takeFault(request.url, target);
    if (conditions.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, conditions.latencyMs));
    const startMs = performance.now();
    const response = await (fault ? respondWithFault(fault, target, getResponse) : getResponse());
    request.queryMs = performance.now() - startMs;
    return response;
  }

  return {
    async fetch(input, init) {
      const sourceRequest = typeof input === 'object' && 'url' in input ? input : undefined;
      const url = sourceRequest?.url ?? String(input);
      const headers = Object.fromEntries(new Headers(init?.headers ?? sourceRequest?.headers));
      const route = routeRequest(services, new URL(url), headers);
      const request: LoggedRequest = {
        url,
        method: init?.method ?? sourceRequest?.method ?? 'GET',
        credentials: init?.credentials ?? sourceRequest?.credentials,
        hasBody: Boolean(init?.body ?? sourceRequest?.body),
        headers,
        target: route.target,
        status: null,
        byteCount: 0,
        queryMs: 0,
      };
      const response = await rejectOnAbort(init?.signal ?? sourceRequest?.signal, () =>
        sendRequest(request, route),
      );
      request.status = response.status;
      request.byteCount = Buffer.byteLength(response.bodyText);
      return new Response(response.bodyText, { status: response.status, headers: response.headers });
    },
    injectFault: faults.addRule,
    clearFaults: faults.clearRules,
    setOffline(isOffline) {
      conditions.isOffline = isOffline;
    },
    setLatencyMs(latencyMs) {
      conditions.latencyMs = latencyMs;
    },
    requests,
  };
}
