import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/browser';

const port = Number(process.env.E2E_PORT ?? 8090);
const serve = `sirv dev/dist --single --dev --quiet --port ${port}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // Flows mostly wait on the browser, so two cores carry two.
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: `http://localhost:${port}`,
    launchOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: process.env.E2E_BUILT ? `npx ${serve}` : `npm run build:web && npx ${serve}`,
    port,
    timeout: 900_000,
  },
});
