import { readdirSync } from 'node:fs';
import type { Language } from '../src/domain/model';
import { agendaText } from '../src/i18n/text/agenda';
import { bookingText } from '../src/i18n/text/booking';
import { clientText } from '../src/i18n/text/clients';
import { messageText } from '../src/i18n/text/messages';
import { settingsText } from '../src/i18n/text/settings';
import { translator } from '../src/i18n/translate';
import type { App } from './app';
import { chooseFile } from './steps';

const TOUR_NOW = '2027-01-14T11:20';

const ROUTES = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => /^[^_+]*\.tsx$/.test(file))
  .map((file) => `/${file.replaceAll('\\', '/').replace(/\(tabs\)\/|index|\.tsx/g, '')}`)
  .sort();

const PHRASES = {
  en: 'Pedro Ellis on the 26th at half past five, cut and beard with Nia',
  es: 'Pedro mañana a las cinco y media corte y barba',
  pt: 'Pedro amanhã às cinco e meia corte e barba',
};
const CLIENTS_CSV = 'Name,Phone\nAna Ruiz,+1 202 555 0143\nEva Sanz,3.46123E+10';

/** Stops at every route of the app, and at the sheets and states behind them, on the sample shop. Yields each one's name. */
export async function* tour(app: App, language: Language = 'en') {
  const { page } = app;
  const entries = Object.assign(
    {},
    ...[settingsText, messageText, clientText, bookingText, agendaText],
  );
  const t = translator(entries, language);
  await app.openSample({ now: TOUR_NOW });
  const [booking] = await app.sql(
    `SELECT a.id, clientId FROM appointments a JOIN clients c ON c.id = clientId WHERE status = 'booked' AND c.notes <> '' ORDER BY start`,
  );

  async function* sheets(...keys: string[]) {
    for (const key of keys) {
      await app.control(new RegExp(`(^|\\. )${t(key)}($|:)`)).tap();
      yield key;
      await app.tap(t('close'));
    }
  }

  const inside = {
    async *'/'() {
      await app.tap(t('showTimeline'));
      yield 'timeline';
      await app.tap(t('showList'));
      yield* sheets('goToDay', 'walkIn', 'runningLate', 'closeDay', 'moreForDay');
      await app.drag(app.control(new RegExp(`${t('booked')}$`)).nth(2), { hold: 900 });
      yield 'selecting';
      await app.tap(t('remindTomorrow'));
      await app.control(t('back')).waitFor();
    },
    '/appointment/[id]': () => sheets('reschedule', 'bookAgain'),
    '/appointment/new': () => sheets('time', 'repeat'),
    '/client/[id]': () => sheets('editClient', 'deleteClient'),
    '/settings/barbers': () => sheets('addBarber'),
    '/settings/services': () => sheets('newService'),
    '/settings/time-off': () => sheets('timeOff'),
    async *'/settings/hours'() {
      await app.control(/9:00/).first().tap();
      yield 'day';
    },
    async *'/voice'() {
      await page.getByRole('textbox').fill(PHRASES[language]);
      yield 'preview';
    },
    async *'/import/file'() {
      await chooseFile(app, /^(Choose|Elegir|Escolher)/, 'clients.csv', CLIENTS_CSV);
      yield 'preview';
    },
  };

  for (const route of ROUTES) {
    await page.goto(
      route
        .replace('client/[id]', `client/${booking.clientId}`)
        .replace('[id]', booking.id)
        .replace('/edit', `/edit?id=${booking.id}`),
    );
    await page.getByRole('heading').or(page.getByRole('tablist')).first().waitFor();
    const name = route.match(/\w+/g)?.join('-') ?? 'agenda';
    yield name;
    for await (const state of inside[route]?.() ?? []) yield `${name}-${state}`;
  }
}
