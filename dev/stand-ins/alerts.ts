import { create } from 'zustand';
import type { Day } from '../../src/domain/time';
import type { Alert, AlertPermission, Alerts } from '../../src/ports/alerts';
import { report } from './outside';

interface Notifications {
  permission: AlertPermission;
  scheduled: Alert[];
}

const STORED_AS = 'stand-in:alerts';
const CHECK_EVERY_MS = 1000;

// A phone remembers both while the app is closed.
export const useNotifications = create<Notifications>(() => ({
  permission: 'granted',
  scheduled: [],
  ...(JSON.parse(globalThis.localStorage?.getItem(STORED_AS) ?? '{}') as Partial<Notifications>),
}));
useNotifications.subscribe((state) =>
  globalThis.localStorage?.setItem(STORED_AS, JSON.stringify(state)),
);

let onTap: ((day: Day | null) => void) | undefined;

export function fire({ title, body, day }: Alert): void {
  report({
    kind: 'alert',
    title: `Notification: ${title}`,
    text: body,
    onPress: () => onTap?.(day),
  });
}

const isDue = ({ at }: Alert): boolean => at <= Date.now();

function schedule(wanted: readonly Alert[]): void {
  useNotifications.getState().scheduled.filter(isDue).forEach(fire);
  useNotifications.setState({ scheduled: wanted.filter((alert) => !isDue(alert)) });
}

export const alerts: Alerts = {
  prepare: async () => useNotifications.getState().permission,

  async request() {
    report({ kind: 'settings', title: 'The phone asks to allow notifications, and you agree' });
    useNotifications.setState({ permission: 'granted' });
    return 'granted';
  },

  replace: async (wanted) => schedule(wanted),

  onOpen(listener) {
    onTap = listener;
    // Watching the clock, unlike a timer for each alert, notices when it is set forward.
    const watch = setInterval(() => {
      const { scheduled } = useNotifications.getState();
      if (scheduled.some(isDue)) schedule(scheduled);
    }, CHECK_EVERY_MS);
    return () => clearInterval(watch);
  },
};
