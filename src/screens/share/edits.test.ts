import { refreshed } from './edits';

const before = { heading: 'Free times', times: 'Thu 14: 09:00, 09:30' };
const after = { heading: 'Free times · $& Cut', times: 'Thu 14: 09:30' };

test('words added around the times stay while the times follow the book', () => {
  const edit = { text: 'Hi all!\nFree times\nThu 14: 09:00, 09:30\nBe quick', over: before };
  expect(refreshed(edit, after)).toEqual({
    text: 'Hi all!\nFree times · $& Cut\nThu 14: 09:30\nBe quick',
    over: after,
  });
});

test('times edited by hand are left alone, and known to be out of date', () => {
  const edit = { text: 'Hi\nThu 14: 09:00, 09:30, 20:00', over: before };
  expect(refreshed(edit, after)).toEqual(edit);
});
