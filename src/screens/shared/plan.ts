import { router } from 'expo-router';
import { readPlan } from '../../book/plan';
import type { Plan } from '../../domain/plan';
import { useRead } from './book';

/** `pro` says whether the paid tier is on. Undefined until it has been read. */
export const usePlan = (): Plan | undefined => useRead(readPlan, undefined, { follows: 'device' });

export const openPlan = (): void => router.navigate('/plan');
