import type {Steps} from 'tools/steps';
import {
  blankFaults,
  checkSize,
  rowsOf,
  spread,
  withUniqueNames,
} from './columns';
import {namesPlainValue, quantityOf} from './headings';
import type {Log, LogColumn} from './types';

/** One log of several lists, such as `{"temperature": […], "humidity": […]}`. */
export function* joinLists(lists: {name: string; log: Log}[]): Steps<Log> {
  const logs = lists.map(({log}) => log);
  const total = (count: (log: Log) => number) =>
    logs.reduce((sum, log) => sum + count(log), 0);
  const length = total(log => log.times.length);
  checkSize(
    length,
    total(log => log.columns.length),
  );
  const times = new Float64Array(length);
  const columns: LogColumn[] = [];
  let first = 0;
  for (const {name, log} of lists) {
    times.set(log.times, first);
    for (const column of log.columns) {
      const {values} = rowsOf(log, column);
      const rows = Uint32Array.from(
        values,
        (_, own) => first + (column.ownRows?.[own] ?? own),
      );
      const named = namesPlainValue(column.name)
        ? {name, ...quantityOf(name, column.unit ?? undefined)}
        : {name: `${name} ${column.name}`};
      const own = {...column, ...named, values};
      yield* blankFaults(own);
      columns.push(yield* spread(own, rows, length));
    }
    first += log.times.length;
  }
  return {
    times,
    columns: withUniqueNames(columns),
    skipped: total(log => log.skipped),
    statesZone: logs.every(log => log.statesZone),
  };
}
