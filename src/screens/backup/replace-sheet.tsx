import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { BookTally } from '../../book/backup/tally';
import { dayOf, type Instant } from '../../domain/time';
import { wallAt } from '../../domain/zone';
import { backupText } from '../../i18n/text/backup';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Column, Inline, Rule } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Hint, Text } from '../../ui/text';
import { usePorts } from '../shared/ports';
import { useFormat } from '../shared/shop';

const KINDS = ['appointments', 'clients', 'services', 'barbers'] as const;

interface ReplaceSheetProps {
  madeAt: Instant;
  now: BookTally;
  after: BookTally;
  answer: (replace: true | null) => void;
}

export function ReplaceSheet({ madeAt, now, after, answer }: ReplaceSheetProps): ReactNode {
  const t = useText(backupText);
  const format = useFormat();
  const wall = wallAt(madeAt, usePorts().system.zone());
  const footer = (
    <>
      <Button kind="primary" label={t('replace')} onPress={() => answer(true)} />
      <Button label={t('cancel')} onPress={() => answer(null)} />
    </>
  );
  return (
    <Sheet title={t('replaceAll')} onClose={() => answer(null)} footer={footer}>
      <Column inset gap="sm">
        <Text>
          {t('goesBackTo', { date: format.day(dayOf(wall), 'withYear'), time: format.time(wall) })}
        </Text>
        <Inline aria-hidden style={styles.heads}>
          {[t('now'), t('after')].map((head) => (
            <Text key={head} variant="small" tone="muted" style={styles.figure}>
              {head}
            </Text>
          ))}
        </Inline>
        {KINDS.map((kind) => (
          <Column
            key={kind}
            gap="sm"
            accessible
            role="group"
            aria-label={`${t(kind)}. ${t('now')}: ${now[kind]}. ${t('after')}: ${after[kind]}.`}
          >
            <Inline>
              <Text grow>{t(kind)}</Text>
              <Text tone="muted" style={styles.figure}>
                {format.number(now[kind])}
              </Text>
              <Text variant="strong" style={styles.figure}>
                {format.number(after[kind])}
              </Text>
            </Inline>
            <Rule />
          </Column>
        ))}
        <Hint>{t('safetyCopy')}</Hint>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heads: { justifyContent: 'flex-end' },
  figure: { minWidth: 72, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
