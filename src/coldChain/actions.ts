/** What the person can do. Evaluation follows by itself. */
import {
  checkFigures,
  type Excursion,
  type Profile,
  type ProbeRecord,
  type Review,
  type Signature,
  subjectOfStandstill,
  subjectsOf,
} from 'analysis/coldChain';
import type {Standstill} from 'analysis/episodes';
import deepEqual from 'fast-deep-equal';
import {
  isFileSource,
  readSeries,
  selectDeviceTime,
  selectRecordDoubts,
  syncNow,
} from 'history';
import {askToNotify, saveSetting} from 'monitors';
import type {AppContext} from 'runtime/context';
import {type JobOptions, runInSlices} from 'tools/steps';
import {DAY} from 'tools/time';
import type {Period} from 'types';
import {
  type Probe,
  selectCircumstances,
  selectProbes,
  selectJudged,
  selectSince,
} from './selectors';
import {checks, type ProbeCheck, profiles, reviews, summaries} from './state';
import {evaluatedProbe} from './useCase';

const MEDIAN_OF = 2000;

/** A probe's first profile covers the past too, and a later one counts from now. Null marks it as not in use. */
export function setProfile(
  app: AppContext,
  serial: string,
  reading: string,
  profile: Profile | null,
  initials?: string,
): void {
  const current = selectProbes(app.getState(), serial).find(
    ({key}) => key === reading,
  )?.profile;
  if (!deepEqual(current, profile)) {
    saveSetting(app, profiles, serial, {
      reading,
      profile,
      ...(initials && {initials}),
    });
  }
  if (profile && !isFileSource(serial)) {
    void askToNotify(app);
  }
}

/** By key, the median of each probe's last week, which a door or a power cut hardly moves. */
export async function readUsualTemperatures(
  app: AppContext,
  source: string,
  {signal}: JobOptions,
) {
  const usual = new Map<string, number>();
  for (const {key, series} of selectProbes(app.getState(), source)) {
    if (series?.unit === '°C') {
      const week = {start: series.last - 7 * DAY, end: Infinity};
      const {values} = await readSeries(app, source, key, week, {signal});
      const step = Math.ceil(values.length / MEDIAN_OF);
      const sample = values.filter((_, index) => index % step === 0).sort();
      if (sample.length > 0) {
        usual.set(key, sample[sample.length >> 1]);
      }
    }
  }
  return usual;
}

/** A gap from while the app was closed is likely in the device's log, so that is fetched at once. */
export function fillGaps(app: AppContext, serial: string): void {
  const state = app.getState();
  if (
    state.presence[serial] &&
    summaries
      .one(state, serial)
      ?.probes.some(({doubts}) => doubts.includes('gap'))
  ) {
    void syncNow(app, serial);
  }
}

async function sign(
  app: AppContext,
  serial: string,
  reading: string,
  subjects: Pick<Review, 'about' | 'seen'>[],
  signature: Signature,
) {
  const signed = subjects.map(subject => ({
    ...subject,
    ...signature,
    reading,
    at: Date.now(),
  }));
  app.dispatch(reviews.add(app.getState(), serial, ...signed));
  await app.services.monitors.evaluate(serial);
  return app.services.storage.save();
}

/** One note on these excursions, as they were shown, and no others. Resolves with whether it reached storage. */
export const saveReview = (
  app: AppContext,
  serial: string,
  reading: string,
  excursions: Excursion[],
  signature: Signature,
) => sign(app, serial, reading, subjectsOf(excursions), signature);

/** Says that the temperature really stood still. */
export const acceptStandstill = (
  app: AppContext,
  serial: string,
  reading: string,
  stretch: Standstill,
  signature: Signature,
) => sign(app, serial, reading, [subjectOfStandstill(stretch)], signature);

/** A probe's evaluation with the readings of a period; undefined if it has none. */
export async function readProbe(
  app: AppContext,
  serial: string,
  probe: Probe,
  period: Period,
  job: JobOptions = {},
): Promise<ProbeRecord | undefined> {
  const evaluated = evaluatedProbe(app, serial, probe);
  return (
    evaluated && {
      ...evaluated,
      series: await readSeries(app, serial, probe.key, period, job),
    }
  );
}

export type CheckDraft = Omit<ProbeCheck, 'at' | 'initials'>;

/**
 * What a check made now would record for each probe that is judged; undefined
 * if there is none, or one cannot be read. `synced` is whether a sync has just run to its end.
 */
export async function draftCheck(
  app: AppContext,
  serial: string,
  synced: boolean,
): Promise<CheckDraft[] | undefined> {
  await app.services.monitors.evaluate(serial);
  const state = app.getState();
  const now = selectDeviceTime(state, serial, Date.now());
  const facts = {
    synced: synced && selectRecordDoubts(state, serial).length === 0,
    online: !!state.presence[serial],
  };
  const drafts: CheckDraft[] = [];
  for (const probe of selectJudged(state, serial)) {
    const since = selectSince(state, serial, probe, now);
    const record = await readProbe(app, serial, probe, {
      start: since,
      end: Infinity,
    });
    if (!record) {
      return undefined;
    }
    const circumstances = selectCircumstances(state, serial, probe.key, now);
    drafts.push({
      ...(await runInSlices(
        checkFigures(record, since, {...circumstances, ...facts}),
      )),
      reading: probe.key,
    });
  }
  return drafts.length > 0 ? drafts : undefined;
}

export async function saveCheck(
  app: AppContext,
  serial: string,
  drafts: CheckDraft[],
  initials: string,
) {
  const at = Date.now();
  app.dispatch(
    checks.add(
      app.getState(),
      serial,
      ...drafts.map(draft => ({...draft, at, initials})),
    ),
  );
  await app.services.monitors.evaluate(serial);
  return app.services.storage.save();
}

/** Records the figures of this moment. Resolves with whether they reached storage. */
export async function signCheck(
  app: AppContext,
  serial: string,
  {initials, synced}: {initials: string; synced: boolean},
): Promise<boolean> {
  const drafts = await draftCheck(app, serial, synced);
  return !!drafts && saveCheck(app, serial, drafts, initials);
}
