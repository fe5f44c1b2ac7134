import { useCallback, useState } from 'react';
import { troubleOf } from '../../book/backup/recovery';
import type { Operation } from '../../book/tx';
import { LIMITED } from '../../domain/plan';
import { Refusal } from '../../domain/refusal';
import { refusalText } from '../../i18n/text/refusals';
import { useText } from '../../i18n/use-text';
import { showToast, type ToastAction } from '../../ui/toast';
import { useTrack } from './analytics';
import { useBook } from './book';
import { openPlan } from './plan';
import { usePorts } from './ports';

interface WriteOptions<Output> {
  /** Shown with Undo once saved. Without it the write is silent. */
  done?: string | ((value: Output) => string);
  /** A next step, offered beside Undo. */
  offer?: ToastAction;
  /** For a write that only adds, and so outdates nothing on screen. */
  adds?: boolean;
}

/** Resolves to null after a failure, which the user has by then been told about. */
export type Write = <Input, Output>(
  command: Operation<Input, Output>,
  input: NoInfer<Input>,
  options?: WriteOptions<Output>,
) => Promise<{ value: Output } | null>;

/** Tells the user why a write was not saved. */
export function useReportFailure(): (error: unknown) => void {
  const t = useText(refusalText);
  const { haptics } = usePorts();
  const track = useTrack();
  const [damage, setDamage] = useState<unknown>();
  if (damage) throw damage;
  return useCallback(
    (error) => {
      const trouble = troubleOf(error);
      // Trying again cannot mend a damaged file. The recovery screen offers a copy instead.
      if (trouble === 'damaged') return setDamage(error);
      const fault = trouble === 'noRoom' ? 'diskFull' : 'notSaved';
      const code = error instanceof Refusal ? error.code : fault;
      const limit = LIMITED.find((kind) => code === `${kind}Limit`);
      if (limit) track({ name: 'limit_hit', limit });
      const actions = limit ? [{ label: t('upgrade'), onPress: openPlan }] : [];
      haptics.play('refused');
      showToast({ text: t(code), failed: true, actions });
    },
    [t, haptics, track],
  );
}

export function useWrite(): Write {
  const t = useText();
  const book = useBook();
  const { haptics } = usePorts();
  const reportFailure = useReportFailure();

  return useCallback(
    async (command, input, { done, offer, adds } = {}) => {
      const written = await book.write(command, input).catch(reportFailure);
      if (!written) return null;
      const { value, undo } = written;
      // Queues behind the screens' new reads, so the next tap never acts on what they showed before.
      if (!adds) await book.read(async () => undefined);
      if (done !== undefined) {
        const actions = offer ? [offer] : [];
        if (undo)
          actions.push({
            label: t('undo'),
            onPress: () => undo().then(() => showToast({ text: t('undone') }), reportFailure),
          });
        haptics.play('saved');
        showToast({ text: typeof done === 'string' ? done : done(value), actions });
      }
      return { value };
    },
    [t, book, haptics, reportFailure],
  );
}
