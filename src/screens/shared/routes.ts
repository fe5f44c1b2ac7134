import { router } from 'expo-router';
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

export function openNewAppointment({ day, time, barberIds, serviceIds, ...names }: Prefill = {}): void {
  const params: Record<keyof Prefill, string | undefined> = {
    clientId: names.clientId,
    newClientName: names.newClientName,
    day: day === undefined ? undefined : isoDay(day),
    time: time === undefined ? undefined : isoTime(time),
    barberIds: barberIds && JSON.stringify(barberIds),
    serviceIds: serviceIds && JSON.stringify(serviceIds),
  };
  router.navigate({ pathname: '/appointment/new', params });
}

export const openAppointment = (id: string): void => router.navigate({ pathname: '/appointment/[id]', params: { id } });

export const openClient = (id: string): void => router.navigate({ pathname: '/client/[id]', params: { id } });
