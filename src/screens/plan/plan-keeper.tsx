import { useEffect, useRef, type ReactNode } from 'react';
import { noteClock } from '../../book/plan';
import { forgetSentUsage, readUsageQueue } from '../../book/usage';
import type { UsageBatch } from '../../domain/usage';
import type { Analytics, Billing } from '../../ports/vendors';
import { useBook, useRead } from '../shared/book';
import { useNow } from '../shared/clock';
import { inTime, silently } from '../shared/patience';
import { usePorts } from '../shared/ports';
import { checkStatus } from './billing';

function EntitlementKeeper({ billing }: { billing: Billing }): null {
  const book = useBook();
  const { system } = usePorts();
  const minute = useNow();
  const hour = Math.floor(minute / 60);

  // This write also has the screens read the plan again, so a trial ends on time while offline.
  useEffect(() => silently(book.write(noteClock)), [book, minute]);

  useEffect(() => {
    const check = (): void => silently(checkStatus(book, billing));
    check();
    const stops = [system.onResume(check), billing.onChange?.(check)];
    return () => stops.forEach((stop) => stop?.());
  }, [book, billing, system, hour]);

  return null;
}

function UsageSender({ analytics }: { analytics: Analytics }): null {
  const book = useBook();
  const minute = useNow();
  const queue = useRead(readUsageQueue, undefined, { follows: 'device' });
  const sending = useRef(false);

  useEffect(() => {
    async function send(batch: UsageBatch): Promise<void> {
      sending.current = true;
      try {
        await inTime(analytics.send(batch));
      } finally {
        sending.current = false;
      }
      await book.write(forgetSentUsage, batch);
    }
    if (queue?.events.length && !sending.current) silently(send(queue));
  }, [book, analytics, queue, minute]);

  return null;
}

/** Talks to the vendors in the background. */
export function PlanKeeper(): ReactNode {
  const { billing, analytics } = usePorts();
  return (
    <>
      {billing && <EntitlementKeeper billing={billing} />}
      {analytics && <UsageSender analytics={analytics} />}
    </>
  );
}
