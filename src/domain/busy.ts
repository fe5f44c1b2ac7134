import type { Status, Timing } from './model';
import { overlaps, type Span } from './spans';

/** An appointment, saved or only proposed, as far as the barber's time is concerned. */
export interface Placement extends Span {
  /** Set for a saved appointment, so that it is never compared with itself. */
  id?: string;
  barberId: string;
  status?: Status;
  lines: readonly Timing[];
}

/**
 * The one definition of busy, for clashes and free times alike: the appointment unless cancelled,
 * less its processing time, plus its services' clean-up time after the end.
 */
export function busySpans({ start, end, status, lines }: Omit<Placement, 'barberId'>): Span[] {
  if (status === 'cancelled') return [];
  const spans: Span[] = [];
  let busyFrom = start;
  let lineStart = start;
  let busyUntil = end;
  for (const line of lines) {
    const lineEnd = lineStart + line.durationMin;
    const pause = lineStart + line.processingAfterMin;
    // A line shortened for one appointment can end before its processing would.
    const resume = Math.min(pause + line.processingMin, lineEnd);
    if (pause < resume) {
      if (busyFrom < pause) spans.push({ start: busyFrom, end: pause });
      busyFrom = resume;
    }
    lineStart = lineEnd;
    busyUntil += line.cleanupMin;
  }
  if (busyFrom < busyUntil) spans.push({ start: busyFrom, end: busyUntil });
  return spans;
}

export function clashes(a: Placement, b: Placement): boolean {
  if (a.barberId !== b.barberId || (a.id !== undefined && a.id === b.id)) return false;
  const taken = busySpans(b);
  return busySpans(a).some((span) => taken.some((other) => overlaps(span, other)));
}
