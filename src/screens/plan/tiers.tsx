import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Counts } from '../../book/limits';
import { FREE_LIMITS, LIMITED } from '../../domain/plan';
import { planText } from '../../i18n/text/plan';
import { useText } from '../../i18n/use-text';
import { Icon } from '../../ui/icon';
import { Column, Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, TARGET, useColors, type Tone } from '../../ui/theme';
import { useFormat } from '../shared/shop';

/** An amount, or whether a tier has the feature at all. */
type Allowance = string | boolean;

function Cell({ tier, value }: { tier: 'free' | 'pro'; value: Allowance }): ReactNode {
  return (
    <Column style={[styles.cell, styles[tier]]}>
      {typeof value === 'string' ? (
        <Text variant="label" center maxFontSizeMultiplier={1.2}>
          {value}
        </Text>
      ) : (
        <Icon glyph={value ? Check : Minus} tone={value ? 'ink' : 'outline'} size={20} />
      )}
    </Column>
  );
}

interface FeatureProps {
  title: string;
  detail?: string;
  detailTone?: Tone;
  free: Allowance;
  pro?: Allowance;
}

function Feature({ title, detail, detailTone, free, pro = true }: FeatureProps): ReactNode {
  const t = useText(planText);
  const spoken = (value: Allowance): string =>
    typeof value === 'string' ? value : t(value ? 'included' : 'notIncluded');
  const feature = detail ? `${title}. ${detail}` : title;
  return (
    <Inline
      accessible
      role="listitem"
      aria-label={t('tierRow', { feature, free: spoken(free), pro: spoken(pro) })}
      gap="none"
      style={[styles.row, styles.ruled, { borderTopColor: useColors().rule }]}
    >
      <Column grow>
        <Text>{title}</Text>
        {!!detail && (
          <Text variant="caption" tone={detailTone}>
            {detail}
          </Text>
        )}
      </Column>
      <Cell tier="free" value={free} />
      <Cell tier="pro" value={pro} />
    </Inline>
  );
}

interface TiersProps {
  counts: Counts;
  pro: boolean;
  freeBackup: boolean;
}

/** The two tiers side by side, with how much of each limit the shop uses. */
export function Tiers({ counts, pro, freeBackup }: TiersProps): ReactNode {
  const t = useText(planText);
  const format = useFormat();
  return (
    <Column>
      <Column style={[styles.pro, styles.band, { backgroundColor: useColors().sunken }]} />
      <Inline aria-hidden gap="none" style={styles.row}>
        <Column grow />
        <Cell tier="free" value={t('free')} />
        <Cell tier="pro" value={t('pro')} />
      </Inline>
      <Column role="list" tabIndex={0} aria-label={t('compared')}>
        {LIMITED.map((kind) => (
          <Feature
            key={kind}
            title={t(kind)}
            detail={t('youHave', { number: format.number(counts[kind]) })}
            detailTone={!pro && counts[kind] >= FREE_LIMITS[kind] ? 'accent' : 'muted'}
            free={String(FREE_LIMITS[kind])}
            pro={t('unlimited')}
          />
        ))}
        <Feature title={t('noAds')} free={false} />
        <Feature title={t('backup')} free={freeBackup} />
        <Feature title={t('appointments')} free />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, paddingVertical: space.xs },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  cell: { alignItems: 'center' },
  free: { width: '22%' },
  pro: { width: '32%' },
  band: { position: 'absolute', top: 0, bottom: 0, right: 0, borderRadius: radius.control },
});
