/** Tanks: the low and high levels as rules on the cleaned level, and the detectors of leaks and fast falls. */
import {
  analyseTank,
  contentsOf,
  fullAmountOf,
  type TankReport,
  timeDownTo,
} from 'analysis/tanks';
import {devices} from 'devices/state';
import {readSeries} from 'history/read';
import {selectDeviceZone} from 'history/selectors';
import type {FoundAlert} from 'monitors/alerts/alert';
import {alertSpells, type AlertUpdate} from 'monitors/alerts/update';
import type {EvaluationJob, Monitor, UseCase} from 'monitors/useCase';
import type {RootState} from 'runtime/context';
import {ok} from 'tools/result';
import {runInSlices} from 'tools/steps';
import {DAY, HOUR, MINUTE} from 'tools/time';
import {selectBadges} from './badges';
import {amountAtLevel, levelTimelines} from './levels';
import {lowSoonReminders} from './reminders';
import {
  selectIsTank,
  selectLevelReading,
  selectTankSettings,
  TANK_ALERTS,
} from './selectors';
import {tankFigures, type TankSettings, tankSettings} from './state';

/** As far back as any current figure looks. */
const LOOKS_BACK = 22 * DAY;
/** A shorter spell that is already over may have been a run of false echoes. */
const LEAST_SPELL = HOUR;
/** No series of the record has this key: the amounts are worked out from the level. */
const AMOUNTS = 'tank:amount';

function monitors(state: RootState, serial: string): Monitor[] {
  const {setup, levels} = selectTankSettings(state, serial);
  const reading = selectLevelReading(state, serial);
  if (!reading) {
    return [];
  }
  const polled = contentsOf(setup, {
    value: reading.value ?? NaN,
    unit: reading.unit,
  });
  const unit =
    reading.unit === '%' && fullAmountOf(setup, 'L') === null ? '%' : 'L';
  const timelines = levelTimelines(levels, fullAmountOf(setup, unit));
  return [
    {
      id: AMOUNTS,
      reading: AMOUNTS,
      timelines,
      polled: polled.ok ? polled.value.amount : null,
    },
  ];
}

function lowAtOf(report: TankReport, {setup, levels}: TankSettings) {
  const low = amountAtLevel(levels, 'low', fullAmountOf(setup, report.unit));
  const {contents} = report;
  return low !== null && contents.ok && contents.value.amount > low
    ? timeDownTo(report, low)
    : null;
}

async function levelAlerts(
  {app, serial, evaluate}: EvaluationJob,
  {amounts, unit, unsteadyPeriods}: TankReport,
): Promise<AlertUpdate> {
  const state = app.getState();
  const {levels, savedAt = 0} = selectTankSettings(state, serial);
  const watchedSince = Math.max(
    savedAt,
    devices.one(state, serial)?.addedAt ?? 0,
  );
  const [monitor] = monitors(state, serial);
  const found = alertSpells(await evaluate(monitor, amounts))
    .flat()
    .filter(
      ({start, end}) =>
        end === null ||
        (end > watchedSince &&
          end - start >= LEAST_SPELL &&
          !unsteadyPeriods.some(
            period => period.start < end && period.end > start,
          )),
    )
    .map(({start, end, worst: {rule, peak}}): FoundAlert => ({
      kind: 'tankLevel',
      start,
      end,
      figures: {
        side: rule.side,
        peak: Math.round(peak.value),
        unit,
        limit: levels[rule.side] ?? 0,
        limitUnit: levels.unit,
      },
    }));
  return {kind: 'tankLevel', found};
}

const rounded = (amount: number) =>
  Number(amount.toPrecision(amount < 100 ? 2 : 3));

function flowAlerts({fastFalls, leak, unit}: TankReport): AlertUpdate[] {
  const falls = fastFalls
    .filter(({undone}) => !undone)
    .map(({start, end, amount, ongoing}): FoundAlert => ({
      kind: 'fastFall',
      start,
      end: ongoing ? null : end,
      figures: {amount: rounded(amount), unit, durationMs: end - start},
    }));
  const leaks = (
    leak.ok && leak.value.possible ? [leak.value.possible] : []
  ).map(({since, perHour}): FoundAlert => ({
    kind: 'leak',
    start: since,
    end: null,
    figures: {amount: rounded(perHour), unit},
  }));
  return [
    {kind: 'fastFall', found: falls},
    ...(leak.ok ? [{kind: 'leak' as const, found: leaks}] : []),
  ];
}

export const tanks: UseCase = {
  tables: [tankSettings],
  everyMs: 5 * MINUTE,
  alertKinds: TANK_ALERTS,
  isOn: selectIsTank,
  monitors,

  async evaluate(job) {
    const {app, serial, now} = job;
    const state = app.getState();
    const reading = selectLevelReading(state, serial);
    if (!reading) {
      return [];
    }
    const settings = selectTankSettings(state, serial);
    const series = await readSeries(
      app,
      serial,
      reading.key,
      {start: now - LOOKS_BACK, end: Infinity},
      app,
    );
    const options = {
      setup: settings.setup,
      unit: reading.unit,
      zone: selectDeviceZone(state, serial),
      now,
    };
    const report = await runInSlices(analyseTank(series, options), app);
    if (!selectIsTank(app.getState(), serial)) {
      return [];
    }

    const {asOf, contents, use, daysLeft, unsteady, unconfirmed} = report;
    const isTooOld = !contents.ok && contents.failure === 'tooOld';
    // Away from the tank, the last estimate is the only warning there is.
    const lowAt =
      isTooOld || unconfirmed
        ? (tankFigures.one(state, serial)?.lowAt ?? null)
        : lowAtOf(report, settings);
    const perDay = use.ok ? ok(use.value.perDay) : use;
    app.dispatch(
      tankFigures.put(serial, {
        asOf,
        contents,
        perDay,
        daysLeft,
        unsteady,
        lowAt,
      }),
    );

    // What the report cannot tell stays as it was.
    return unconfirmed
      ? []
      : [
          ...(contents.ok && !unsteady ? [await levelAlerts(job, report)] : []),
          ...flowAlerts(report),
        ];
  },

  badges: selectBadges,
  reminders: lowSoonReminders,
};
