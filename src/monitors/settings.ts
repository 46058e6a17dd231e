/** Settings that count from a date: each is an entry in a list, and none is ever overwritten. */
import {initialsSchema, noteSchema} from 'analysis/coldChain';
import deepEqual from 'fast-deep-equal';
import {
  type PlannedColumn,
  selectDeviceTime,
  selectPlan,
  seriesKeyIn,
} from 'history';
import type {AppContext, RootState} from 'runtime/context';
import {z} from 'zod';

export const settingSchema = z.object({
  /** The key that the series had when this was saved. */
  reading: z.string(),
  /** On the device's clock. */
  from: z.number(),
  initials: initialsSchema.optional(),
  /** On a second copy of a setting that was saved by mistake. The past is judged without it, and reports list it. */
  withdrawn: z
    .object({at: z.number(), initials: initialsSchema, reason: noteSchema})
    .optional(),
});

export type Setting = z.infer<typeof settingSchema>;

export const selectSeriesKey = (
  state: RootState,
  serial: string,
  reading: string,
) => seriesKeyIn(selectPlan(state, serial).columns, reading);

/** A restore adds the settings of a reading only where this phone has none for it. */
export function mergeSettings<Entry extends Setting>(
  mine: Entry[],
  theirs: Entry[],
) {
  return [
    ...mine,
    ...theirs.filter(({reading}) => !mine.some(own => own.reading === reading)),
  ].sort((a, b) => a.from - b.from);
}

export const withdrawalOf = (all: Setting[], entry: Setting) =>
  all.find(
    ({withdrawn, reading, from}) =>
      withdrawn && reading === entry.reading && from === entry.from,
  )?.withdrawn;

const latestOf = <Entry extends Setting>(all: Entry[]) =>
  new Map(
    all
      .filter(entry => !withdrawalOf(all, entry))
      .map(entry => [entry.reading, entry]),
  );

/** Without when it was made and by whom. */
const contentOf = (entry?: Setting) => ({...entry, from: 0, initials: ''});

/**
 * A backup's settings count from when the person takes them, and keep their initials.
 * The past is judged as before, unless the backup has withdrawn one of this phone's.
 */
export function takeSettings<Entry extends Setting>(
  mine: Entry[],
  theirs: Entry[],
  now: number,
): Entry[] {
  const withdrawals = mine.flatMap(entry => {
    const withdrawn = !withdrawalOf(mine, entry) && withdrawalOf(theirs, entry);
    return withdrawn ? {...entry, withdrawn} : [];
  });
  const kept = [...mine, ...withdrawals].sort((a, b) => a.from - b.from);
  const own = latestOf(kept);
  const from = Math.max(now, ...mine.map(entry => entry.from + 1));
  return [
    ...kept,
    ...[...latestOf(theirs).values()]
      .filter(
        entry =>
          !deepEqual(contentOf(entry), contentOf(own.get(entry.reading))),
      )
      .map(entry => ({...entry, from})),
  ];
}

export interface SettingsTable<Entry> {
  of(state: RootState, serial: string): Entry[];
  add(
    state: RootState,
    serial: string,
    entry: Entry,
  ): Parameters<AppContext['dispatch']>[0];
}

/** The settings that have not been withdrawn, oldest first, by the present key of their series. */
export function settingsByReading<Entry extends Setting>(
  all: Entry[],
  columns: PlannedColumn[],
) {
  const byReading = new Map<string, Entry[]>();
  for (const entry of all) {
    if (!withdrawalOf(all, entry)) {
      const key = seriesKeyIn(columns, entry.reading);
      byReading.set(key, [...(byReading.get(key) ?? []), entry]);
    }
  }
  return byReading;
}

/** It counts from now, and after every earlier one, so that a clock set back cannot backdate it. */
export function saveSetting<Entry extends Setting>(
  app: AppContext,
  table: SettingsTable<Entry>,
  serial: string,
  entry: Omit<Entry, 'from'>,
): void {
  const state = app.getState();
  const earlier = table
    .of(state, serial)
    .filter(({reading}) => reading === entry.reading);
  const from = Math.max(
    selectDeviceTime(state, serial, Date.now()),
    ...earlier.map(one => one.from + 1),
  );
  app.dispatch(table.add(state, serial, {...entry, from} as Entry));
}

export function withdrawSetting<Entry extends Setting>(
  app: AppContext,
  table: SettingsTable<Entry>,
  serial: string,
  entry: Entry,
  signed: {initials: string; reason: string},
): void {
  app.dispatch(
    table.add(app.getState(), serial, {
      ...entry,
      withdrawn: {at: Date.now(), ...signed},
    }),
  );
}
