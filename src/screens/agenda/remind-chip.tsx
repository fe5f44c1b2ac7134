import type { ReactNode } from 'react';
import type { Day } from '../../domain/time';

export const RemindChip: (props: { day: Day }) => ReactNode = () => null;
