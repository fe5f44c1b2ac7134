import { noteExport, readExportStatus, takeNudge } from '../../../src/book/backup/last-export';
import { readDeviceFact, saveDeviceFact } from '../../../src/book/device-facts';
import { countLimited, roomFor } from '../../../src/book/limits';
import { hasPro, noteClock, saveBillingStatus } from '../../../src/book/plan';
import { forgetSentUsage, queueUsage, readUsageQueue, setAnalytics } from '../../../src/book/usage';
import { need } from '../reference';
import { command, noInput, query } from '../step';

const DAY_MS = 86_400_000;
const FREE = { clients: 50, services: 15, barbers: 3 };

const counts = ({ clients, services, barbers }) => ({
  clients: clients.filter(({ deleted }) => !deleted).length,
  services: services.filter(({ active }) => active).length,
  barbers: barbers.filter(({ active }) => active).length,
});

/** The plan as two countdowns, which run only while the clock goes forward. */
function countedDown({ phone: { plan }, instant }) {
  if (!plan) return null;
  const passed = Math.max(0, instant - plan.lookedAt);
  const trial = plan.trial === null ? null : plan.trial - passed;
  return { pro: plan.pro, trial, offline: plan.offline - passed, lookedAt: instant };
}

function isPro(ref) {
  const plan = countedDown(ref);
  return plan !== null && plan.pro && (plan.trial ?? plan.offline) > 0;
}

export const room = (ref, kind) =>
  isPro(ref) ? Infinity : Math.max(0, FREE[kind] - counts(ref.records)[kind]);

export function holdToLimits(ref, before) {
  const [had, has] = [counts(before), counts(ref.records)];
  for (const kind in FREE)
    need(has[kind] <= had[kind] || has[kind] <= FREE[kind] || isPro(ref), `${kind}Limit`);
}

const monthSince = (ref, instant) => ref.instant - instant >= 30 * DAY_MS;

function exportStatus(ref, forSale) {
  const { exportedAt = null, since = ref.instant } = ref.phone.exports ?? {};
  const allowed = isPro(ref) || !forSale;
  return { allowed, exportedAt, overdue: allowed && monthSince(ref, since) };
}

export const planSteps = [
  command(
    saveBillingStatus,
    (any, { system }) => ({
      pro: any.chance(0.7),
      trialEnds: any.orNull(system.now() + 7 * DAY_MS),
    }),
    (ref, { pro, trialEnds }) => {
      const trial = trialEnds && (countedDown(ref)?.trial ?? 7 * DAY_MS);
      ref.phone.plan = { pro, trial, offline: 7 * DAY_MS, lookedAt: ref.instant };
    },
  ),
  command(noteClock, noInput, (ref) => {
    if (ref.phone.plan?.pro) ref.phone.plan = countedDown(ref);
  }),
  query(hasPro, noInput, isPro),
  query(roomFor, (any) => any.pick(Object.keys(FREE)), room),
  query(countLimited, noInput, (ref) => counts(ref.records)),

  command(noteExport, noInput, (ref) => {
    ref.phone.exports = { exportedAt: ref.instant, since: ref.instant };
  }),
  command(
    takeNudge,
    (any) => any.flag(),
    (ref, forSale) => {
      const log = (ref.phone.exports ??= { since: ref.instant });
      const due = exportStatus(ref, forSale).overdue && monthSince(ref, log.nudgedAt ?? 0);
      if (due) log.nudgedAt = ref.instant;
      return due;
    },
  ),
  query(readExportStatus, (any) => any.flag(), exportStatus),

  command(
    queueUsage,
    (any) => ({ name: 'limit_hit', limit: any.pick(Object.keys(FREE)) }),
    (ref) => {
      if (ref.settings.analyticsOn) ref.phone.usage.push(ref.stamp);
    },
  ),
  command(
    forgetSentUsage,
    async (_, { book }) => ({
      events: (await book.read(readUsageQueue))?.events.slice(0, 2) ?? [],
    }),
    (ref, { events }) => void ref.phone.usage.splice(0, events.length),
  ),
  command(
    setAnalytics,
    (any) => any.chance(0.7),
    (ref, analyticsOn) => {
      ref.change('settings', 1, { analyticsOn });
      ref.phone.usage = [];
    },
  ),
  query(
    readUsageQueue,
    noInput,
    (ref) => (ref.settings.analyticsOn ? ref.phone.usage : []),
    (queue) => queue?.events.map(({ at }) => at) ?? [],
  ),

  command(
    saveDeviceFact,
    (any) => ({ key: 'fact', value: any.notes() }),
    (ref, { key, value }) => void (ref.phone.facts[key] = value),
  ),
  query(
    readDeviceFact,
    () => 'fact',
    (ref, key) => ref.phone.facts[key] ?? null,
  ),
];
