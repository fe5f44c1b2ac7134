import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import type { App } from './app';

/** Sets the time chip with that label, on a 24-hour clock. */
export async function pickTime(app: App, label: string, time: string) {
  await app.tap(new RegExp(`^${label}: `));
  await app.tap(time.slice(0, 2), 'radio');
  await app.tap(time.slice(2), 'radio');
}

export async function openSetting(app: App, row: string | RegExp) {
  await app.tab('Settings');
  await app.tap(row);
}

/** Answers the picker that the button opens. The type is wrong, as a chat's can be. */
export async function chooseFile(app: App, button, name: string, content: string | Buffer) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(button)]);
  await chooser.setFiles({ name, mimeType: 'image/png', buffer: Buffer.from(content) });
}

/** The file that the button shares. */
export async function sharedFile(app: App, button: string) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(button)]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

/** Starts an assertion on the latest thing to leave the app. */
export const expectOutside = (app: App) => expect.poll(async () => (await app.outside()).at(-1));

/** The agenda's rows, as they are read out. */
export const agendaRows = (app: App) =>
  app
    .control(/^\d.*–.* · (Booked|Done|Cancelled|No-show)$/)
    .evaluateAll((rows) => rows.map((row) => row.getAttribute('aria-label')).sort());

/** Every appointment in the book as `01-14 10:00 Ana booked`. */
export async function savedAppointments(app: App) {
  const rows = await app.sql(
    `SELECT strftime('%m-%d %H:%M ', start * 60, 'unixepoch') || coalesce(name, 'Walk-in') || ' ' || status AS line
     FROM appointments LEFT JOIN clients ON clients.id = clientId ORDER BY start`,
  );
  return rows.map(({ line }) => line);
}

/** Ana, Ben and Caio, each for a 30-minute Cut at 15, at those times. */
export const threeCuts =
  (...times: string[]) =>
  async (shop) => {
    const lines = [await shop.service('Cut', 30, 15)];
    for (const [index, name] of ['Ana', 'Ben', 'Caio'].entries()) {
      await shop.appointment(times[index], {
        client: await shop.client(name, { phone: `+1202555010${index}` }),
        lines,
      });
    }
  };
