import { withSearchKeys } from '../../src/book/clients';
import { lineOf, totalDuration, totalPrice } from '../../src/domain/lines';
import {
  BARBER_COLORS,
  type Appointment,
  type Barber,
  type Rating,
  type Service,
  type Settings,
  type Status,
} from '../../src/domain/model';
import { DAY, dayOf, MINUTE_MS, stampOf, type Stamp, type WallTime } from '../../src/domain/time';
import { SAMPLE_NOTES, sampleName, samplePhone } from './people';
import { seeded } from './random';
import { seatClients } from './regulars';
import type { Size } from './sizes';
import { BARBER_NAMES, MENU, SHOP_NAME, WEEK } from './trade';
import { planVisits } from './visits';

const RATINGS: Rating[] = [
  ...Array<Rating>(22).fill('none'),
  'reliable',
  'reliable',
  'reliable',
  'vip',
  'vip',
  'problematic',
];
const OUTCOMES: Status[] = [...Array<Status>(37).fill('done'), 'cancelled', 'cancelled', 'noshow'];

const stampAt = (wall: WallTime): Stamp => stampOf(wall * MINUTE_MS);

/** A shop's rows by table, in the language and region of the given settings. */
export function generateShop(
  size: Size,
  now: WallTime,
  settings: Settings,
): Record<string, object[]> {
  const { language } = settings;
  const random = seeded(20_270_108);
  const visits = planVisits(size, dayOf(now), seeded(1_234_567));
  const seated = seatClients(visits, size.clients, random);
  const founded = stampAt(visits[0]?.start ?? now);

  const barbers = BARBER_NAMES.slice(0, size.barbers).map((name, index): Barber => ({
    id: random.id(),
    name,
    color: BARBER_COLORS[index] as string,
    active: true,
    createdAt: founded,
    week: null,
    commissionRate: index === 0 ? null : 4000,
    phone: `+1415555010${index}`,
  }));
  const services = MENU.map(({ en, es, pt, ...offer }): Service => ({
    id: random.id(),
    name: { en, es, pt }[language],
    active: true,
    processingAfterMin: 0,
    processingMin: 0,
    cleanupMin: 0,
    ...offer,
  }));
  const clients = Array.from({ length: size.clients }, (_, index) =>
    withSearchKeys({
      id: random.id(),
      name: sampleName(index),
      phone: random.chance(0.95) ? samplePhone(index) : null,
      rating: random.pick(RATINGS),
      notes: random.chance(0.3) ? random.pick(SAMPLE_NOTES[language]) : '',
      createdAt: founded,
    }),
  );

  const lines: object[] = [];
  const appointments = visits.map(({ start, order, ...visit }, index): Appointment => {
    const id = random.id();
    const barber = barbers[visit.barber] as Barber;
    const own = order.map((place) => lineOf(services[place] as Service));
    lines.push(...own.map((line, position) => ({ appointmentId: id, position, ...line })));
    const end = start + totalDuration(own, 0);
    // The last hour is left unmarked, as it would be in a busy shop.
    const status = end > now - 60 ? 'booked' : random.pick(OUTCOMES);
    const done = status === 'done';
    return {
      id,
      // Nobody books ahead as a walk-in.
      clientId: clients[seated[index] ?? -1]?.id ?? (start > now ? random.pick(clients).id : null),
      barberId: barber.id,
      start,
      end,
      status,
      notes: '',
      totalPrice: totalPrice(own),
      reminderSentAt: null,
      createdAt: stampAt(Math.min(start, now) - 3 * DAY),
      updatedAt: stampAt(Math.min(end, now - DAY)),
      paymentMethod: done
        ? random.pick(['card', 'card', 'card', 'cash', 'cash', 'transfer'] as const)
        : null,
      tip: done ? random.pick([0, 0, 0, 200, 300, 500]) : 0,
      commissionRate: done ? barber.commissionRate : null,
      seriesId: null,
    };
  });

  const shop = {
    shopName: SHOP_NAME[language],
    ownerPhone: '+14155550100',
    week: WEEK,
    slotStepMin: 15,
    guideDone: true,
    countryConfirmed: true,
  };
  return {
    settings: [{ id: 1, ...settings, ...shop }],
    barbers,
    services,
    clients,
    appointments,
    lines,
  };
}
