import type { Clock } from '../../src/services/data-services';

export interface FakeClock extends Clock {
  advance(durationMs: number): void;
}

/** Creates a clock that moves only through `advance`. */
export function createFakeClock(startTime: number): FakeClock {
  let time = startTime;
  return {
    getTime: () => time,
    advance(durationMs) {
      time += durationMs;
    },
  };
}
