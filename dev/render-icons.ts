import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { findChromium } from '@/test/e2e/find-chromium';

const SIZE_PX = 1024;

/** The CSS that turns `assets/icon.svg` into each PNG that `app.json` names. */
const CSS_BY_FILE_NAME = {
  'icon.png': 'body { background: #55684A } svg { scale: 1.45 }',
  'icon-foreground.png': '',
  'icon-monochrome.png': 'path { fill: #000 }',
  'splash.png':
    'svg { background: radial-gradient(closest-side, #55684A 68%, #0000 68.3%); scale: 1.45 }',
};

async function renderIcons() {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [fileName, css] of Object.entries(CSS_BY_FILE_NAME)) {
    await page.setContent(
      `<style>body { margin: 0; overflow: hidden } svg { display: block } ${css}</style>${svg}`,
    );
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
