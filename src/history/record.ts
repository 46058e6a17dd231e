/** What other folders may ask of the record, beside reading it. */
import type {AppContext} from 'runtime/context';
import {currentCatalog} from './archive';
import {safeName} from './folders';
import {editsPath} from './liveFiles';
import {selectChoices, selectPlan} from './selectors';

export {flush as saveLivePoints} from './recorder';

/** Stays the same, across restarts too, while `readSeries` can only have gained live points at its end. */
export async function recordVersion(
  app: AppContext,
  source: string,
): Promise<string> {
  const {sources} = await currentCatalog(app, source);
  const edits = await app.platform.disk.size(editsPath(source));
  const {corrections, calibrations} = selectChoices(app.getState(), source);
  const {columns, channels, list} = selectPlan(app.getState(), source);
  return safeName(
    JSON.stringify([
      [...sources.values()]
        .map(one => `${one.sha256} ${one.modifiedAt} ${one.readWith}`)
        .sort(),
      corrections,
      calibrations,
      columns.map(({id, seriesKey}) => `${id} ${seriesKey}`).sort(),
      channels.map(one => `${one.seriesKey} ${one.span?.first}`).sort(),
      list.map(({key, unit}) => `${key} ${unit}`).sort(),
      edits,
    ]),
  );
}
