import { test as base, expect } from '@playwright/test';
import { App } from './app';

/** Every flow also fails if it logs an error or contacts another host. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, baseURL }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.context().on('request', (request) => {
      if (/^(http|ws)/.test(request.url()) && !request.url().startsWith(baseURL))
        faults.push(`Contacted ${request.url()}`);
    });
    await provide(new App(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
