import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of a file in the directory that was passed to `npm run test:contract`. */
export function getDataPath(...segments: string[]): string {
  const dataDirectory = process.env.CONTRACT_DATA_DIRECTORY;
  if (!dataDirectory) {
    throw new Error('CONTRACT_DATA_DIRECTORY is not set. Run: npm run test:contract -- <data directory>');
  }
  return path.join(dataDirectory, ...segments);
}

export function readDataJson(...segments: string[]) {
  return JSON.parse(readFileSync(getDataPath(...segments), 'utf8'));
}
