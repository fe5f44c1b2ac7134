import { openShop } from '../../test/shop';
import { day, wall } from '../../test/system';
import { isoWall } from '../domain/time';
import { deleteAppointment, editAppointment, setStatus } from './appointments';
import { getBooking } from './bookings';
import { deleteClient, editClient } from './clients';
import { dropMessages, markSent, queueMessages, queueReminders, readOutbox } from './outbox';

const TOMORROW = day('2027-01-15');

async function twoBooked() {
  const shop = await openShop();
  const client = await shop.client('Ana');
  const other = await shop.appointment('2027-01-15T11:00', { client: await shop.client('Bea') });
  const id = await shop.appointment('2027-01-15T10:00', { client });
  const queued = async () =>
    (await shop.read(readOutbox)).map(({ kind, booking }) => `${kind} ${booking.client.name}`);
  return { ...shop, shop, client, id, other, queued };
}

test('reminders go, in order of time, to booked clients who have had none', async () => {
  const { shop, queued } = await twoBooked();
  const client = await shop.client('Cai');
  await shop.appointment('2027-01-15T09:00');
  await shop.appointment('2027-01-15T12:00', { client, status: 'cancelled' });
  await shop.appointment('2027-01-16T12:00', { client });
  await shop.run(markSent, {
    kind: 'reminder',
    id: await shop.appointment('2027-01-15T13:00', { client }),
  });
  await shop.run(queueReminders, TOMORROW);
  await shop.run(queueReminders, TOMORROW);
  expect(await queued()).toEqual(['reminder Ana', 'reminder Bea']);
});

test('a sent reminder is stamped, and a skipped one can be queued again', async () => {
  const { run, read, id, other, queued } = await twoBooked();
  await run(queueReminders, TOMORROW);
  await run(markSent, { kind: 'reminder', id });
  await run(dropMessages, [other]);
  expect(await queued()).toEqual([]);
  expect((await read(getBooking, id)).reminderSentAt).toBe('2027-01-14T08:00:00.000Z');
  await run(queueReminders, TOMORROW);
  expect(await queued()).toEqual(['reminder Bea']);
});

describe.each(['reminder', 'moved', 'late'])('a queued "%s" message', (kind) => {
  test.each(
    Object.entries({
      'is cancelled': ({ run, id }) => run(setStatus, { ids: [id], status: 'cancelled' }),
      'is done': ({ run, id }) => run(setStatus, { ids: [id], status: 'done' }),
      'is deleted': ({ run, id }) => run(deleteAppointment, id),
      'goes to another client': ({ run, id }) =>
        run(editAppointment, { id, client: { name: 'Cai' } }),
      'loses its client': ({ run, client }) =>
        run(deleteClient, { id: client, cancelFuture: false }),
      'has begun': ({ system }) => system.resumeAt('2027-01-15T10:01'),
    }),
  )('is dropped once the appointment %s', async (_, change) => {
    const scene = await twoBooked();
    await scene.run(queueMessages, { kind, ids: [scene.id, scene.other] });
    await change(scene);
    expect(await scene.queued()).toEqual([`${kind} Bea`]);
  });
});

test('a cancellation is not sent once it is taken back', async () => {
  const { run, id, other, queued } = await twoBooked();
  await run(setStatus, { ids: [id, other], status: 'cancelled' });
  await run(queueMessages, { kind: 'cancelled', ids: [id, other] });
  await run(setStatus, { ids: [id], status: 'booked' });
  expect(await queued()).toEqual(['cancelled Bea']);
});

test('a message follows later changes, and "running late" becomes a move', async () => {
  const { run, read, system, id, client } = await twoBooked();
  await run(queueMessages, { kind: 'late', ids: [id] });
  system.resumeAt('08:05');
  await run(editAppointment, { id, start: wall('2027-01-20T16:00') });
  await run(editClient, { id: client, phone: '+34612345678' });
  const [{ kind, booking }] = await read(readOutbox);
  expect([kind, isoWall(booking.start), booking.client.phone]).toEqual([
    'moved',
    '2027-01-20T16:00',
    '+34612345678',
  ]);
});

test('news of a move goes first, is not replaced by a reminder and does not count as one', async () => {
  const { run, read, system, other, queued } = await twoBooked();
  await run(queueReminders, TOMORROW);
  system.resumeAt('08:05');
  await run(queueMessages, { kind: 'moved', ids: [other] });
  expect(await queued()).toEqual(['moved Bea', 'reminder Ana']);
  await run(queueReminders, TOMORROW);
  expect(await queued()).toContain('moved Bea');
  await run(markSent, { kind: 'moved', id: other });
  expect((await read(getBooking, other)).reminderSentAt).toBeNull();
});
