import {useMemo, useState} from 'react';
import {DAY} from 'tools/time';
import type {Period} from 'types';

const SPANS = {
  day: DAY,
  week: 7 * DAY,
  month: 30 * DAY,
  year: 365 * DAY,
};
export type Span = keyof typeof SPANS;

export type ChartPeriod = ReturnType<typeof useChartPeriod>;

/** The period in view: a span that ends at `latest` and follows it, or one that the person set. */
export function useChartPeriod(latest: number, initial: Span | Period) {
  const [choice, choose] = useState(initial);
  return useMemo(() => {
    const periodOf = (chosen: Span | Period) =>
      typeof chosen === 'string'
        ? {start: latest - SPANS[chosen], end: latest}
        : chosen;
    return {
      period: periodOf(choice),
      span: typeof choice === 'string' ? choice : undefined,
      /** Changes with the person's choice, but not as a span follows the clock. */
      key: JSON.stringify(choice),
      choose,
      /** For `Chart`. */
      moves: {
        latest,
        onMove: (change: (period: Period) => Period) =>
          choose(before => change(periodOf(before))),
      },
    };
  }, [choice, latest]);
}

const LOADED_IN_STEPS_OF = 32 * DAY;

/** A period to read that takes in the view, and changes only now and then as it moves. */
export function useLoadedPeriod({start, end}: Period): Period {
  const from =
    Math.floor(start / LOADED_IN_STEPS_OF - 0.5) * LOADED_IN_STEPS_OF;
  const to = Math.ceil(end / LOADED_IN_STEPS_OF + 0.5) * LOADED_IN_STEPS_OF;
  const [loaded, setLoaded] = useState({start: from, end: to});
  if (from < loaded.start || to > loaded.end) {
    // Going back reads everything anew, so it also takes in the next stretch of a pan.
    const ahead = Math.min(to - from, loaded.end - loaded.start);
    setLoaded({
      start:
        from < loaded.start
          ? Math.min(from, loaded.start - ahead)
          : loaded.start,
      end: Math.max(to, loaded.end),
    });
  }
  return loaded;
}
