import { startPreviewServer, type PreviewServer } from './driver/preview-server';

declare global {
  var previewServer: PreviewServer | undefined;
}

export default async function setUpPreview(): Promise<void> {
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
