/** A stretch of minutes that includes its start and not its end. */
export interface Span {
  start: number;
  end: number;
}

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const totalLength = (spans: readonly Span[]): number =>
  spans.reduce((sum, span) => sum + span.end - span.start, 0);

/** Sorts the spans and joins those that overlap or touch. */
export function merge(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = merged[merged.length - 1];
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else if (start < end) merged.push({ start, end });
  }
  return merged;
}

/** What is left of each span once the holes are cut out. */
export function subtract(spans: readonly Span[], holes: readonly Span[]): Span[] {
  const cuts = merge(holes);
  const rest: Span[] = [];
  for (const span of spans) {
    let start = span.start;
    for (const cut of cuts) {
      if (cut.start >= span.end) break;
      if (cut.start > start) rest.push({ start, end: cut.start });
      if (cut.end > start) start = cut.end;
    }
    if (start < span.end) rest.push({ start, end: span.end });
  }
  return rest;
}

/** The parts of the spans that lie inside the window. */
export const clip = (spans: readonly Span[], window: Span): Span[] =>
  spans
    .filter((span) => overlaps(span, window))
    .map((span) => ({
      start: Math.max(span.start, window.start),
      end: Math.min(span.end, window.end),
    }));
