import { useIsFocused } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactNode } from 'react';
import type { Written } from '../../book/book';
import { OUTCOMES, tally, type Outcome, type Tally } from '../../domain/import/outcomes';
import type { Pace } from '../../domain/progress';
import { asLines } from '../../domain/text';
import { importText } from '../../i18n/text/import';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Progress } from '../../ui/states';
import { showToast } from '../../ui/toast';
import { useTrack } from '../shared/analytics';
import { usePace } from '../shared/pace';
import { openPlan } from '../shared/plan';
import { usePorts } from '../shared/ports';
import { useFormat } from '../shared/shop';
import { useReportFailure } from '../shared/write';
import { LimitNotice, Report } from './report';
import { TallyTabs } from './tally-tabs';

export interface Described {
  title: string;
  detail?: string;
  /** Why the record is unusable, or how it differs from what was written. */
  problem?: string;
}

interface PreviewProps<Item> {
  title: string;
  items: readonly Item[];
  /** One for each item. */
  outcomes: readonly Outcome[];
  describe: (item: Item) => Described;
  save: (pace: Pace) => Promise<Written<Tally>>;
  /** Rows that say where the records come from, and how to read them. */
  children: ReactNode;
}

/** What an import would do, then what it did. */
export function Preview<Item extends { remark?: string }>({
  title,
  items,
  outcomes,
  describe,
  save,
  children,
}: PreviewProps<Item>): ReactNode {
  const t = useText(importText);
  const format = useFormat();
  const focused = useIsFocused();
  const track = useTrack();
  const reportFailure = useReportFailure();
  const { haptics } = usePorts();
  const [fraction, runPaced] = usePace();
  const [chosen, setChosen] = useState<Outcome>('new');
  const [written, setWritten] = useState<Written<Tally> | null>(null);

  const counts = useMemo(() => tally(outcomes), [outcomes]);
  const tab = [chosen, ...OUTCOMES].find((outcome) => counts[outcome] > 0) ?? 'new';
  // Those that need a look come first.
  const shown = useMemo(() => {
    const own = items.filter((_, index) => outcomes[index] === tab);
    return [...own.filter(({ remark }) => remark), ...own.filter(({ remark }) => !remark)];
  }, [items, outcomes, tab]);

  async function run(): Promise<void> {
    const result = await runPaced(save).catch(reportFailure);
    if (!result) return;
    if (result.value.overLimit > 0) track({ name: 'limit_hit', limit: 'clients' });
    haptics.play('saved');
    setWritten(result);
  }

  async function undo(): Promise<void> {
    await written?.undo?.();
    setWritten(null);
    showToast({ text: t('undone') });
  }

  // The preview is what the owner comes back to, now with room for the rest.
  function upgrade(): void {
    setWritten(null);
    setChosen('new');
    openPlan();
  }

  function row({ item }: { item: Item }): ReactNode {
    const { title: name, detail, problem } = describe(item);
    const note = tab === 'duplicate' ? undefined : problem;
    return (
      <Row
        title={name}
        detail={asLines([detail, note])}
        trailing={!!note && <Icon glyph={TriangleAlert} tone="accent" size={20} />}
      />
    );
  }

  if (written) {
    return (
      <Report
        title={title}
        counts={written.value}
        onUndo={() => undo().catch(reportFailure)}
        onUpgrade={upgrade}
      />
    );
  }

  const footer =
    fraction === null ? (
      <Button
        kind="primary"
        label={
          counts.new > 0 ? t('importCount', { number: format.number(counts.new) }) : t('nothingNew')
        }
        disabled={counts.new === 0}
        onPress={run}
      />
    ) : (
      <Progress label={t('importing')} fraction={fraction} />
    );
  return (
    <Screen title={title} scroll={false} footer={footer}>
      {/* In a browser a covered list measures its rows as empty, and tries to draw them all. */}
      {focused && (
        <List
          data={shown}
          extraData={shown}
          // Swapping thousands of rows under one list stalls it.
          key={tab}
          keyExtractor={(_, index) => String(index)}
          renderItem={row}
          ListHeaderComponent={
            <Column>
              {children}
              {counts.overLimit > 0 && <LimitNotice onUpgrade={upgrade} />}
              <TallyTabs counts={counts} value={tab} onChange={setChosen} />
            </Column>
          }
        />
      )}
    </Screen>
  );
}
