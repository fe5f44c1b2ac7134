import { bookAppointment, setStatus } from '../src/book/appointments';
import { addBarber } from '../src/book/barbers';
import { addClient } from '../src/book/clients';
import { openBook } from '../src/book/open';
import { saveBillingStatus } from '../src/book/plan';
import { addService } from '../src/book/services';
import { readShop, updateSettings } from '../src/book/shop';
import { lineOf } from '../src/domain/lines';
import { BARBER_COLORS } from '../src/domain/model';
import { testStorage } from './storage';
import { testSystem, time, wall } from './system';

/** A real book on real SQLite, with short ways to fill it through the app's own commands. */
export async function openShop({ file = undefined, storage = testStorage(file), ...phone } = {}) {
  const system = testSystem(phone);
  const book = await openBook(
    { storage, system },
    { region: system.region(), shopName: 'My barbershop', barberName: 'Me' },
  );
  const run = async (command, input?) => (await book.write(command, input)).value;
  const me = (await book.read(readShop)).barbers[0].id;

  return {
    book,
    storage,
    system,
    me,
    /** Writes, and gives the command's answer. */
    run,
    read: book.read,
    sql: (sql, params?) => book.read((tx) => tx.all(sql, params)),
    settings: (changes) => run(updateSettings, changes),
    /** The same hours all week. Each break is a pair of times. */
    hours: (open, close, ...breaks) =>
      run(updateSettings, {
        week: Array(7).fill({
          open: time(open),
          close: time(close),
          breaks: breaks.map(([start, end]) => ({ start: time(start), end: time(end) })),
        }),
      }),
    goPro: () => run(saveBillingStatus, { pro: true, trialEnds: null }),
    barber: (name, more = {}) => run(addBarber, { name, color: BARBER_COLORS[1], ...more }),
    client: (name, more = {}) => run(addClient, { name, ...more }),
    /** Gives the service as a line, ready to book. The price is in whole money, as typed. */
    async service(name, durationMin, price, more = {}) {
      const id = await run(addService, {
        name,
        durationMin,
        price: Math.round(price * 100),
        ...more,
      });
      return lineOf((await book.read(readShop)).services.find((service) => service.id === id));
    },
    async appointment(start, { status = undefined, ...draft } = {}) {
      const id = await run(bookAppointment, {
        client: null,
        barberId: me,
        lines: [],
        ...draft,
        start: wall(start),
      });
      if (status) await run(setStatus, { ids: [id], status });
      return id;
    },
  };
}

export type TestShop = Awaited<ReturnType<typeof openShop>>;
