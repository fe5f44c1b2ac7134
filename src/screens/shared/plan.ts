import { router } from 'expo-router';
import { readPlan } from '../../book/plan';
import type { Plan } from '../../domain/plan';
import { useRead } from './book';

/** `pro` says whether the paid tier is on. Undefined until it has been read. */
export const usePlan = (): Plan | undefined => useRead(readPlan, undefined, { follows: 'device' });

/** The key of the plan's name in its catalogue. */
export function planName({ pro, standing }: Plan): 'freePlan' | 'proTrial' | 'proPlan' {
  if (!pro) return 'freePlan';
  return standing === 'trial' ? 'proTrial' : 'proPlan';
}

export const openPlan = (): void => router.navigate('/plan');
