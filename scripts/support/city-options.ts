import { existsSync } from 'node:fs';

/** The `util.parseArgs` options that choose the data behind a command. */
export const CITY_OPTIONS = {
  data: { type: 'string', multiple: true },
  now: { type: 'string' },
  live: { type: 'boolean' },
} as const;

export function parseCityOptions(values: { data?: string[]; now?: string; live?: boolean }) {
  const { data: dataDirectories = [], live: isLive = false } = values;
  const now = values.now === undefined ? Date.now() : Date.parse(values.now);
  if (Number.isNaN(now)) throw new Error(`--now must be an ISO time, received "${values.now}"`);
  if (isLive && dataDirectories.length > 0) throw new Error('--live and --data exclude each other');
  const missingDirectory = dataDirectories.find((directory) => !existsSync(directory));
  if (missingDirectory !== undefined)
    throw new Error(`--data directory "${missingDirectory}" does not exist`);
  return { now, dataDirectories, isLive };
}
