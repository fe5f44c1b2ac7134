import {
  dropMessages,
  markSent,
  queuedIds,
  queueMessages,
  queueReminders,
} from '../../../src/book/outbox';
import { chooseTemplate, removeTemplate, saveTemplate } from '../../../src/book/templates';
import { cleanName, need } from '../reference';
import { command, noInput, query } from '../step';
import { visitsIn } from './appointments';
import { removing } from './shop';

const KINDS = ['reminder', 'moved', 'cancelled', 'late'];

function worthSending(ref, { appointmentId, kind }) {
  const { clientId, start, status, reminderSentAt } = ref.get('appointments', appointmentId);
  return (
    clientId !== null &&
    !ref.get('clients', clientId).deleted &&
    start >= ref.now &&
    status === (kind === 'cancelled' ? 'cancelled' : 'booked') &&
    !(kind === 'reminder' && reminderSentAt)
  );
}

const waiting = (ref) => ref.records.outbox.filter((message) => worthSending(ref, message));
const idsOf = (messages) => messages.map(({ appointmentId }) => appointmentId);
const drop = (ref, ids) => ref.drop('outbox', ({ appointmentId }) => ids.includes(appointmentId));

function queue(ref, { kind, ids }) {
  drop(ref, ids);
  ref.drop('outbox', (message) => !worthSending(ref, message));
  for (const appointmentId of ids)
    ref.append('outbox', { appointmentId, kind, queuedAt: ref.stamp });
}

function remind(ref, day) {
  const kind = 'reminder';
  const withNews = idsOf(waiting(ref).filter((message) => message.kind !== kind));
  const ids = visitsIn(ref, { from: day, to: day })
    .map(({ id }) => id)
    .filter((id) => !withNews.includes(id) && worthSending(ref, { appointmentId: id, kind }));
  queue(ref, { kind, ids });
}

function choose(ref, chosen) {
  for (const { id } of ref.records.templates)
    ref.change('templates', id, { isDefault: id === chosen });
}

export const messageSteps = [
  command(
    queueMessages,
    (any) => ({ kind: any.pick(KINDS), ids: any.ids('appointments', 5) }),
    queue,
  ),
  command(queueReminders, (any) => any.day(0, 3), remind),
  command(dropMessages, (any) => any.ids('appointments', 3), drop),
  command(
    markSent,
    (any) => ({ kind: any.pick(KINDS), id: any.id('appointments') }),
    (ref, { kind, id }) => {
      if (kind === 'reminder') ref.change('appointments', id, { reminderSentAt: ref.stamp });
      drop(ref, [id]);
    },
  ),
  query(
    queuedIds,
    noInput,
    (ref) => idsOf(waiting(ref)).sort(),
    (ids) => ids.sort(),
  ),

  command(
    saveTemplate,
    (any) => ({
      id: any.orNull(any.id('templates')),
      name: any.name(),
      body: any.orWrong(`Hi {name} ${any.notes()}`, ' '),
    }),
    (ref, { id, name, body }) => {
      const template = { name: cleanName(name, 40), body: body.trim() };
      need(template.body, 'required');
      if (id) ref.change('templates', id, template);
      else choose(ref, ref.add('templates', template));
    },
  ),
  command(chooseTemplate, (any) => any.orNull(any.id('templates')), choose),
  removing(removeTemplate, 'templates'),
];
