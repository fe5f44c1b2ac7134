import { router, useLocalSearchParams } from 'expo-router';
import type { Scope } from '../../book/scope';
import { periodAround, UNITS, type Period } from '../../domain/periods';
import { isoDay, parseIsoDay } from '../../domain/time';
import { useToday } from '../shared/clock';
import { useShop } from '../shared/shop';

type Params = Partial<Record<keyof (Scope & Period), string>>;

export function openScoped(
  pathname: '/payday' | '/earnings' | '/unmarked',
  { unit, from, to, barberId }: Scope & Period,
): void {
  const params: Params = {
    unit: unit ?? undefined,
    from: isoDay(from),
    to: isoDay(to),
    barberId: barberId ?? undefined,
  };
  router.navigate({ pathname, params });
}

/** What `openScoped` was given. A link without usable days gets this week. */
export function useRouteScope(): Scope & Period {
  const params = useLocalSearchParams<Params>();
  const today = useToday();
  const { settings, barberById } = useShop();
  const barberId = barberById(params.barberId ?? '')?.id ?? null;
  const unit = UNITS.find((own) => own === params.unit);
  const from = parseIsoDay(params.from ?? '') ?? today;
  const to = parseIsoDay(params.to ?? '');
  return unit || to === null || to < from
    ? { ...periodAround(from, unit ?? 'week', settings.weekStart), barberId }
    : { unit: null, from, to, barberId };
}
