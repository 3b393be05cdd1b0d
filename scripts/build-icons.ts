import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ARTWORKS } from './icons/artwork';
import { launchChromium } from './support/launch-chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const FONT_PATH = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');

async function buildIcons(): Promise<void> {
  const fontUrl = `data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}`;
  const style = `@font-face { font-family: Artwork; src: url(${fontUrl}) } body { margin: 0; font-family: Artwork }`;
  const browser = await launchChromium();
  try {
    for (const { fileName, width, height, markup } of ARTWORKS) {
      const page = await browser.newPage({ viewport: { width, height } });
      await page.setContent(
        `<style>${style}</style><svg width="${width}" height="${height}">${markup}</svg>`,
      );
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void buildIcons();
