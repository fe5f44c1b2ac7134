import type { ReactNode } from 'react';
import { KEPT_DAYS } from '../../book/backup/copies';
import { privacyText } from '../../i18n/text/privacy';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Column, Rule, Section } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { openBackup } from '../shared/backup';
import { usePorts } from '../shared/ports';

const VENDORS = ['billing', 'ads', 'analytics'] as const;

function Topic({ title, paragraphs }: { title: string; paragraphs: string[] }): ReactNode {
  return (
    <Section inset>
      <Rule />
      <Text variant="name" role="heading" aria-level={2}>
        {title}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Section>
  );
}

export function PrivacyScreen(): ReactNode {
  const t = useText(privacyText);
  const ports = usePorts();
  const vendors = VENDORS.filter((vendor) => ports[vendor]).map((vendor) => t(vendor));
  return (
    <Screen title={t('privacy')}>
      <Section inset>
        <Column gap="xs">
          <Text variant="title">{t('promise')}</Text>
          <Text tone="muted">{t('noAccount')}</Text>
        </Column>
      </Section>
      <Topic
        title={t('stored')}
        paragraphs={[t('storedBook'), t('storedCopies', { days: KEPT_DAYS })]}
      />
      <Topic title={t('leaves')} paragraphs={[t('leavesByHand'), t('leavesNever'), ...vendors]} />
      <Topic title={t('lost')} paragraphs={[t('lostBook'), t('lostRemedy')]} />
      <Section inset>
        <Button label={t('openBackup')} onPress={openBackup} />
      </Section>
    </Screen>
  );
}
