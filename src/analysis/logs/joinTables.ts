import {strings} from 'strings';
import type {Steps} from 'tools/steps';
import {
  blankFaults,
  checkSize,
  rowsOf,
  spread,
  withUniqueNames,
} from './columns';
import {namesPlainValue, quantityOf} from './headings';
import {Unreadable} from './limits';
import type {Log, LogColumn} from './types';

interface Table<Content = Log> {
  name: string;
  log: Content;
}

/**
 * One log of a workbook's sheets, or of JSON lists such as `temperature` and
 * `humidity`. A table that is no log has its reason, and one is given if all are so.
 */
export function* joinTables(tables: Table<Log | string>[]): Steps<Log> {
  const read = tables.filter(
    (one): one is Table => typeof one.log !== 'string',
  );
  const lists = read.filter(({log}) => log.columns.length > 0);
  if (read.length === 0) {
    const {noTimes, noRecords} = strings.logs;
    const reasons = tables.map(({log}) => String(log));
    throw new Unreadable(
      'notALog',
      reasons.find(one => one !== noTimes) ?? reasons[0] ?? noRecords,
    );
  }
  if (lists.length <= 1) {
    return (lists[0] ?? read[0]).log;
  }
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
