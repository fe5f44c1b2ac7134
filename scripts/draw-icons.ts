// Redraws the icon and splash images from assets/mark.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { launchOptions } from '../e2e/browser';

const OXBLOOD = '#7D2228';
const PAPER = '#F6F1E7';

const IMAGES = {
  icon: { size: 1024, ink: PAPER, ground: OXBLOOD, margin: 0 },
  favicon: { size: 64, ink: PAPER, ground: OXBLOOD, margin: 0 },
  // Android masks away the outer third.
  'adaptive-icon': { size: 1024, ink: PAPER, ground: 'none', margin: 170 },
  splash: { size: 512, ink: OXBLOOD, ground: 'none', margin: 0 },
  'splash-dark': { size: 512, ink: '#EE9C8E', ground: 'none', margin: 0 },
  notification: { size: 96, ink: 'white', ground: 'none', margin: -16 },
};

async function main() {
  const browser = await chromium.launch(launchOptions);
  for (const [name, { size, ink, ground, margin }] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:${margin}px;color:${ink};background:${ground}">${readFileSync('assets/mark.svg')}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: ground === 'none' });
  }
  await browser.close();
}

void main();
