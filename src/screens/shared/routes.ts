import { router } from 'expo-router';
import * as v from 'valibot';
import { isoDay, isoTime, type Day, type TimeOfDay } from '../../domain/time';

export interface Prefill {
  day?: Day;
  time?: TimeOfDay;
  clientId?: string;
  /** A client to create with the appointment. */
  newClientName?: string;
  /** Who may take it. The client's usual barber is preferred if among them, else the first. */
  barberIds?: readonly string[];
  /** Absent means the client's usual services. */
  serviceIds?: readonly string[];
}

export type PrefillParams = Partial<Record<keyof Prefill, string>>;

// A link from outside the app can put anything in a parameter.
const idList = v.fallback(v.pipe(v.string(), v.parseJson(), v.array(v.string())), []);

export const idsIn = (param: string | undefined): string[] => v.parse(idList, param);

export function openNewAppointment({
  day,
  time,
  barberIds,
  serviceIds,
  ...names
}: Prefill = {}): void {
  const params: PrefillParams = {
    clientId: names.clientId,
    newClientName: names.newClientName,
    day: day === undefined ? undefined : isoDay(day),
    time: time === undefined ? undefined : isoTime(time),
    barberIds: barberIds && JSON.stringify(barberIds),
    serviceIds: serviceIds && JSON.stringify(serviceIds),
  };
  router.navigate({ pathname: '/appointment/new', params });
}

export const openAppointment = (id: string): void =>
  router.navigate({ pathname: '/appointment/[id]', params: { id } });

export const openClient = (id: string): void =>
  router.navigate({ pathname: '/client/[id]', params: { id } });
