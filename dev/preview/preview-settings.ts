import { z } from 'zod';

import type { Endpoints } from '../../src/api/endpoints';
import { createLoopbackEndpoints } from '../portal/endpoints';

declare global {
  interface Window {
    /** Browser tests set this before the page loads, to give each test its own fake city. */
    previewOverrides?: { fakeCityUrl: string; clockOffsetMs: number; isFirstLaunch?: boolean };
  }
}

const endpointsSchema = z.object({
  cityPortal: z.url(),
  statePortal: z.url(),
  geoSearch: z.url(),
  rainfallFlood: z.url(),
});

/** Null under `npm run dev:live`. */
export const FAKE_CITY_URL =
  window.previewOverrides?.fakeCityUrl ?? process.env.EXPO_PUBLIC_FAKE_CITY_URL ?? null;

export const CLOCK_OFFSET_MS =
  window.previewOverrides?.clockOffsetMs ?? Number(process.env.EXPO_PUBLIC_CLOCK_OFFSET_MS ?? 0);

/** Browser tests start after Onboarding unless they set `isFirstLaunch`. */
export const IS_ONBOARDING_SKIPPED =
  window.previewOverrides !== undefined && !window.previewOverrides.isFirstLaunch;

export function readEndpoints(): Endpoints {
  if (FAKE_CITY_URL !== null) return createLoopbackEndpoints(FAKE_CITY_URL);
  return endpointsSchema.parse(JSON.parse(process.env.EXPO_PUBLIC_LIVE_ENDPOINTS ?? '{}'));
}
