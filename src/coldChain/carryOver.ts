/** Keeps a unit's settings and signatures under the serial of its present logger. */
import {devices, removeDevice} from 'devices';
import {
  replacements,
  selectPlan,
  selectStints,
  seriesKeyIn,
  type Stint,
} from 'history';
import {alerts, limits} from 'monitors';
import type {AppContext, RootState} from 'runtime/context';
import {rowOf, type Table} from 'storage/table';
import {checks, type ProbeReview, profiles, reviews} from './state';

export type Setting = {from: number; reading: string};

export const timeOfReview = ({seen}: ProbeReview) => seen[0].at;

/** What belongs to the unit and not to its logger, with the time that each item is about. */
const CARRIED: [Table, (item: never) => number][] = [
  [replacements, ({madeAt}: {madeAt: number}) => madeAt],
  [profiles, ({from}: Setting) => from],
  [limits, ({from}: Setting) => from],
  [reviews, timeOfReview],
  [checks, ({at}: {at: number}) => at],
  // An alert about no reading, as of a low battery, is the logger's own.
  [
    alerts,
    ({start, reading}: {start: number; reading?: string}) =>
      reading === undefined ? Infinity : start,
  ],
];

let isMoving = false;

/** Makes changes that `followReplacements` must not see half done. */
export function inOneStep(change: () => void): void {
  if (!isMoving) {
    isMoving = true;
    try {
      change();
    } finally {
      isMoving = false;
    }
  }
}

/** Moves the items from before `upTo` that are stored under an earlier logger's serial. */
export function moveItems(
  app: AppContext,
  present: string,
  {serial, keyNow}: Pick<Stint, 'serial' | 'keyNow'>,
  upTo: number,
  isLazy: boolean,
) {
  const {columns} = selectPlan(app.getState(), serial);
  // A logger that serves another unit by now has alarms of its own, in its earlier readings too.
  const isReused =
    !!devices.one(app.getState(), serial) &&
    profiles.of(app.getState(), serial).some(({from}) => from >= upTo);
  const own: Table[] = isReused ? [reviews, alerts] : [];
  for (const [table, timeOf] of CARRIED.filter(([one]) => !own.includes(one))) {
    const itemsOf = (id: string) =>
      (rowOf(app.getState(), table, id) ?? []) as {reading?: string}[];
    const all = itemsOf(serial);
    const left = all.filter(item => timeOf(item as never) >= upTo);
    if (left.length < all.length && !!table.list?.lazy === isLazy) {
      const moved = all
        .filter(item => timeOf(item as never) < upTo)
        .map(item =>
          item.reading === undefined
            ? item
            : {...item, reading: keyNow(seriesKeyIn(columns, item.reading))},
        );
      // A person's own choice comes whole. What a restore brings changes no setting.
      const join = (upTo === Infinity && table.list?.union) || table.merge;
      app.dispatch(table.put(present, join?.(itemsOf(present), moved)));
      app.dispatch(left[0] ? table.put(serial, left) : table.drop(serial));
    }
  }
}

/** Storage can only remove the checks that it has read and noted. */
export async function loadChecks(app: AppContext, serial: string) {
  await app.services.storage.load(checks, serial);
  await app.services.storage.save();
}

/** Each record's earlier loggers, but not one that has since taken over another record. */
const selectReplaced = (state: RootState) =>
  Object.keys(replacements.all(state)).flatMap(present =>
    selectStints(state, present).flatMap(({replacement, ...stint}) =>
      replacement &&
      replacements
        .of(state, stint.serial)
        .every(({madeAt}) => madeAt <= replacement.madeAt) &&
      stint.serial !== present
        ? {present, stint, madeAt: replacement.madeAt}
        : [],
    ),
  );

/** A restore brings a replacement from another phone, or that phone's entries for a logger that this one has replaced. */
export function followReplacements(app: AppContext): void {
  const move = (isLazy: boolean) =>
    inOneStep(() => {
      for (const {present, stint, madeAt} of selectReplaced(app.getState())) {
        const device = devices.one(app.getState(), stint.serial);
        // One that was added again since is in use somewhere.
        if (device && device.addedAt <= madeAt) {
          removeDevice(app, stint.serial, {withRecords: false});
        }
        moveItems(app, present, stint, madeAt, isLazy);
      }
    });
  async function follow() {
    move(false);
    for (const {stint} of selectReplaced(app.getState())) {
      await loadChecks(app, stint.serial);
    }
    move(true);
  }
  const puts = new Set(
    [devices, ...CARRIED.map(([table]) => table)].map(
      ({name}) => `${name}/put`,
    ),
  );
  app.listen({
    predicate: (action, state) =>
      puts.has(action.type) &&
      !isMoving &&
      (replacements.put.match(action) ||
        selectReplaced(state).some(
          ({stint}) => stint.serial === (action.payload as {id: string}).id,
        )),
    effect: follow,
  });
  follow().catch(app.log.failure('Carrying records over'));
}
