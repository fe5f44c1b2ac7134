// What happens to a book besides its commands: Undo, backups, copies and the passing of time.
import { keepDailyCopy, listCopies } from '../../../src/book/backup/copies';
import { goBackTo } from '../../../src/book/backup/restore';
import { exportText, restoreText, unwatched } from '../../backup';
import { need } from '../reference';
import { noChange, noInput, type Step } from '../step';

const event = (name, draw, run, model = noChange): Step => ({
  name,
  kind: 'event',
  draw,
  run,
  model,
});

function returnTo(ref, { madeAt }) {
  ref.records = ref.past.get(madeAt);
  ref.undoable = null;
}

function restore(ref, source) {
  const { analyticsOn, guideDone } = ref.settings;
  returnTo(ref, source);
  if (!analyticsOn) ref.change('settings', 1, { analyticsOn });
  if (guideDone) ref.change('settings', 1, { guideDone });
}

export const eventSteps = [
  event(
    'undo',
    (any, { undos }) => undos.at(any.chance(0.9) ? -1 : -2),
    (_, { undo }) => undo(),
    (ref, write) => {
      need(write.madeAt === ref.undoable, 'undoExpired');
      returnTo(ref, write);
    },
  ),
  event('exportBackup', noInput, async (shop) => {
    shop.backups.push({ text: await exportText(shop), madeAt: shop.system.now() });
  }),
  event(
    'restoreBackup',
    (any, { backups }) => any.pick(backups),
    (shop, { text }) => restoreText(shop, text),
    (ref, backup) => {
      restore(ref, backup);
      const traces = { lastMessagedAt: null, snoozedUntil: null };
      ref.changeAll('clients', ({ deleted }) => deleted, traces);
    },
  ),
  event('keepDailyCopy', noInput, (shop) => keepDailyCopy(shop, shop.book.read)),
  event(
    'goBackTo',
    async (any, shop) => any.pick(await listCopies(shop)),
    (shop, copy) => goBackTo(shop, shop.book, copy, unwatched),
    restore,
  ),
  event(
    'moveClock',
    (any) => any.pick([1, 15, 60, 240, 240, 1440, 4 * 1440, 31 * 1440, -60, -3 * 1440]),
    async () => undefined,
    (ref, minutes) => void (ref.instant += minutes * 60_000),
  ),
];
