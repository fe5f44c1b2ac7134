import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/states';
import { useShowDay } from '../shared/agenda-day';
import { useToday } from '../shared/clock';

export function NothingDone(): ReactNode {
  const t = useText(metricsText);
  const today = useToday();
  const showDay = useShowDay();
  return (
    <Empty icon={ChartLine} title={t('nothingDone')} detail={t('nothingDoneHint')}>
      <Button label={t('openAgenda')} onPress={() => showDay(today)} />
    </Empty>
  );
}
