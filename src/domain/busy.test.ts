import { busySpans, clashes } from './busy';

const plain = { durationMin: 30, processingAfterMin: 0, processingMin: 0, cleanupMin: 0 };
const colour = { durationMin: 100, processingAfterMin: 30, processingMin: 40, cleanupMin: 0 };
const placed = (start, lines, more = {}) => ({
  barberId: 'me',
  start,
  end: start + lines.reduce((sum, line) => sum + line.durationMin, 0),
  lines,
  ...more,
});

test('processing time is free, and clean-up time is busy', () => {
  expect(busySpans(placed(600, [{ ...colour, cleanupMin: 10 }, plain]))).toEqual([
    { start: 600, end: 630 },
    { start: 670, end: 740 },
  ]);
});

test('a cut fits in a colour’s processing time, and not a minute past it', () => {
  expect(clashes(placed(600, [colour]), placed(640, [plain]))).toBe(false);
  expect(clashes(placed(600, [colour]), placed(641, [plain]))).toBe(true);
});

test('a line shortened into its processing time frees no more than it lasts', () => {
  expect(busySpans(placed(0, [{ ...colour, durationMin: 50 }, plain]))).toEqual([
    { start: 0, end: 30 },
    { start: 50, end: 80 },
  ]);
});

test.each([
  ['touching ends', placed(630, [plain]), false],
  ['another barber', placed(600, [plain], { barberId: 'Nia' }), false],
  ['a cancelled one', placed(600, [plain], { status: 'cancelled' }), false],
  ['itself', placed(610, [plain], { id: 'a' }), false],
  ['a no-show', placed(600, [plain], { status: 'noshow' }), true],
  ['a done one', placed(629, [plain], { status: 'done' }), true],
])('clash with %s', (_, other, expected) => {
  expect(clashes(placed(600, [plain], { id: 'a' }), other)).toBe(expected);
});
