import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import playwrightConfig from '../playwright.config';

const BACKGROUND = 'linear-gradient(160deg, #2563EB, #0B2540)';
const MARK_SVG = readFileSync('assets/mark.svg', 'utf8');

/** Android crops an adaptive icon to its central 61%, and draws only the alpha of a monochrome one. */
const IMAGES = [
  { name: 'icon', size: 1024, markScale: 1, css: `body { background: ${BACKGROUND} }` },
  { name: 'adaptive-icon', size: 1024, markScale: 0.66, css: '' },
  { name: 'adaptive-icon-background', size: 1024, markScale: 0, css: `body { background: ${BACKGROUND} }` },
  { name: 'monochrome-icon', size: 1024, markScale: 0.66, css: 'path { stroke: white }' },
  { name: 'notification-icon', size: 96, markScale: 1.3, css: 'path { stroke: white }' },
  {
    name: 'splash-icon',
    size: 512,
    markScale: 0.9,
    css: `body { background: ${BACKGROUND}; border-radius: 23% }`,
  },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  for (const { name, size, markScale, css } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>html { background: #0000 linear-gradient(#0000, #0000); overflow: hidden }
       body { margin: 0 } svg { display: block; scale: ${markScale} } ${css}</style>${MARK_SVG}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
