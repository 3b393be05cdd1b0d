import { captureRef } from 'react-native-view-shot';

import type { Exporter } from '../../src/services/exporter';

function downloadUrl(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** Opens the browser's print dialog, which can save a PDF. */
function printHtml(html: string): void {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

/** Prints or downloads each file in place of the share sheet, after passing it to `recorder`. */
export function createPreviewExporter(recorder: Exporter): Exporter {
  return {
    async shareFile(file) {
      await recorder.shareFile(file);
      switch (file.format) {
        case 'pdf':
          return printHtml(file.html);
        case 'png':
          return downloadUrl(await captureRef(file.viewRef, { result: 'data-uri' }), file.fileName);
        case 'csv':
          return downloadUrl(`data:text/csv;charset=utf-8,${encodeURIComponent(file.text)}`, file.fileName);
      }
    },
  };
}
