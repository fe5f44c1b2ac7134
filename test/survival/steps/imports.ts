import { importClients } from '../../../src/book/import/clients';
import { importEvents } from '../../../src/book/import/events';
import { command } from '../step';
import { book } from './appointments';
import { createClient, eachOnALine, plain } from './clients';
import { room } from './plan';

function tallied(items, outcomeOf) {
  const tally = { new: 0, duplicate: 0, overLimit: 0, unusable: 0 };
  for (const item of items) tally[item.fault ? 'unusable' : outcomeOf(item)]++;
  return tally;
}

function anyCandidate(any) {
  const client = { ...any.newClient(), name: any.fullName() };
  const fault = any.orWrong(undefined, 'garbled');
  return { client, folded: plain(client.name), phoneKey: client.phone, fault };
}

function addPeople(ref, { candidates, source }) {
  const known = [...ref.records.clients];
  return tallied(candidates, ({ client, folded }) => {
    const phoneDecides = source === 'contacts' && client.phone !== null;
    const isKnown = known.some(
      (own) => own.phone === client.phone && (phoneDecides || own.folded === folded),
    );
    if (isKnown) return 'duplicate';
    known.push({ ...client, folded });
    if (room(ref, 'clients') === 0) return 'overLimit';
    createClient(ref, client);
    return 'new';
  });
}

function anyCalendar(any) {
  const titles = new Map();
  const events = any.list(1, 5, (_, index) => {
    const known = any.row('clients');
    const client = any.pick([
      null,
      { kind: 'new', name: any.fullName() },
      known?.name ? { kind: 'known', id: known.id, name: known.name } : null,
    ]);
    const title = `Event ${index}`;
    titles.set(title, { client, serviceIds: any.ids('services', 1), barberId: null, leftover: '' });
    const start = any.start(0, 5);
    const end = start + any.pick([20, 60, 60, 2880]);
    const event = { id: `ics-${any.int(1, 40)}`, start, end, title, description: any.notes() };
    return any.orWrong(event, { title, fault: 'badEvent' });
  });
  const timeOff = [...titles.keys()].filter(any.flag);
  return { events, titles, timeOff, barberId: any.row('barbers').id, addNames: any.flag() };
}

function addEvents(ref, { events, titles, timeOff, barberId, addNames }) {
  const typedIn = ref.records.appointments.filter(({ status }) => status !== 'cancelled');
  const isAllDay = ({ start, end }) => end - start >= 1440;
  const newcomers = {};

  function clientFor({ id, name }) {
    if (id) return id;
    if (addNames && room(ref, 'clients') > 0)
      newcomers[plain(name)] ??= createClient(ref, { name });
    return newcomers[plain(name)] ?? null;
  }

  const wanted = events.filter((event) => !isAllDay(event) || timeOff.includes(event.title));
  return tallied(wanted, ({ id, start, end, title, description }) => {
    const { client: named, serviceIds } = titles.get(title);
    const isTypedIn = typedIn.some((own) => own.clientId === named?.id && own.start === start);
    if (isTypedIn || ref.find('appointments', id) || ref.find('exceptions', id)) return 'duplicate';
    if (isAllDay({ start, end })) {
      ref.add('exceptions', { id, barberId, kind: 'off', start, end, note: title });
      return 'new';
    }
    const client = named && clientFor(named);
    const lines = ref.records.services
      .filter((service) => service.active && serviceIds.includes(service.id))
      .map((service) => ({ ...service, serviceId: service.id, durationMin: end - start }));
    const notes = eachOnALine([!client && title, description]);
    book(ref, { id, client, barberId, start, lines, lengthMin: end - start, notes });
    return 'new';
  });
}

export const importSteps = [
  command(
    importClients,
    (any) => ({
      candidates: any.list(0, any.pick([5, 5, 70]), () => anyCandidate(any)),
      source: any.pick(['file', 'contacts']),
    }),
    addPeople,
  ),
  command(importEvents, anyCalendar, addEvents),
];
