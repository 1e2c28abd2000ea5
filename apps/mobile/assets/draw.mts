// Draws every icon and the splash image from icon.svg: `node apps/mobile/assets/draw.mts`.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../../../scripts/chromium.ts';

const markAlone = '#plate { display: none }';
const pictures = [
  { file: 'icon.png', size: 1024, css: '' },
  { file: 'mark.png', size: 1024, css: `${markAlone} svg { scale: 0.9 }` },
  { file: 'notification.png', size: 96, css: `${markAlone} circle { fill: white } svg { scale: 1.9 }` },
  { file: '../public/icon-192.png', size: 192, css: '' },
  { file: '../public/icon-512.png', size: 512, css: '' },
];

const svg = await readFile(join(import.meta.dirname, 'icon.svg'), 'utf8');
await using browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { file, size, css } of pictures) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>body { margin: 0; overflow: hidden } svg { display: block } ${css}</style>${svg}`);
  await page.screenshot({ path: join(import.meta.dirname, file), omitBackground: css !== '' });
}
