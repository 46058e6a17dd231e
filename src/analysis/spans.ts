import type {Period} from 'types';

/** How many items at the front of a sorted list pass a test. */
export function countWhile<Item>(
  items: readonly Item[],
  passes: (item: Item) => boolean,
): number {
  let low = 0;
  for (let high = items.length; low < high;) {
    const middle = (low + high) >>> 1;
    if (passes(items[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Of spans that follow each other, those that share some time with a period. */
export const touching = <Span extends Period>(
  spans: readonly Span[],
  {start, end}: Period,
): Span[] =>
  spans.slice(
    countWhile(spans, span => span.end <= start),
    countWhile(spans, span => span.start < end),
  );

export const clip = (span: Period, {start, end}: Period): Period => ({
  start: Math.max(start, span.start),
  end: Math.min(end, span.end),
});

/** The time within a period that the spans take up. */
export const timeWithin = (spans: readonly Period[], {start, end}: Period) =>
  spans.length === 0
    ? 0
    : touching(spans, {start, end}).reduce(
        (sum, span) =>
          sum + Math.min(end, span.end) - Math.max(start, span.start),
        0,
      );
