import { addClient, addClients, deleteClient, editClient } from '../../../src/book/clients';
import { markMessaged, snoozeClient } from '../../../src/book/due-back';
import { mergeClients } from '../../../src/book/merge';
import { cleanName, need } from '../reference';
import { command } from '../step';

const BLANK = { name: '', phone: null, rating: 'none', notes: '', contactRef: null };

export const plain = (name) => name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
export const eachOnALine = (parts) => [...new Set(parts.filter(Boolean))].join('\n');

function cleaned(client) {
  const name = cleanName(client.name, 60);
  need(client.notes.length <= 2000, 'tooLong');
  return { ...client, name, folded: plain(name), phoneKey: client.phone };
}

export const createClient = (ref, input) =>
  ref.add('clients', cleaned({ ...BLANK, ...input, deleted: false, createdAt: ref.stamp }));

export function livingClient(ref, id) {
  const client = ref.get('clients', id);
  need(!client.deleted, 'missing');
  return client;
}

function wipe(ref, { id, cancelFuture }) {
  const traces = { folded: '', phoneKey: null, lastMessagedAt: null, snoozedUntil: null };
  const isOwn = ({ clientId }) => clientId === id;
  ref.change('clients', id, { ...BLANK, ...traces, deleted: true });
  ref.drop('waitlist', isOwn);
  ref.drop('outbox', ({ appointmentId }) => isOwn(ref.get('appointments', appointmentId)));
  ref.changeAll(
    'appointments',
    (visit) => cancelFuture && isOwn(visit) && visit.status === 'booked' && visit.start >= ref.now,
    { status: 'cancelled', updatedAt: ref.stamp },
  );
}

function merge(ref, { id, otherId, name, phone }) {
  need(id !== otherId, 'missing');
  const pair = [livingClient(ref, id), livingClient(ref, otherId)];
  const both = (field) => pair.map((client) => client[field]).filter(Boolean);
  const words = (text) => plain(text).split(' ');
  const saysMore = (own) => words(own).some((word) => !words(name).includes(word));
  const lost = [...both('name').filter(saysMore), ...both('phone').filter((own) => own !== phone)];
  ref.change('clients', id, {
    ...cleaned({ name, phone, notes: eachOnALine([...both('notes'), ...lost]) }),
    rating: both('rating').find((rating) => rating !== 'none') ?? 'none',
    contactRef: both('contactRef')[0],
    createdAt: both('createdAt').sort()[0],
    lastMessagedAt: both('lastMessagedAt').sort().pop(),
    snoozedUntil: both('snoozedUntil').sort().pop(),
  });
  for (const table of ['appointments', 'waitlist'])
    ref.changeAll(table, ({ clientId }) => clientId === otherId, { clientId: id });
  ref.drop('clients', (client) => client.id === otherId);
}

export const clientSteps = [
  command(addClient, (any) => any.newClient(), createClient),
  command(
    addClients,
    (any) => any.list(0, 6, any.newClient),
    (ref, inputs) => inputs.map((input) => createClient(ref, input)),
  ),
  command(
    editClient,
    (any) => ({ id: any.id('clients'), ...any.some(any.newClient()) }),
    (ref, edit) =>
      ref.change('clients', edit.id, cleaned({ ...livingClient(ref, edit.id), ...edit })),
  ),
  command(deleteClient, (any) => ({ id: any.id('clients'), cancelFuture: any.flag() }), wipe),
  command(
    mergeClients,
    (any) => {
      const pair = [any.row('clients'), any.row('clients')];
      if (!pair[0]) return undefined;
      const [{ name }, { phone }] = [any.pick(pair), any.pick(pair)];
      return { id: pair[0].id, otherId: pair[1].id, name, phone };
    },
    merge,
  ),
  command(
    snoozeClient,
    (any) => ({ id: any.id('clients'), until: any.day(1, 60) }),
    (ref, { id, until }) => ref.change('clients', id, { snoozedUntil: until }),
  ),
  command(
    markMessaged,
    (any) => any.id('clients'),
    (ref, id) => ref.change('clients', id, { lastMessagedAt: ref.stamp }),
  ),
];
