/** The use case of alert limits: a low and a high one on any reading. */
import {
  beyond,
  type Evaluation,
  type Rule,
  SIDES,
  timelinesOf,
} from 'analysis/episodes';
import {displayOf} from 'analysis/display';
import {converter, withGallon} from 'analysis/units';
import {selectChoices, selectPlan, selectReadings, selectSeries} from 'history';
import type {AppContext, RootState} from 'runtime/context';
import {selectSettings} from 'storage/preferences';
import {strings} from 'strings';
import {MINUTE} from 'tools/time';
import type {FoundAlert} from '../alerts/alert';
import {describeAlert} from '../alerts/kinds';
import {askToNotify} from '../alerts/notify';
import {PLAIN_KINDS, selectOpenAlerts} from '../alerts/selectors';
import {alertSpells} from '../alerts/update';
import {saveSetting, selectSeriesKey, settingsByReading} from '../settings';
import {selectEvaluationState} from '../state';
import type {CopiedSetting, Monitor, UseCase} from '../useCase';
import {describeLimit} from './wording';
import {type Limit, limits} from './state';

const MARGINS = new Map([
  ['°C', 0.5],
  ['%RH', 2],
  ['%', 2],
]);
const MARGIN_SHARE = 0.02;
const ID = 'limit/';

const isSet = ({low, high}: Pick<Limit, 'low' | 'high'>) =>
  low !== null || high !== null;

export const rulesOf = (limit: Pick<Limit, 'low' | 'high' | 'delayMin'>) =>
  SIDES.flatMap(side =>
    limit[side] === null ? [] : beyond(side, limit[side], limit.delayMin),
  );

function marginOf({unit, low, high}: Limit, {limit}: Rule) {
  const isOnOff = unit === '' && limit >= 0 && limit <= 1;
  const usual = MARGINS.get(unit) ?? Math.abs(limit) * MARGIN_SHARE;
  return isOnOff
    ? 0
    : Math.min(usual, ((high ?? Infinity) - (low ?? -Infinity)) / 4);
}

/** Each reading's limits over time, in the unit that its series has now. Those in a unit of another kind set nothing. */
function selectLimits(state: RootState, serial: string) {
  const {columns} = selectPlan(state, serial);
  const {gallon} = selectChoices(state, serial);
  return [...settingsByReading(limits.of(state, serial), columns)].map(
    ([reading, entries]) => ({
      reading,
      entries: entries.map((entry): Limit => {
        const series = selectSeries(state, serial, reading);
        const unit = series ? (series.unit ?? '') : entry.unit;
        const convert = converter(withGallon(entry.unit, gallon), unit);
        const [low, high] = SIDES.map(side =>
          convert && entry[side] !== null ? convert(entry[side]) : null,
        );
        return {...entry, unit, low, high};
      }),
    }),
  );
}

/** The limits that a reading has now. */
export function selectLimit(state: RootState, serial: string, key: string) {
  const limit = selectLimits(state, serial)
    .find(({reading}) => reading === key)
    ?.entries.slice(-1)[0];
  return limit && isSet(limit) ? limit : undefined;
}

/** Sets a reading's limits from now on. With neither side it removes them. */
export function setLimit(
  app: AppContext,
  serial: string,
  limit: Omit<Limit, 'from'>,
): void {
  saveSetting(app, limits, serial, limit);
  if (isSet(limit)) {
    void askToNotify(app);
  }
}

const monitors = (state: RootState, serial: string): Monitor[] =>
  selectLimits(state, serial).map(({reading, entries}) => ({
    id: ID + reading,
    reading,
    polled:
      selectReadings(state, serial).find(({key}) => key === reading)?.value ??
      null,
    timelines: timelinesOf(
      entries.map(entry => ({
        start: entry.from,
        rules: rulesOf(entry),
        marginOf: rule => marginOf(entry, rule),
      })),
    ),
  }));

const selectPresent = (state: RootState, serial: string) =>
  selectLimits(state, serial).flatMap(({reading}) => {
    const limit = selectLimit(state, serial, reading);
    const label = selectSeries(state, serial, reading)?.label ?? reading;
    return limit ? {reading, label, limit} : [];
  });

const wordsOf = (state: RootState, limit: Limit) =>
  describeLimit(limit, displayOf(limit.unit, selectSettings(state)));

/** Limits go to the reading with the same key, if its unit is of the same kind. */
const settings: UseCase['settings'] = {
  describe: (state, serial) =>
    selectPresent(state, serial).map(({label, limit}) =>
      strings.sites.named(label, wordsOf(state, limit)),
    ),

  copy: (state, from, to) =>
    selectPresent(state, from).flatMap(
      ({reading, label, limit}): CopiedSetting[] => {
        const words = strings.sites.copy;
        const series = selectSeries(state, to, reading);
        const unit = series?.unit ?? '';
        const convert = series && converter(limit.unit, unit);
        if (!convert) {
          return [
            {
              text: words.skipped(
                label,
                series ? words.otherUnit : words.noReading,
              ),
            },
          ];
        }
        const [low, high] = SIDES.map(side =>
          limit[side] === null ? null : convert(limit[side]),
        );
        const {delayMin} = limit;
        const own = selectLimit(state, to, reading);
        return own?.low === low &&
          own.high === high &&
          own.delayMin === delayMin
          ? []
          : [
              {
                text: words.change(
                  strings.sites.named(label, wordsOf(state, limit)),
                  own && wordsOf(state, own),
                ),
                apply: app =>
                  setLimit(app, to, {reading, unit, low, high, delayMin}),
              },
            ];
      },
    ),
};

export const alertLimits: UseCase = {
  tables: [limits],
  everyMs: MINUTE,
  alertKinds: ['limit'],
  isOn: (state, serial) =>
    !!limits.one(state, serial) &&
    selectLimits(state, serial).some(({entries}) =>
      isSet(entries[entries.length - 1]),
    ),
  monitors,
  settings,

  async evaluate({app, serial, evaluate, isUnchanged}) {
    const evaluations = new Map<string, Evaluation>();
    for (const monitor of monitors(app.getState(), serial)) {
      evaluations.set(monitor.reading, await evaluate(monitor));
    }
    if (isUnchanged()) {
      return [];
    }
    const state = app.getState();
    const found: FoundAlert[] = [];
    // The first limit that a reading ever had, withdrawn or not.
    const since = new Map(
      [...limits.of(state, serial)]
        .reverse()
        .map(({reading, from}) => [
          selectSeriesKey(state, serial, reading),
          from,
        ]),
    );
    for (const [reading, evaluation] of evaluations) {
      const {label = reading, unit} =
        selectSeries(state, serial, reading) ?? {};
      since.set(
        reading,
        Math.max(
          since.get(reading) ?? Infinity,
          evaluation.evidence.span?.start ?? Infinity,
        ),
      );
      for (const {start, end, worst} of alertSpells(evaluation).flat()) {
        const {side, limit} = worst.rule;
        found.push({
          kind: 'limit',
          reading,
          start,
          end,
          figures: {
            side,
            limit,
            peak: worst.peak.value,
            label,
            unit: unit ?? '',
          },
        });
      }
    }
    return [{kind: 'limit', found, since}];
  },

  badges(state, serial) {
    const open = selectOpenAlerts(state, serial, PLAIN_KINDS).map(alert =>
      describeAlert(alert, selectSettings(state)),
    );
    const worst = open.find(({tone}) => tone === 'alarm') ?? open[0];
    const isNow =
      !!state.presence[serial] &&
      selectEvaluationState(state, serial).monitors.some(
        ({id, ongoing}) =>
          id.startsWith(ID) && ongoing.some(({alarmAt}) => alarmAt !== null),
      );
    return worst
      ? [
          {
            tone: worst.tone,
            text: strings.alerts.more(worst.title, open.length - 1),
            isNow,
          },
        ]
      : [];
  },
};
