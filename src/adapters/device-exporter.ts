import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { PAGE_MARGINS } from '../domain/export/page-layout';
import type { Exporter, ExportFile } from '../services/exporter';

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** Keeps only the newest export. The receiving app can still be reading it after the share sheet closes. */
function createEmptyOutputDirectory(): Directory {
  const outputDirectory = new Directory(Paths.cache, 'exports');
  if (outputDirectory.exists) outputDirectory.delete();
  outputDirectory.create();
  return outputDirectory;
}

async function writeFile(file: ExportFile, outputFile: File): Promise<void> {
  switch (file.format) {
    case 'pdf': {
      const { uri } = await printToFileAsync({ html: file.html, margins: PAGE_MARGINS });
      return new File(uri).move(outputFile);
    }
    case 'png': {
      // Without `useRenderInContext`, iOS reports success with a blank image for a large or off-screen view.
      const data = await captureRef(file.viewRef, {
        format: 'png',
        result: 'base64',
        useRenderInContext: true,
      });
      return outputFile.write(data, { encoding: 'base64' });
    }
    case 'csv':
      return outputFile.write(file.text);
  }
}

export const deviceExporter: Exporter = {
  async shareFile(file) {
    const outputFile = new File(createEmptyOutputDirectory(), file.fileName);
    await writeFile(file, outputFile);
    await shareAsync(outputFile.uri, FILE_TYPES[file.format]);
  },
};
