/** Cold chain: each probe's profile as a monitor, and what its episodes mean. */
import {weakMapMemoize} from '@reduxjs/toolkit';
import {
  acceptsStandstill,
  criteriaOf,
  type Evaluated,
  indexReviews,
  toExcursion,
} from 'analysis/coldChain';
import {stuckStretches} from 'analysis/episodes';
import deepEqual from 'fast-deep-equal';
import {isFileSource, readSeries, selectReadings} from 'history';
import {
  type AlertKind,
  alertSpells,
  type FoundAlert,
  type Monitor,
  type UseCase,
} from 'monitors';
import type {AppContext, RootState} from 'runtime/context';
import {selectSettings} from 'storage/preferences';
import {MINUTE} from 'tools/time';
import {certificateReminders} from './certificates';
import {profileSettings} from './copySettings';
import {selectBadges} from './headline';
import {checkReminders} from './reminders';
import {
  type Probe,
  selectJudged,
  selectProbeName,
  selectProbes,
  selectProbesInUse,
  selectReviews,
} from './selectors';
import {checks, profiles, reminders, reviews, summaries} from './state';
import {summarise} from './summary';
import {describeProfile, nameOfProfile} from './wording';

export const ALL_TIME = {start: -Infinity, end: Infinity};

const monitorId = (key: string) => `profile/${key}`;

const criteriaFor = weakMapMemoize(criteriaOf);

const monitorOf = (
  state: RootState,
  serial: string,
  {key, changes}: Probe,
): Monitor => ({
  id: monitorId(key),
  reading: key,
  timelines: criteriaFor(changes).timelines,
  polled:
    selectReadings(state, serial).find(reading => reading.key === key)?.value ??
    null,
});

/** A probe's latest evaluation, if there is one with its present profiles. */
export function evaluatedProbe(
  app: AppContext,
  serial: string,
  {key, changes}: Probe,
): Evaluated | undefined {
  const result = app.services.monitors.resultOf(serial, monitorId(key));
  const criteria =
    result && changes.length > 0 ? criteriaFor(changes) : undefined;
  return result &&
    criteria &&
    deepEqual(criteria.timelines, result.monitor.timelines)
    ? {...criteria, ...result.evaluation}
    : undefined;
}

function alertsOf(
  state: RootState,
  serial: string,
  reading: string,
  probe: Evaluated,
  kind: AlertKind,
): FoundAlert[] {
  const signed = selectReviews(state, serial, reading);
  const label = selectProbeName(state, serial, reading);
  const named = label === undefined ? {} : {label};
  if (kind === 'stuck') {
    return stuckStretches(probe.evidence).map((stretch): FoundAlert => ({
      kind: 'stuck',
      reading,
      start: stretch.start,
      end: stretch === probe.evidence.current ? null : stretch.end,
      figures: {value: stretch.value, ...named},
      reviewed: acceptsStandstill(signed, stretch),
    }));
  }
  const index = indexReviews(signed);
  return alertSpells(probe, probe.alarmRules).flatMap((spells, ruleIndex) =>
    spells.map(({alarms, start, end, worst: {rule, peak}}): FoundAlert => ({
      kind: 'excursion',
      reading,
      start,
      end,
      figures: {
        side: rule.side,
        limit: rule.limit,
        peak: peak.value,
        ...named,
      },
      reviewed: alarms.every(
        alarm =>
          index.stateOf(toExcursion(probe, alarm, ruleIndex)) === 'reviewed',
      ),
    })),
  );
}

export const coldChain: UseCase = {
  tables: [profiles, reviews, checks, reminders],
  everyMs: MINUTE,
  alertKinds: ['excursion', 'stuck'],
  isOn: (state, serial) => selectProbesInUse(state, serial).length > 0,
  monitors: (state, serial) =>
    selectJudged(state, serial).map(probe => monitorOf(state, serial, probe)),
  limitsOn(state, serial, reading) {
    const {profile} =
      selectProbesInUse(state, serial).find(({key}) => key === reading) ?? {};
    return profile
      ? {
          icon: 'snowflake',
          title: nameOfProfile(profile),
          detail: describeProfile(
            profile,
            selectSettings(state).temperatureUnit,
          ),
          screen: 'ColdChain',
        }
      : undefined;
  },

  async evaluate({app, serial, now, evaluate, isUnchanged}) {
    const isFile = isFileSource(serial);
    await app.services.storage.load(checks, serial);
    const evaluated: [Probe, Evaluated][] = [];
    for (const probe of selectJudged(app.getState(), serial)) {
      const evaluation = await evaluate(
        monitorOf(app.getState(), serial, probe),
        // A file never grows, so a checkpoint would save nothing.
        isFile
          ? await readSeries(app, serial, probe.key, ALL_TIME, app)
          : undefined,
      );
      evaluated.push([probe, {...criteriaFor(probe.changes), ...evaluation}]);
    }

    const state = app.getState();
    if (profiles.one(state, serial) && !isFile) {
      const [lastCheck] = checks
        .of(state, serial)
        // One signed while the phone's clock was ahead must not pass for today's.
        .filter(({at}) => at <= Date.now())
        .slice(-1)
        .map(({at, initials}) => ({at, initials}));
      const probes = evaluated.map(([probe, result]) =>
        summarise(state, serial, probe, result, now),
      );
      app.dispatch(
        summaries.put(serial, {
          evaluatedAt: now,
          probes,
          lastCheck: lastCheck ?? null,
        }),
      );
    }
    // A probe that has no profile left has had it withdrawn, and its alarms with it.
    const since = new Map(
      [
        ...evaluated.map(([probe]) => probe),
        ...selectProbes(state, serial).filter(
          ({changes}) => changes.length === 0,
        ),
      ].map(({key}) => [key, -Infinity]),
    );
    const kinds: AlertKind[] = isUnchanged() ? ['stuck'] : coldChain.alertKinds;
    return kinds.map(kind => ({
      kind,
      since,
      found: evaluated.flatMap(([{key}, result]) =>
        alertsOf(state, serial, key, result, kind),
      ),
    }));
  },

  badges: selectBadges,
  settings: profileSettings,
  reminders: (state, now) => [
    ...checkReminders(state, now),
    ...certificateReminders(state),
  ],
};
