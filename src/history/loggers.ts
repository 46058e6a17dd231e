/** A record whose logger was replaced: which logger's readings count when. Each keeps its own files, clock and offsets. */
import {weakMapMemoize} from '@reduxjs/toolkit';
import type {RootState} from 'runtime/context';
import type {Period} from 'types';
import {logKey, type planSeries} from './plan';
import {replacements, type Replacement} from './replacements';

/** One logger's part of a record. */
export interface Stint extends Period {
  serial: string;
  /** Absent for the present logger. */
  replacement?: Replacement;
  /** The key that one of its series has on the present logger. */
  keyNow(key: string): string;
}

const stintsOf = weakMapMemoize((all: Replacement[], serial: string): Stint[] =>
  [...all, undefined].map((replacement, index) => ({
    serial: replacement?.serial ?? serial,
    replacement,
    start: all[index - 1]?.from ?? -Infinity,
    end: replacement?.until ?? Infinity,
    keyNow: first =>
      all
        .slice(index)
        .reduce(
          (key, {keys}) => keys.find(([old]) => old === key)?.[1] ?? key,
          first,
        ),
  })),
);

/** Oldest first. The last is the source's own. */
export const selectStints = (state: RootState, source: string) =>
  stintsOf(replacements.of(state, source), source);

/** The serials of a record's loggers, each once. */
export const selectLoggers = (state: RootState, source: string) => [
  ...new Set(selectStints(state, source).map(({serial}) => serial)),
];

/** The other records that hold readings of this logger. */
export const selectSuccessors = (state: RootState, serial: string) =>
  Object.keys(replacements.all(state)).filter(
    other => other !== serial && selectLoggers(state, other).includes(serial),
  );

type Plan = ReturnType<typeof planSeries>;

/** A log's column keeps being the same reading when it joins a live one. */
export const seriesKeyIn = (columns: Plan['columns'], reading: string) =>
  columns.find(({id}) => logKey(id) === reading)?.seriesKey ?? reading;

/** A logger's series that goes on as `key` of the present logger's plan. */
export const seriesOfStint = (
  {keyNow}: Stint,
  own: Plan,
  present: Plan,
  key: string,
) =>
  own.list.find(({key: ownKey}) =>
    // The pairs may be from before a column joined a live reading.
    [
      ownKey,
      ...own.columns.flatMap(({id, seriesKey}) =>
        seriesKey === ownKey ? logKey(id) : [],
      ),
    ].some(one => seriesKeyIn(present.columns, keyNow(one)) === key),
  );

/** The present logger's plan, whose list reaches over every stint. `plans` has one for each. */
export const joinPlans = weakMapMemoize(
  (stints: Stint[], ...plans: Plan[]): Plan => {
    const present = plans[plans.length - 1];
    const series = new Map(present.list.map(info => [info.key, info]));
    for (let index = stints.length - 1; index >= 0; index--) {
      const stint = stints[index];
      for (const info of plans[index].list) {
        const key =
          [...series.keys()].find(
            one => seriesOfStint(stint, plans[index], present, one) === info,
          ) ?? stint.keyNow(info.key);
        const later = series.get(key);
        const first = Math.max(info.first, stint.start);
        const last = Math.min(info.last, stint.end);
        series.set(
          key,
          later && stint.replacement
            ? {...later, first: Math.min(first, later.first)}
            : {...info, key, first, last: Math.max(first, last)},
        );
      }
    }
    return {...present, list: [...series.values()]};
  },
);
