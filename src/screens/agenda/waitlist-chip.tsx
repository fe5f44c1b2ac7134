import type { ReactNode } from 'react';
import type { DayProps } from './use-day';

export const WaitlistChip: (props: DayProps) => ReactNode = () => null;

export const WaitlistNotice = (): ReactNode => null;
