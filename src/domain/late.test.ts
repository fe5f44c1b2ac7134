import { time } from '../../test/system';
import { delays } from './late';
import { isoTime } from './time';

const day = (...spans) =>
  spans.map((span) => ({
    barberId: 'me',
    lines: [],
    status: span.slice(12) || 'booked',
    start: time(span.slice(0, 5)),
    end: time(span.slice(6, 11)),
  }));
const newStarts = (bookings, now, minutes) =>
  delays(bookings, time(now), minutes).map(({ booking, by }) => isoTime(booking.start + by));

test('bookings shift until the gaps have absorbed the delay', () => {
  const bookings = day('10:00-10:30', '10:30-11:00', '11:10-11:40', '11:45-12:15', '12:15-12:45');
  expect(newStarts(bookings, '10:20', 15)).toEqual(['10:45', '11:15']);
  expect(newStarts(bookings, '10:20', 30)).toEqual(['11:00', '11:30', '12:00', '12:30']);
});

test('a cut that has overrun still counts as in the chair', () => {
  expect(newStarts(day('10:00-10:30', '10:40-11:10'), '10:35', 15)).toEqual(['10:45']);
});

test('an earlier unmarked booking changes nothing, and a client seated this minute stays put', () => {
  const bookings = day('09:15-10:00', '10:20-10:50', '11:00-11:30');
  expect([10, 15, 30].map((minutes) => newStarts(bookings, '10:20', minutes))).toEqual([
    [],
    ['11:05'],
    ['11:20'],
  ]);
});

test('with nobody in the chair the next client waits, unless a long gap comes first', () => {
  expect(newStarts(day('09:00-09:30', '09:30-10:00'), '07:30', 10)).toEqual(['09:10', '09:40']);
  expect(newStarts(day('09:00-09:30 done', '15:00-15:30'), '10:00', 30)).toEqual([]);
});

test('a cancelled booking is a gap, and done ones never move', () => {
  expect(
    newStarts(
      day('09:30-10:00 done', '10:00-10:30', '10:30-11:00 cancelled', '11:00-11:30'),
      '10:05',
      30,
    ),
  ).toEqual([]);
});
