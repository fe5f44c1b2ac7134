import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import type { Tally } from '../../domain/import/outcomes';
import { importText } from '../../i18n/text/import';
import { refusalText } from '../../i18n/text/refusals';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Inline, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { goBack, Screen } from '../../ui/screen';
import { Empty, Notice } from '../../ui/states';
import type { Action } from '../../ui/touchable';
import { useFormat } from '../shared/shop';

export function LimitNotice({ onUpgrade }: { onUpgrade: Action }): ReactNode {
  const t = useText(refusalText);
  return (
    <Section inset>
      <Notice warning text={t('clientsLimit')}>
        <Button label={t('upgrade')} onPress={onUpgrade} />
      </Notice>
    </Section>
  );
}

interface ReportProps {
  title: string;
  counts: Tally;
  onUndo: () => Promise<void>;
  onUpgrade: Action;
}

export function Report({ title, counts, onUndo, onUpgrade }: ReportProps): ReactNode {
  const t = useText(importText);
  const format = useFormat();
  const [undoing, setUndoing] = useState(false);

  function undo(): Promise<void> {
    setUndoing(true);
    return onUndo().finally(() => setUndoing(false));
  }

  const footer = (
    <Inline>
      <Button label={t(undoing ? 'undoing' : 'undo')} disabled={undoing} onPress={undo} />
      <Button grow kind="primary" label={t('finish')} onPress={goBack} />
    </Inline>
  );
  return (
    <Screen title={title} footer={footer}>
      <Empty icon={CircleCheck} title={t('finished')} />
      <Row title={t('added')} value={format.number(counts.new)} />
      <Row title={t('duplicatesSkipped')} value={format.number(counts.duplicate)} />
      {counts.overLimit > 0 && (
        <Row title={t('overLimitSkipped')} value={format.number(counts.overLimit)} />
      )}
      {counts.unusable > 0 && (
        <Row title={t('unusableSkipped')} value={format.number(counts.unusable)} />
      )}
      {counts.overLimit > 0 && <LimitNotice onUpgrade={onUpgrade} />}
    </Screen>
  );
}
