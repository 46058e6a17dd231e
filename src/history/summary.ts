import type {AppContext} from 'runtime/context';
import {selectPlan, selectSummary} from './selectors';
import {historyChanged, historySummaries, type Summary} from './state';

/** Changes a device's summary. Where that moves a column to another series, all may differ. */
export function updateSummary(
  app: AppContext,
  serial: string,
  change: Partial<Summary>,
) {
  const before = selectPlan(app.getState(), serial);
  app.dispatch(
    historySummaries.put(serial, {
      ...selectSummary(app.getState(), serial),
      ...change,
    }),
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
