import {reaching} from 'analysis/history/overlay';
import {concat} from 'analysis/history/pieces';
import {within, type Series} from 'analysis/series';
import {useApp, type Job} from 'hooks';
import {startTransition, useCallback, useEffect, useState} from 'react';
import type {AppContext} from 'runtime/context';
import {runInSlices} from 'tools/steps';
import type {Period} from 'types';
import {readSeries} from './read';
import {historyChanged} from './state';

interface Held {
  serial: string;
  key: string;
  period: Period;
  series: Series;
}

/** Reads what is not in `held`, or has changed since `from`, and keeps the rest. */
async function refresh(
  app: AppContext,
  {serial, key, period}: Omit<Held, 'series'>,
  held: Held | undefined,
  from: number,
  signal: AbortSignal,
): Promise<Series> {
  const start = Math.min(from, held?.period.end ?? -Infinity, period.end);
  if (
    held?.serial !== serial ||
    held.key !== key ||
    held.period.start > period.start ||
    start <= period.start
  ) {
    return readSeries(app, serial, key, period, {signal});
  }
  const tail = await readSeries(
    app,
    serial,
    key,
    {start, end: period.end},
    {signal},
  );
  const head = within(held.series, {
    start: -Infinity,
    end: Math.min(tail.times[0] ?? start, start),
  });
  return reaching(await runInSlices(concat([head, tail]), {signal}), period);
}

/**
 * `readSeries`, kept up to date. A change, or a period that moves on with the
 * clock, reads only the new end. `period` need not keep its identity. The value
 * stays while another period loads, but never stands for another series.
 */
export function useSeries(
  serial: string,
  key: string | undefined,
  {start, end}: Period,
): Omit<Job<Series>, 'progress'> {
  const app = useApp();
  const [memory] = useState<{held?: Held; staleFrom: number}>({
    staleFrom: Infinity,
  });
  const [shown, setShown] = useState<{held?: Held; failed?: true}>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (key === undefined) {
      memory.held = undefined;
      return undefined;
    }
    const wanted = {serial, key, period: {start, end}};
    const controller = new AbortController();
    const {signal} = controller;
    let readingFrom: number | undefined;

    async function update() {
      const from = (readingFrom = memory.staleFrom);
      memory.staleFrom = Infinity;
      const series = await refresh(
        app,
        wanted,
        memory.held,
        from,
        signal,
      ).catch(app.log.failure('Reading history', serial));
      if (signal.aborted) {
        return;
      }
      readingFrom = undefined;
      memory.held = series && {...wanted, series};
      const {held} = memory;
      startTransition(() => setShown(held ? {held} : {failed: true}));
      if (memory.staleFrom < end) {
        void update();
      }
    }

    function noteChange(change: {serial: string; from: number}) {
      if (change.serial === serial) {
        memory.staleFrom = Math.min(memory.staleFrom, change.from);
        if (change.from < end && readingFrom === undefined) {
          void update();
        }
      }
    }

    void update();
    const stops = [
      app.services.history.onLivePoint(noteChange),
      app.listen({
        actionCreator: historyChanged,
        effect: ({payload}) => noteChange(payload),
      }),
    ];
    return () => {
      stops.forEach(stop => stop());
      controller.abort();
      memory.staleFrom = Math.min(memory.staleFrom, readingFrom ?? Infinity);
    };
  }, [app, memory, serial, key, start, end, attempt]);

  const {held, failed = false} = shown;
  const isThisSeries = held?.serial === serial && held.key === key;
  const isThisPeriod = held?.period.start === start && held.period.end === end;
  return {
    value: isThisSeries ? held.series : undefined,
    running: key !== undefined && !failed && !(isThisSeries && isThisPeriod),
    failed,
    rerun: useCallback(() => {
      setShown(before => ({held: before.held}));
      setAttempt(count => count + 1);
    }, []),
  };
}
