import { wall } from '../../test/system';
import { rhythmOf, usualOf, weeksUntilNext } from './habits';

test('the rhythm is the median gap, so one long holiday does not stretch it', () => {
  expect(rhythmOf([0, 21, 42, 142])).toBe(21);
  expect(rhythmOf([30, 0, 14])).toBe(15);
});

test('two visits, or three on two days, give no rhythm', () => {
  expect(rhythmOf([0, 21])).toBeNull();
  expect(rhythmOf([0, 21, 21])).toBeNull();
});

test('the usual outvotes a one-off', () => {
  const visit = (start, barberId, ...ids) => ({
    start: wall(start),
    barberId,
    lines: ids.map((serviceId) => ({ serviceId })),
  });
  const visits = [
    visit('2027-01-11T17:00', 'nia', 'shave'),
    visit('2026-12-17T10:30', 'me', 'cut', 'beard'),
    visit('2026-11-19T10:00', 'me', 'beard', 'cut'),
  ];
  expect(usualOf(visits)).toEqual({
    serviceIds: ['cut', 'beard'],
    barberId: 'me',
    weekday: 3,
    time: 630,
  });
});

test('the next visit follows the rhythm, or four weeks without one, and is never in the past', () => {
  expect(weeksUntilNext(100, 20, 100)).toBe(3);
  expect(weeksUntilNext(100, null, 100)).toBe(4);
  expect(weeksUntilNext(100, 14, 135)).toBe(6);
});
