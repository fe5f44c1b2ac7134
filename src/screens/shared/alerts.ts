import { useCallback } from 'react';
import { create } from 'zustand';
import type { Book } from '../../book/book';
import { readDeviceFact, saveDeviceFact } from '../../book/device-facts';
import { readNights, type Nights } from '../../book/nights';
import { createFormat } from '../../i18n/format';
import { alertText } from '../../i18n/text/alerts';
import { translator } from '../../i18n/translate';
import type { Alert, AlertPermission, Alerts } from '../../ports/alerts';
import { useBook } from './book';
import { usePorts } from './ports';

/** One alert a night, then the notice that they have run out. */
export function writeAlerts({ settings, nights, lapsesAt }: Nights): Alert[] {
  const t = translator(alertText, settings.language);
  const { time } = createFormat(settings);
  const title = settings.shopName;
  const listed = nights.map(({ at, day, visits }): Alert => {
    const list = visits.map(({ start, name }) =>
      settings.alertHidesNames
        ? time(start)
        : `${time(start)} ${name || t(name === null ? 'walkIn' : 'deletedClient')}`,
    );
    const body =
      list.length > 0 ? t('listed', { count: list.length, list: list.join(', ') }) : t('none');
    return { at, day, title, body };
  });
  return [...listed, { at: lapsesAt, day: null, title, body: t('lapsed') }];
}

/**
 * Makes the phone's alerts match the book. Unless told to `ask`, it asks for permission only once:
 * when there is first an appointment to list.
 */
export async function rebuildAlerts(
  book: Book,
  alerts: Alerts,
  ask = false,
): Promise<AlertPermission> {
  const plan = await book.read(readNights);
  const { alertsOn, language } = plan.settings;
  let permission = await alerts.prepare(translator(alertText, language)('nightlyAlert'));
  if (alertsOn && permission === 'askable') {
    const useful = plan.nights.some(({ visits }) => visits.length > 0);
    if (ask || (useful && !(await book.read(readDeviceFact<boolean>, 'alertsAsked')))) {
      await book.write(saveDeviceFact, { key: 'alertsAsked', value: true });
      permission = await alerts.request();
    }
  }
  await alerts.replace(alertsOn && permission === 'granted' ? writeAlerts(plan) : []);
  return permission;
}

/** How the latest rebuild went. */
export const useAlertStatus = create<{ status?: AlertPermission | 'failed' }>(() => ({}));

let turn: Promise<void> = Promise.resolve();

/** Rebuilds take turns, so that an older plan never overwrites a newer one. */
export function useRebuildAlerts(): (options?: { ask: boolean }) => Promise<void> {
  const book = useBook();
  const ports = usePorts();
  return useCallback(
    (options) =>
      (turn = turn
        .then(() => rebuildAlerts(book, ports.alerts, options?.ask))
        .catch(() => 'failed' as const)
        .then((status) => useAlertStatus.setState({ status }))),
    [book, ports],
  );
}
