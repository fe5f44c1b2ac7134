import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { KEPT_DAYS, type Copy } from '../../book/backup/copies';
import { latestSoundCopy, troubleOf } from '../../book/backup/recovery';
import { dayOf } from '../../domain/time';
import { wallAt } from '../../domain/zone';
import { createFormat } from '../../i18n/format';
import { launchText } from '../../i18n/text/launch';
import { LanguageContext, useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/states';
import { usePorts } from '../shared/ports';
import { useProvided } from '../shared/provided';

/** Reopens the app on a copy, or on a new book, and keeps the file that it had. */
export const RecoverContext = createContext<((copy: Copy | null) => Promise<void>) | null>(null);

function Page(props: { title: string; detail: string; children: ReactNode }): ReactNode {
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView role="main" contentContainerStyle={styles.centred}>
        <Empty icon={LifeBuoy} {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

function OfferCopy({ damaged, onRetry }: { damaged: boolean; onRetry: () => void }): ReactNode {
  const t = useText(launchText);
  const ports = usePorts();
  const language = use(LanguageContext);
  const recoverFrom = useProvided(RecoverContext);
  const [copy, setCopy] = useState<Copy | null>();
  useEffect(() => void latestSoundCopy(ports).then(setCopy, () => setCopy(null)), [ports]);

  function explain(): string {
    if (copy === undefined) return t('lookingForCopy');
    if (copy === null) return damaged ? t('noCopy', { days: KEPT_DAYS }) : t('untouched');
    const format = createFormat({ ...ports.system.region(), language });
    const madeAt = wallAt(copy.madeAt, ports.system.zone());
    const [date, time] = [format.day(dayOf(madeAt), 'long'), format.time(madeAt)];
    return t('copyOffer', { date, time, days: KEPT_DAYS });
  }

  return (
    <Page title={t(damaged ? 'damaged' : 'notOpened')} detail={explain()}>
      {copy && <Button kind="primary" label={t('useCopy')} onPress={() => recoverFrom(copy)} />}
      {copy !== undefined && (
        <Button kind={copy ? 'secondary' : 'primary'} label={t('tryAgain')} onPress={onRetry} />
      )}
      {copy === null && damaged && (
        <Button label={t('startNew')} onPress={() => recoverFrom(null)} />
      )}
    </Page>
  );
}

interface RecoveryProps {
  error?: unknown;
  /** The book failed to open, as against a screen failing later. */
  atLaunch?: boolean;
  onRetry: () => void;
}

export function Recovery({ error, atLaunch, onRetry }: RecoveryProps): ReactNode {
  const t = useText(launchText);
  const trouble = troubleOf(error);
  if (trouble === 'damaged' || (trouble === 'unknown' && atLaunch))
    return <OfferCopy damaged={trouble === 'damaged'} onRetry={onRetry} />;
  return (
    <Page title={t(trouble)} detail={t(trouble === 'unknown' ? 'untouched' : `${trouble}Help`)}>
      <Button kind="primary" label={t('tryAgain')} onPress={onRetry} />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
});
