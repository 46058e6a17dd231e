import {mergePieces} from 'analysis/history/merge';
import {
  analyseTank,
  fullAmountOf,
  timeDownTo,
  type TankReport,
} from 'analysis/tanks';
import {perApp, type AppContext} from 'runtime/context';
import {ok} from 'tools/result';
import {pause, runInSlices} from 'tools/steps';
import {DAY} from 'tools/time';
import {readSeries} from 'history/read';
import {selectDeviceZone} from 'history/selectors';
import {amountAtLevel} from './levels';
import {recentPolls, seriesOfPolls} from './polls';
import {keepFigures} from './reminders';
import {
  selectIsTank,
  selectLevelReading,
  selectTankSettings,
} from './selectors';
import {tankFigures, type TankSettings} from './state';
import {judgeTank} from './tankAlerts';

/** As far back as any current figure looks. */
const LOOKS_BACK = 22 * DAY;

function lowAtOf(report: TankReport, {setup, levels}: TankSettings) {
  const low = amountAtLevel(levels, 'low', fullAmountOf(setup, report.unit));
  const {contents} = report;
  return low !== null && contents.ok && contents.value.amount > low
    ? timeDownTo(report, low)
    : null;
}

async function review(app: AppContext, serial: string): Promise<void> {
  const state = app.getState();
  const reading = selectLevelReading(state, serial);
  if (!reading || !selectIsTank(state, serial)) {
    return;
  }
  const settings = selectTankSettings(state, serial);
  const job = {signal: app.signal};
  const now = Date.now();
  const period = {start: now - LOOKS_BACK, end: now + 1};
  const history = await readSeries(app, serial, reading.key, period, job);
  // History takes one poll a minute, and none while a logged reading holds.
  const latest = seriesOfPolls(recentPolls(app, serial));
  const report = await runInSlices(
    analyseTank(await runInSlices(mergePieces([latest, history]), job), {
      setup: settings.setup,
      unit: reading.unit,
      zone: selectDeviceZone(state, serial),
      now,
    }),
    job,
  );

  const after = app.getState();
  if (
    !selectIsTank(after, serial) ||
    selectTankSettings(after, serial) !== settings
  ) {
    return;
  }
  const {asOf, contents, use, daysLeft, unsteady} = report;
  const isTooOld = !contents.ok && contents.failure === 'tooOld';
  const kept = tankFigures.one(after, serial);
  const watchedSince = kept?.watchedSince ?? now;
  keepFigures(app, serial, {
    watchedSince,
    asOf,
    contents,
    perDay: use.ok ? ok(use.value.perDay) : use,
    daysLeft,
    unsteady,
    // Away from the tank, the last estimate is the only warning there is.
    lowAt:
      isTooOld || report.unconfirmed
        ? (kept?.lowAt ?? null)
        : lowAtOf(report, settings),
  });
  judgeTank(app, serial, report, watchedSince);
}

export const reviews = perApp(() => ({
  waiting: new Set<string>(),
  running: undefined as Promise<void> | undefined,
}));

/**
 * Analyses a tank's last weeks, keeps its figures and judges its alerts. Tanks
 * take turns, and the promise resolves when none is left waiting.
 */
export function reviewTank(app: AppContext, serial: string): Promise<void> {
  const queue = reviews(app);
  queue.waiting.add(serial);
  return (queue.running ??= (async () => {
    for (const next of queue.waiting) {
      // Lets a burst of changes ask only once.
      await pause(0);
      queue.waiting.delete(next);
      // A failed read leaves the last figures, which show their age.
      await review(app, next).catch(() => {});
    }
    queue.running = undefined;
  })());
}
