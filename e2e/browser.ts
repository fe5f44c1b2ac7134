import { execSync } from 'node:child_process';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { ZONE } from '../test/system';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const executablePath =
  process.env.CHROMIUM ??
  NAMES.flatMap((name) =>
    process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
  ).find(existsSync);

if (!executablePath)
  throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM to its program file.');

export const launchOptions = {
  executablePath,
  // Without a graphics card, Chromium's own software drawing is far quicker than an emulated card.
  args: ['--disable-gpu-compositing', '--disable-gpu-rasterization'],
};

export const PHONE = {
  viewport: { width: 360, height: 740 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: ZONE,
};

let address: string;

/** Builds the web app, unless E2E_BUILT says that is done, and gives its address. */
export async function serveProductionBuild() {
  if (address) return address;
  if (!process.env.E2E_BUILT) execSync('npm run build:web', { stdio: 'ignore' });
  const server = createServer(sirv('dev/dist', { single: true, etag: true })).unref();
  await new Promise((resolve) => server.listen(0, 'localhost', resolve));
  return (address = `http://localhost:${server.address().port}`);
}
