import { createHash } from 'node:crypto';

import type { FakeCity } from '../fakes/fake-city';
import { respondWithFault, type Fault } from '../fakes/faults';
import type { ServiceResponse } from '../fakes/service-response';

export type GetResponse = (url: string) => Promise<ServiceResponse>;

/** Runs each distinct query of `city` once. */
export function memoizeResponses(city: FakeCity): GetResponse {
  const responsesByUrl = new Map<string, Promise<ServiceResponse>>();

  async function fetchResponse(url: string): Promise<ServiceResponse> {
    const response = await city.fetch(url);
    const headerEntries = ['Last-Modified', 'X-SODA2-Fields'].flatMap((name) => {
      const value = response.headers.get(name);
      return value === null ? [] : [[name, value]];
    });
    return {
      status: response.status,
      bodyText: await response.text(),
      headers: Object.fromEntries(headerEntries),
    };
  }

  return (url) => {
    const response = responsesByUrl.get(url) ?? fetchResponse(url);
    responsesByUrl.set(url, response);
    return response;
  };
}

export interface FaultPlan {
  seed: number;
  faults: readonly Fault[];
  /** The share of attempts that fail, from 0 to 1. */
  faultRate: number;
  /** The device goes offline at the request with this index. */
  offlineRequestIndex: number | null;
}

/** Depends on the URL and the attempt, not on the order of requests, so that a seed repeats its faults. */
function selectFault({ seed, faults, faultRate }: FaultPlan, url: string, attemptIndex: number) {
  const digest = createHash('sha256').update(`${seed} ${attemptIndex} ${url}`).digest();
  return digest.readUInt16BE(0) / 2 ** 16 < faultRate
    ? faults[digest.readUInt16BE(2) % faults.length]
    : undefined;
}

/** Only the fault "timeout" reacts to the abort signal, so a slow machine never times out another request. */
export function createFaultyFetch(getResponse: GetResponse, goOffline: () => void) {
  const attemptCountsByUrl = new Map<string, number>();
  let plan: FaultPlan | null = null;
  let requestCount = 0;

  function takeFault(url: string): Fault | undefined {
    if (plan === null) return undefined;
    const attemptIndex = attemptCountsByUrl.get(url) ?? 0;
    attemptCountsByUrl.set(url, attemptIndex + 1);
    requestCount += 1;
    if (requestCount <= (plan.offlineRequestIndex ?? Infinity)) return selectFault(plan, url, attemptIndex);
    goOffline();
    return 'network';
  }

  const fetch: typeof globalThis.fetch = async (input, init) => {
    const url = String(input);
    const fault = takeFault(url);
    if (fault === 'timeout') {
      await new Promise((_, reject) => init?.signal?.addEventListener('abort', reject));
    }
    const target = url.includes('/FeatureServer/') ? 'rainfallFlood' : null;
    const { bodyText, status, headers } = await (fault
      ? respondWithFault(fault, target, () => getResponse(url))
      : getResponse(url));
    return new Response(bodyText, { status, headers });
  };

  return {
    fetch,
    /** The attempts since the first plan was set. */
    attemptCountsByUrl,
    setPlan(nextPlan: FaultPlan | null) {
      plan = nextPlan;
    },
  };
}
