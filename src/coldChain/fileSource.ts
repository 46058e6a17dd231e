/** A log in My Files is judged as a source of its own. */
import {periodOfLog} from 'analysis/coldChain';
import {files, type LocalFile} from 'files';
import {
  deleteSource,
  fileSourceId,
  listSources,
  openFileSource,
  readSeries,
  sharesFile,
} from 'history';
import {selectSeriesKey} from 'monitors';
import type {AppContext} from 'runtime/context';
import {type JobOptions, runInSlices} from 'tools/steps';
import {setProfile} from './actions';
import {selectJudged, selectProbes} from './selectors';
import {profiles, reviews} from './state';
import {ALL_TIME} from './useCase';

/** Gives the file's source. The first time, its columns take the profiles that its device's probes have. */
export async function openLogFile(
  app: AppContext,
  all: LocalFile[],
  job: JobOptions,
) {
  const [file] = all;
  const source = await openFileSource(app, all, job);
  const state = app.getState();
  if (!profiles.one(state, source)) {
    const ofDevice = selectProbes(state, file.deviceId);
    for (const {key} of selectProbes(state, source)) {
      const own = selectSeriesKey(state, file.deviceId, key);
      const profile = ofDevice.find(probe => probe.key === own)?.profile;
      if (profile !== undefined) {
        setProfile(app, source, key, profile);
      }
    }
  }
  await app.services.monitors.evaluate(source);
  return source;
}

/** The period that a file's judged columns cover, with the rows that they leave out. Undefined if none is judged. */
export async function readLogExtent(
  app: AppContext,
  source: string,
  {signal}: JobOptions,
) {
  const extents = [];
  for (const {key} of selectJudged(app.getState(), source)) {
    const read = await listSources(app, source, undefined, key);
    const rows = {
      first: Math.min(...read.map(one => one.rows.first)),
      last: Math.max(...read.map(one => one.rows.last)),
    };
    const skipped = read.reduce((sum, one) => sum + one.skipped, 0);
    const unreadable = read.reduce((sum, one) => sum + one.noReading, 0);
    const series = await readSeries(app, source, key, ALL_TIME, {signal});
    const period = await runInSlices(
      periodOfLog(series, {...rows, skipped, unreadable}),
      {signal},
    );
    extents.push({...period, skipped, unreadable});
  }
  return extents.length === 0
    ? undefined
    : {
        period: {
          start: Math.min(...extents.map(({start}) => start)),
          end: Math.max(...extents.map(({end}) => end)),
        },
        skipped: extents[0].skipped,
        unreadable: Math.max(...extents.map(({unreadable}) => unreadable)),
      };
}

/** A file's record, profiles and reviews go with it. */
export function forgetDeletedFiles(app: AppContext): void {
  app.listen({
    predicate: (action, state, before) =>
      !files.put.match(action) && files.all(state) !== files.all(before),
    async effect(_, {getOriginalState}) {
      const gone = Object.keys(files.all(getOriginalState())).filter(
        id => !files.one(app.getState(), id),
      );
      for (const source of gone.map(id => fileSourceId(id))) {
        for (const table of [profiles, reviews]) {
          Object.keys(table.all(app.getState()))
            .filter(other => sharesFile(other, source))
            .forEach(other => app.dispatch(table.drop(other)));
        }
        await deleteSource(app, source);
      }
    },
  });
}
