import type { DayHours, Week } from '../../src/domain/hours';
import type { Language, Timing } from '../../src/domain/model';

export const SHOP_NAME: Record<Language, string> = {
  en: 'Corner Chair Barbers',
  es: 'Barbería La Esquina',
  pt: 'Barbearia da Esquina',
};

export const BARBER_NAMES = ['Marco', 'Carlos', 'Nia', 'Dante', 'Rosa'];

export const MENU: (Record<Language, string> &
  Partial<Timing> & { durationMin: number; price: number })[] = [
  { en: 'Cut', es: 'Corte', pt: 'Corte', durationMin: 30, price: 2000 },
  { en: 'Skin fade', es: 'Degradado', pt: 'Degradê', durationMin: 45, price: 2500 },
  { en: 'Beard', es: 'Barba', pt: 'Barba', durationMin: 15, price: 1000 },
  { en: 'Hot towel shave', es: 'Afeitado', pt: 'Barboterapia', durationMin: 30, price: 2200 },
  { en: 'Kids cut', es: 'Corte infantil', pt: 'Corte infantil', durationMin: 30, price: 1450 },
  {
    en: 'Colour',
    es: 'Tinte',
    pt: 'Coloração',
    durationMin: 75,
    price: 4800,
    processingAfterMin: 30,
    processingMin: 30,
    cleanupMin: 15,
  },
];

const ORDERS: [services: number[], weight: number][] = [
  [[0], 16],
  [[0, 2], 8],
  [[1], 7],
  [[1, 2], 3],
  [[2], 3],
  [[3], 2],
  [[4], 2],
  [[5], 1],
];

/** What clients ask for, as places in the menu, each repeated by how common it is. */
export const DEMAND: number[][] = ORDERS.flatMap(([services, weight]) =>
  Array<number[]>(weight).fill(services),
);

const weekday: DayHours = {
  open: 9 * 60,
  close: 19 * 60,
  breaks: [{ start: 13 * 60, end: 14 * 60 }],
};

export const WEEK: Week = [
  weekday,
  weekday,
  weekday,
  weekday,
  weekday,
  { open: 9 * 60, close: 16 * 60, breaks: [] },
  null,
];
