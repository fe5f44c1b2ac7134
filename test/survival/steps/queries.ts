import { readAgenda, readFullness } from '../../../src/book/agenda';
import { readAttendance } from '../../../src/book/attendance';
import * as availability from '../../../src/book/availability';
import { tallyBook } from '../../../src/book/backup/tally';
import * as bookings from '../../../src/book/bookings';
import { findClashes } from '../../../src/book/clashes';
import { clientsWithPhone, getClient, searchClients } from '../../../src/book/clients';
import { readDaySheet } from '../../../src/book/day-sheet';
import { countDueBack, listDueBack, readInvitation } from '../../../src/book/due-back';
import { comingExceptions } from '../../../src/book/exceptions';
import { allClients, countBookings, pageBookings } from '../../../src/book/export';
import { readFreeTimes } from '../../../src/book/free-times';
import { clientHabits, readProfile } from '../../../src/book/habits';
import { clientHistory, likelyClients } from '../../../src/book/history';
import { knownClients } from '../../../src/book/import/clients';
import { knownEvents } from '../../../src/book/import/events';
import { findTwins } from '../../../src/book/merge';
import { readMetrics } from '../../../src/book/metrics';
import { readNights } from '../../../src/book/nights';
import { readOutbox } from '../../../src/book/outbox';
import { listEarned, readStatements } from '../../../src/book/payday';
import { readPhrasebook } from '../../../src/book/phrasebook';
import { readPlan } from '../../../src/book/plan';
import { readRankings } from '../../../src/book/rankings';
import { byLastVisit, judgeRequest } from '../../../src/book/requests';
import { followingInSeries } from '../../../src/book/series';
import { readSettings, readShop } from '../../../src/book/shop';
import { listTemplates } from '../../../src/book/templates';
import { listUnmarked } from '../../../src/book/unmarked';
import { total } from '../reference';
import { noChange, query } from '../step';
import { linesOf, visitsIn } from './appointments';

const done = (visits) => visits.filter(({ status }) => status === 'done');
const takings = (visits) => [done(visits).length, total(done(visits), 'totalPrice')];
const sortedIds = (rows) => rows.map(({ id }) => id).sort();

function isBusyAt(ref, { id, start, end }, minute) {
  const lines = linesOf(ref, id);
  const isProcessing = lines.some((line, index) => {
    const into = minute - start - total(lines.slice(0, index), 'durationMin');
    const resumes = Math.min(line.processingAfterMin + line.processingMin, line.durationMin);
    return into >= line.processingAfterMin && into < resumes;
  });
  return minute >= start && minute < end + total(lines, 'cleanupMin') && !isProcessing;
}

const inTheWay = (ref, [{ barberId, start }]) =>
  ref.records.appointments.filter(
    (own) => own.barberId === barberId && own.status !== 'cancelled' && isBusyAt(ref, own, start),
  );

const owed = ({ totalPrice, commissionRate, tip }) =>
  Math.round((totalPrice * (commissionRate ?? 0)) / 10_000) + tip;

const days = (any) => any.days();
const scope = (any) => any.scope();
const page = (any) => ({ ...any.scope(), limit: 50 });
const client = (any) => any.id('clients');
const seat = (any) => ({ start: any.start(), barberId: any.row('barbers').id });

function oneMinute(any) {
  const { start: near, barberId } = any.row('appointments') ?? seat(any);
  const start = near + 5 * any.int(-1, 20);
  return [{ barberId, start, end: start + 1, lines: [] }];
}

const predicted = [
  query(bookings.bookingsOn, days, (ref, range) => sortedIds(visitsIn(ref, range)), sortedIds),
  query(countBookings, days, (ref, range) => visitsIn(ref, range).length),
  query(
    readAgenda,
    scope,
    (ref, shown) => sortedIds(visitsIn(ref, shown)),
    (agenda) => sortedIds(agenda.bookings),
  ),
  query(
    findClashes,
    oneMinute,
    (ref, placements) => sortedIds(inTheWay(ref, placements)),
    (clashes) => sortedIds(clashes.map(({ taken }) => taken)),
  ),
  query(
    readMetrics,
    (any) => ({ ...any.scope(), unit: null, weekStart: 0 }),
    (ref, period) => takings(visitsIn(ref, period)),
    ({ count, revenue }) => [count, revenue],
  ),
  query(
    clientHabits,
    client,
    (ref, id) => takings(ref.records.appointments.filter(({ clientId }) => clientId === id)),
    ({ visits, spent }) => [visits, spent],
  ),
  query(
    readStatements,
    days,
    (ref, range) => done(visitsIn(ref, range)).reduce((sum, visit) => sum + owed(visit), 0),
    (statements) => total(statements, 'due'),
  ),
];

export const querySteps = [
  ...predicted,
  query(readShop),
  query(readSettings),
  query(readPlan),
  query(readNights),
  query(readOutbox),
  query(readPhrasebook),
  query(listTemplates),
  query(comingExceptions),
  query(allClients),
  query(findTwins),
  query(knownClients),
  query(knownEvents),
  query(tallyBook),
  query(readFullness, scope),
  query(readFreeTimes, scope),
  query(availability.readAvailability, scope),
  query(availability.findFreeSlots, (any) => ({ ...any.scope(), lines: any.lines() })),
  query(availability.outsideHours, oneMinute),
  query(judgeRequest, (any) => ({ ...seat(any), lines: any.lines() })),
  query(bookings.getBooking, (any) => any.id('appointments')),
  query(bookings.getBookings, (any) => any.ids('appointments', 5)),
  query(bookings.bookingsDuring, (any) => ({ start: any.start(0, 0), end: any.start(1, 2) })),
  query(followingInSeries, (any) => ({ seriesId: any.id('appointments'), start: any.start() })),
  query(pageBookings, (any) => ({ ...any.days(), take: noChange })),
  query(readDaySheet, (any) => ({ ...any.days(), barberId: any.row('barbers').id })),
  query(readAttendance, (any) => ({ ...any.scope(), today: any.today() })),
  query(readRankings, scope),
  query(listEarned, page),
  query(listUnmarked, page),
  query(getClient, client),
  query(readProfile, client),
  query(readInvitation, client),
  query(clientHistory, (any) => ({ id: any.id('clients'), limit: 50 })),
  query(searchClients, (any) => ({ text: any.fullName().slice(0, any.int(0, 8)), limit: 30 })),
  query(clientsWithPhone, (any) => any.phone() ?? '+14155550100'),
  query(byLastVisit, (any) => any.ids('clients', 3)),
  query(likelyClients, seat),
  query(listDueBack, (any) => any.today()),
  query(countDueBack, (any) => ({ today: any.today(), upTo: 10 })),
];
