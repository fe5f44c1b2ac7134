import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { launchText } from '../../i18n/text/launch';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Empty } from '../../ui/states';

export function Recovery({ onRetry }: { onRetry: () => void }): ReactNode {
  const t = useText(launchText);
  return (
    <Column grow style={{ justifyContent: 'center' }}>
      <Empty icon={LifeBuoy} title={t('crashed')} detail={t('untouched')}>
        <Button kind="primary" label={t('tryAgain')} onPress={onRetry} />
      </Empty>
    </Column>
  );
}
