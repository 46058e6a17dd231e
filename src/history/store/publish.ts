/** Tells the rest of the app what a catalog now holds. */
import {borrowIntervals} from 'analysis/history/shortFiles';
import {HOLD_INTERVALS} from 'analysis/series';
import {selectChoices} from '../selectors';
import {columnId, historyChanged, type Column} from '../state';
import {updateSummary} from '../summary';
import {
  columnsOf,
  filesInOrder,
  saveCatalog,
  waitsForDateOrder,
  type Catalog,
  type LogFile,
} from './catalog';

const MOST_UNREAD = 5;

export const borrowerId = ({sha256}: LogFile, column: Column) =>
  `${sha256} ${columnId(column)}`;

/** The files that keep the record from being whole. One that the device no longer lists, or has since replaced, does not. */
function unreadOf({app, source, fetched}: Catalog, inOrder: LogFile[]) {
  const {ignored} = selectChoices(app.getState(), source);
  const latest = new Map(inOrder.map(file => [file.name, file]));
  const isUnread = (file: LogFile) =>
    fetched.size > 0
      ? fetched.get(file.name)?.outcome === 'unread'
      : latest.get(file.name) === file;
  const problems = inOrder.flatMap(file =>
    file.problem &&
    (waitsForDateOrder(file) ||
      (isUnread(file) && !ignored.includes(file.name)))
      ? [[file.name, {...file.problem, name: file.name}] as const]
      : [],
  );
  const unread = [...new Map(problems).values()].reverse();
  const asked = unread.filter(({reason}) => reason === 'dateOrderUnknown');
  return [
    ...asked.slice(0, 1),
    ...unread.filter(one => !asked.includes(one)).slice(0, MOST_UNREAD),
  ];
}

/** Brings the summary up to date, and announces what changed. */
export function publish(catalog: Catalog, isFirst = false) {
  const {app, source} = catalog;
  const inOrder = filesInOrder(catalog);
  const parts = inOrder.flatMap(file =>
    columnsOf(file).map(column => ({
      ...column,
      id: borrowerId(file, column),
      group: columnId(column),
    })),
  );
  const borrowed = borrowIntervals(parts);
  const columns = new Map<string, Column>();
  let changed = catalog.changedFrom;
  for (const {id, group, name, key, kind, unit, first, last} of parts) {
    const known = columns.get(group);
    columns.set(group, {
      name,
      ...(key !== undefined && {key}),
      kind,
      unit,
      first: Math.min(first, known?.first ?? first),
      last: Math.max(last, known?.last ?? last),
    });
    if (!isFirst && borrowed.get(id) !== catalog.borrowed.get(id)) {
      changed = Math.min(changed, first);
      catalog.cache = {recent: new Map()};
    }
  }
  // A row's hold depends on the row after it, and so do the live points between.
  const from = parts.reduce((earliest, {id, first, last, interval}) => {
    const held = changed - HOLD_INTERVALS * (borrowed.get(id) ?? interval);
    return first < changed && last >= held
      ? Math.min(earliest, held)
      : earliest;
  }, changed);
  Object.assign(catalog, {borrowed, changedFrom: Infinity});
  updateSummary(app, source, {
    columns: [...columns.values()],
    unread: unreadOf(catalog, inOrder),
  });
  if (from < Infinity) {
    const cause = from === -Infinity ? 'rebuilt' : 'source';
    app.dispatch(historyChanged({serial: source, cause, from}));
  }
}

/** Publishes and saves a changed catalog. If it cannot be saved, the next start reads the new files again. */
export async function commit(catalog: Catalog) {
  if (catalog.unsaved > 0) {
    publish(catalog);
    await saveCatalog(catalog).catch(
      catalog.app.log.failure('Saving the list of log files', catalog.source),
    );
  }
}
