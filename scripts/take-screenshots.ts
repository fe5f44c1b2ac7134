// Retakes the pictures in docs/screens from the sample shop.
import { chromium } from '@playwright/test';
import { App } from '../e2e/app';
import { launchOptions, PHONE, serveProductionBuild } from '../e2e/browser';
import { tour } from '../e2e/tour';

const LIGHT = [
  'agenda',
  'agenda-closeDay',
  'appointment-id',
  'appointment-edit',
  'voice-preview',
  'send',
  'share',
  'due-back',
  'payday',
  'import-file-preview',
  'settings-backup',
];
const DARK = ['agenda-timeline', 'metrics'];

async function main() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({
    ...PHONE,
    deviceScaleFactor: 1.5,
    baseURL: await serveProductionBuild(),
  });
  for await (const name of tour(new App(page))) {
    if (![...LIGHT, ...DARK].includes(name)) continue;
    await page.emulateMedia({ colorScheme: DARK.includes(name) ? 'dark' : 'light' });
    await page.waitForTimeout(2000);
    await page.screenshot({
      path: `docs/screens/${name}.png`,
      style: '[aria-label="Dev panel"] { display: none }',
    });
  }
  await browser.close();
}

void main();
