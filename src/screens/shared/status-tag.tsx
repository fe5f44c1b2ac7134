import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import type { Status } from '../../domain/model';
import { useText } from '../../i18n/use-text';
import { Tag } from '../../ui/marks';

export const STATUS_ICONS = { booked: CalendarCheck, done: Check, cancelled: Ban, noshow: UserX };

export function StatusTag({ status }: { status: Status }): ReactNode {
  return (
    <Tag label={useText()(status)} icon={STATUS_ICONS[status]} warning={status === 'noshow'} />
  );
}
