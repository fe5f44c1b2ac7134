import { router, useIsFocused } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { countDueBack } from '../../book/due-back';
import { dueBackText } from '../../i18n/text/due-back';
import { useText } from '../../i18n/use-text';
import { Row } from '../../ui/row';
import { useRead } from '../shared/book';
import { useToday } from '../shared/clock';

const MOST_COUNTED = 9;

export function DueBackRow(): ReactNode {
  const t = useText(dueBackText);
  const query = { today: useToday(), upTo: MOST_COUNTED + 1 };
  const count = useRead(countDueBack, query, { enabled: useIsFocused() });
  if (!count) return null;
  return (
    <Row
      icon={CalendarClock}
      tone="accent"
      title={t('dueBack')}
      value={count > MOST_COUNTED ? `${MOST_COUNTED}+` : String(count)}
      onPress={() => router.navigate('/due-back')}
    />
  );
}
