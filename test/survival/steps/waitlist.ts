import {
  findOpenings,
  markOpeningsSeen,
  readWaitlist,
  removeWait,
  saveWait,
} from '../../../src/book/waitlist';
import { need } from '../reference';
import { command, noChange, noInput, query } from '../step';
import { createClient, livingClient } from './clients';
import { removing } from './shop';

const LAST_HOUR = { morning: 12, afternoon: 17, evening: 24, any: 24 };

const isOver = (ref, { days, partOfDay }) =>
  days.at(-1) * 1440 + LAST_HOUR[partOfDay] * 60 <= ref.now;

const sortedIds = (waits) => waits.map(({ id }) => id).sort();

const anyWant = (any) => ({
  barberId: any.orNull(any.row('barbers').id),
  serviceIds: any.ids('services', 2),
  days: any.list(1, 3, () => any.day(-1, 4)),
  partOfDay: any.pick(Object.keys(LAST_HOUR)),
});

function wait(ref, { id, client, ...input }) {
  const want = { ...input, days: [...new Set(input.days)].sort() };
  need(!isOver(ref, want), 'badDate');
  const clientId = client.name ? createClient(ref, client) : livingClient(ref, client).id;
  const asked = (own) => `${own.clientId} ${own.days} ${own.partOfDay}`;
  const twin = ref.records.waitlist.find((own) => asked(own) === asked({ ...want, clientId }));
  if (id ?? twin) ref.change('waitlist', id ?? twin.id, want);
  else ref.add('waitlist', { ...want, clientId, createdAt: ref.stamp });
  ref.drop('waitlist', (own) => isOver(ref, own));
}

export const waitlistSteps = [
  command(
    saveWait,
    (any) => ({ ...anyWant(any), client: any.client(), ...any.some({ id: any.id('waitlist') }) }),
    wait,
  ),
  removing(removeWait, 'waitlist'),
  command(markOpeningsSeen, (any) => any.ids('waitlist', 2), noChange),
  query(findOpenings, anyWant),
  query(
    readWaitlist,
    noInput,
    (ref) => sortedIds(ref.records.waitlist.filter((own) => !isOver(ref, own))),
    sortedIds,
  ),
];
