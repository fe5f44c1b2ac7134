import { useState, type ReactNode } from 'react';
import type { Profile } from '../../book/habits';
import { likelyIdentity, merged, type Identity } from '../../domain/merge';
import { MAX_LENGTH } from '../../domain/schemas';
import { mergeText } from '../../i18n/text/merge';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { ChoiceSection } from '../../ui/chip';
import { Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Notice } from '../../ui/states';
import { useCountry } from '../shared/country';
import { dotted } from '../shared/naming';
import { RatingTag } from '../shared/rating-tag';

interface MergeSheetProps {
  pair: [Profile, Profile];
  onAnswer: (identity: Identity | null) => void;
}

export function MergeSheet({ pair, onAnswer }: MergeSheetProps): ReactNode {
  const t = useText(mergeText);
  const { show } = useCountry();
  const [identity, setIdentity] = useState(() => likelyIdentity(...pair));
  const tooLong = merged(...pair, identity).notes.length > MAX_LENGTH.notes;

  /** Asks only where both records have a value and the two differ. */
  function choice(
    field: keyof Identity,
    label: string,
    shown: (value: string) => string,
  ): ReactNode {
    const values = [...new Set(pair.flatMap((client) => client[field] ?? []))];
    return (
      values.length > 1 && (
        <ChoiceSection
          label={label}
          options={values.map((value) => ({ value, label: shown(value) }))}
          value={identity[field]}
          onChange={(value) => setIdentity({ ...identity, [field]: value })}
        />
      )
    );
  }

  return (
    <Sheet
      title={t('question')}
      onClose={() => onAnswer(null)}
      footer={
        <Button
          kind="primary"
          label={t('merge')}
          disabled={tooLong}
          onPress={() => onAnswer(identity)}
        />
      }
    >
      {pair.map(({ id, name, phone, visits, rating }) => (
        <Row
          key={id}
          title={name}
          detail={dotted(show(phone), t('visitCount', { count: visits }))}
          trailing={<RatingTag rating={rating} />}
        />
      ))}
      {choice('name', t('keepName'), String)}
      {choice('phone', t('keepPhone'), show)}
      <Section inset>
        <Notice warning={tooLong} text={t(tooLong ? 'notesTooLong' : 'means')} />
      </Section>
    </Sheet>
  );
}
