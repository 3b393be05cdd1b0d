import type { RefObject } from 'react';
import type { View } from 'react-native';

/** `fileName` includes the extension. */
export type ExportFile = { fileName: string } & (
  | { format: 'pdf'; html: string }
  /** `viewRef` is a mounted, opaque view with `collapsable={false}`. */
  | { format: 'png'; viewRef: RefObject<View | null> }
  | { format: 'csv'; text: string }
);

export interface Exporter {
  /** Writes the file and opens the system share sheet. A sheet that the user dismisses is not a failure. */
  shareFile(file: ExportFile): Promise<void>;
}
