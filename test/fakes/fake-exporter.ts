import type { Exporter, ExportFile } from '../../src/services/exporter';

/** Records the files that reach the share sheet. */
export function createFakeExporter() {
  const sharedFiles: ExportFile[] = [];
  let isFailing = false;
  return {
    sharedFiles,
    setFailing: (nextIsFailing: boolean) => void (isFailing = nextIsFailing),
    async shareFile(file) {
      if (isFailing) throw new Error(`Could not write ${file.fileName}: the disk is full`);
      sharedFiles.push(file);
    },
  } satisfies Exporter & Record<string, unknown>;
}
