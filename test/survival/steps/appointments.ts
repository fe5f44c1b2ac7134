import {
  bookAppointment,
  closeDay,
  deleteAppointment,
  editAppointment,
  editAppointments,
  recordPayment,
  setStatus,
} from '../../../src/book/appointments';
import { bookSeries } from '../../../src/book/series';
import { countUnmarked, markAllDone } from '../../../src/book/unmarked';
import { dateOf, need, total } from '../reference';
import { command, query } from '../step';
import { createClient, livingClient } from './clients';

export const linesOf = (ref, id) => ref.records.lines.filter((line) => line.appointmentId === id);

export const visitsIn = (ref, { from, to, barberId = null }) =>
  ref.records.appointments
    .filter(({ start }) => dateOf(start) >= from && dateOf(start) <= to)
    .filter((visit) => barberId === null || visit.barberId === barberId);

const unmarkedIn = (ref, scope) =>
  visitsIn(ref, scope).filter(({ status, end }) => status === 'booked' && end <= ref.now);

const rateFor = (ref, { status, barberId }) =>
  status === 'done' ? ref.get('barbers', barberId).commissionRate : null;

function fieldsOf(ref, { client, barberId, start, lines, lengthMin, notes }, old?) {
  const isNew = client !== null && typeof client === 'object';
  const clientId = isNew ? createClient(ref, client) : client;
  const minutes = total(lines, 'durationMin') || lengthMin || ref.settings.slotStepMin;
  need(minutes <= 1440, 'overADay');
  need(barberId === old?.barberId || ref.get('barbers', barberId).active, 'missing');
  if (clientId !== null && clientId !== old?.clientId) livingClient(ref, clientId);
  const totalPrice = total(lines, 'price');
  return { clientId, barberId, start, end: start + minutes, notes, totalPrice };
}

function setLines(ref, appointmentId, lines) {
  ref.drop('lines', (line) => line.appointmentId === appointmentId);
  lines.forEach((line, position) => ref.append('lines', { ...line, appointmentId, position }));
}

const endWait = (ref, { clientId, start }) =>
  ref.drop('waitlist', (wait) => wait.clientId === clientId && wait.days.includes(dateOf(start)));

export function book(ref, { id: chosen = undefined, ...draft }) {
  if (ref.find('appointments', chosen)) return chosen;
  const fields = fieldsOf(ref, draft);
  const stamps = { createdAt: ref.stamp, updatedAt: ref.stamp };
  const id = ref.add('appointments', {
    id: chosen,
    ...fields,
    ...stamps,
    status: 'booked',
    tip: 0,
  });
  setLines(ref, id, draft.lines);
  endWait(ref, fields);
  return id;
}

function bookEach(
  ref,
  { id, repeat: { everyWeeks, count = Infinity, until = Infinity }, ...draft },
) {
  const starts = [];
  for (let at = draft.start; starts.length < count && dateOf(at) <= until; at += everyWeeks * 10080)
    starts.push(at);
  need(starts.length > 0, 'endsBeforeStart');
  // The repeats drawn here end well short of two years, or well past them.
  need(dateOf(starts.at(-1) - ref.now) < 730, 'repeatTooFar');
  if (ref.find('appointments', id)) return id;
  const seriesId = book(ref, { ...draft, id });
  const client = ref.get('appointments', seriesId).clientId;
  const rest = starts.slice(1).map((start) => book(ref, { ...draft, client, start }));
  for (const own of [seriesId, ...rest]) ref.change('appointments', own, { seriesId });
  return seriesId;
}

function edit(ref, { id, ...changes }) {
  const old = ref.get('appointments', id);
  const lines = linesOf(ref, id);
  const lengthMin = lines.length === 0 && old.end - old.start;
  const fields = fieldsOf(ref, { ...old, client: old.clientId, lines, lengthMin, ...changes }, old);
  const changed = (field) => fields[field] !== old[field];
  const set = (values) => ref.change('appointments', id, values);
  set({ ...fields, updatedAt: ref.stamp });
  if (changes.lines) setLines(ref, id, changes.lines);
  if (changed('barberId')) set({ commissionRate: rateFor(ref, { ...old, ...fields }) });
  if (changed('clientId')) ref.drop('outbox', ({ appointmentId }) => appointmentId === id);
  if (changed('clientId') || changed('start')) {
    set({ reminderSentAt: null });
    if (old.status === 'booked') endWait(ref, fields);
  }
}

function mark(ref, { ids, status }) {
  for (const visit of ref.records.appointments) {
    if (!ids.includes(visit.id) || visit.status === status) continue;
    const commissionRate = rateFor(ref, { ...visit, status });
    ref.change('appointments', visit.id, { status, commissionRate, updatedAt: ref.stamp });
  }
}

function anyDraft(any) {
  const lines = any.lines();
  const tooLong = lines.flatMap((line) => Array(4).fill({ ...line, durationMin: 480 }));
  return {
    client: any.chance(0.2) ? null : any.client(),
    barberId: any.id('barbers'),
    start: any.start(),
    lines: any.orWrong(lines, tooLong),
    notes: any.notes(),
    ...any.some({ lengthMin: any.pick([1, 45, 1440]) }),
  };
}

// A form picks its id up front, and is sometimes submitted twice.
const anyForm = (any) => ({ ...anyDraft(any), ...any.some({ id: `form-${any.int(1, 30)}` }) });

export const appointmentSteps = [
  command(bookAppointment, anyForm, book),
  command(
    bookSeries,
    (any) => {
      const end = any.pick([{ count: any.orWrong(any.int(1, 4), 200) }, { until: any.day(0, 30) }]);
      return { ...anyForm(any), repeat: { everyWeeks: any.int(1, 4), ...end } };
    },
    bookEach,
  ),
  command(
    editAppointment,
    (any) => ({ id: any.id('appointments'), ...any.some(anyDraft(any)) }),
    edit,
  ),
  command(
    editAppointments,
    (any) => {
      const shared = any.some(anyDraft(any));
      return any.list(1, 4, () => ({ id: any.id('appointments'), ...shared, start: any.start() }));
    },
    (ref, edits) => {
      const created = edits[0].client?.name && { client: createClient(ref, edits[0].client) };
      for (const own of edits) edit(ref, { ...own, ...created });
    },
  ),
  command(
    setStatus,
    (any) => ({
      ids: any.list(1, 4, () => any.id('appointments')),
      status: any.pick(['booked', 'done', 'cancelled', 'noshow']),
    }),
    mark,
  ),
  command(
    closeDay,
    (any) => ({ done: any.ids('appointments', 3), noshow: any.ids('appointments', 1) }),
    (ref, ids) => ['done', 'noshow'].forEach((status) => mark(ref, { ids: ids[status], status })),
  ),
  command(
    markAllDone,
    (any) => any.scope(),
    (ref, scope) => mark(ref, { ids: unmarkedIn(ref, scope).map(({ id }) => id), status: 'done' }),
  ),
  query(
    countUnmarked,
    (any) => any.scope(),
    (ref, scope) => unmarkedIn(ref, scope).length,
  ),
  command(
    recordPayment,
    (any) => ({
      id: any.id('appointments'),
      paymentMethod: any.pick([null, 'cash', 'card', 'transfer']),
      tip: any.price(),
    }),
    (ref, { id, ...payment }) => {
      need(Number.isInteger(payment.tip) && payment.tip >= 0, 'badPrice');
      ref.change('appointments', id, { ...payment, updatedAt: ref.stamp });
    },
  ),
  command(
    deleteAppointment,
    (any) => any.id('appointments'),
    (ref, id) => {
      ref.drop('appointments', (visit) => visit.id === id);
      for (const table of ['lines', 'outbox']) ref.drop(table, (row) => row.appointmentId === id);
    },
  ),
];
