import type {LivePoint} from 'analysis/history/livePoints';
import deepEqual from 'fast-deep-equal';
import type {AppContext} from 'runtime/context';
import {selectPlan, selectSummary} from './selectors';
import {
  channelId,
  historyChanged,
  historySummaries,
  type Channel,
  type Summary,
} from './state';

/** Changes a source's summary. Where that moves a column to another series, all may differ. */
export function updateSummary(
  app: AppContext,
  serial: string,
  change: Partial<Summary>,
) {
  const summary = selectSummary(app.getState(), serial);
  const changed = Object.entries(change).filter(
    ([name, value]) => !deepEqual(value, summary[name as keyof Summary]),
  );
  if (changed.length === 0) {
    return;
  }
  const before = selectPlan(app.getState(), serial);
  app.dispatch(
    historySummaries.put(serial, {...summary, ...Object.fromEntries(changed)}),
  );
  const after = selectPlan(app.getState(), serial);
  const keys = new Map(after.columns.map(one => [one.id, one.seriesKey]));
  if (
    before.columns.some(({id, seriesKey}) => keys.get(id) !== seriesKey) ||
    before.readings.some(
      (one, index) => after.readings[index]?.unit !== one.unit,
    )
  ) {
    app.dispatch(historyChanged({serial, cause: 'rebuilt', from: -Infinity}));
  }
}

/** Notes in the summary that channels exist, and have these points. */
export function noteChannels(
  app: AppContext,
  source: string,
  noted: {channel: Channel; points: LivePoint[]}[],
) {
  const {channels: known} = selectSummary(app.getState(), source);
  const channels = new Map(known.map(one => [channelId(one), one]));
  for (const {channel, points} of noted) {
    const {key, label, unit} = channel;
    let {
      span = null,
      cadence = 0,
      value = null,
    } = channels.get(channelId(channel)) ?? {};
    for (const point of points) {
      const {first, last} = span ?? {first: point.time, last: point.time};
      const isLatest =
        point.time > last || (point.time === last && value === null);
      if (isLatest) {
        ({value, cadence} = point);
      }
      span = {
        first: Math.min(first, point.time),
        last: Math.max(last, point.time),
      };
    }
    channels.set(channelId(channel), {key, label, unit, span, cadence, value});
  }
  updateSummary(app, source, {channels: [...channels.values()]});
}
