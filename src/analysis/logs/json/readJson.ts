import type {Steps} from 'tools/steps';
import {batchOf} from '../batch';
import {CellsReader} from '../cellsReader';
import {checkSize, checkUntimed} from '../columns';
import {explainNoTimes} from '../explain';
import {joinTables} from '../joinTables';
import {LogBuilder} from '../logBuilder';
import {makePlan} from '../plan';
import type {Row} from '../rows';
import type {Log, LogOptions} from '../types';
import {
  cellOf,
  envelopeFields,
  FieldTable,
  innerRecords,
  isNested,
} from './fields';
import type {Batch} from './stream';

const NAMES_FIELD = /(?:^|\.)(?:columns|cols|fields|headers?)$/i;
const FIELDS_KEPT = 200;
const SAMPLE_RECORDS = 48;
/** A list with no time among this many records is not a log. */
const RECORDS_TRIED = 2000;

/** Reads the records of one list: objects by their fields, arrays as a table's rows. */
class ListReader {
  private readonly around: [string, string][];
  /** A header for records that are arrays, if the file gives one apart from them. */
  private readonly names: Row[];
  private readonly fields = new FieldTable();
  private waiting: Row[] = [];
  private unreadable = 0;
  private planned = 0;
  private builder?: LogBuilder;
  private arrays?: CellsReader;

  constructor(root: unknown) {
    const fields = envelopeFields(root).slice(0, FIELDS_KEPT);
    this.around = fields.map(([path, value]) => [path, cellOf(value ?? null)]);
    const names = fields.find(([path]) => NAMES_FIELD.test(path))?.[1];
    this.names =
      Array.isArray(names) && names.length > 0 ? [names.map(cellOf)] : [];
  }

  *add(records: unknown[], progress: number): Steps<void> {
    if (
      this.arrays?.hasGivenUp ??
      (!this.builder && this.waiting.length + this.unreadable > RECORDS_TRIED)
    ) {
      checkUntimed((this.unreadable += records.length), 0);
      return;
    }
    for (const record of records) {
      innerRecords(record).forEach(inner => this.take(inner));
    }
    if (this.builder || this.waiting.length >= SAMPLE_RECORDS) {
      yield* this.flush(progress);
    }
  }

  /** The log, or why there is none. */
  *finish(options: LogOptions): Steps<Log | string> {
    yield* this.flush(0);
    if (this.arrays) {
      const log = yield* this.arrays.finish(options);
      return typeof log === 'string'
        ? log
        : {...log, skipped: log.skipped + this.unreadable};
    }
    const names = this.fields.headings.map(({name}) => name);
    return this.builder
      ? yield* this.builder.finish(options)
      : explainNoTimes([names, ...this.waiting]);
  }

  private take(record: unknown): void {
    const isArray = Array.isArray(record);
    if (isArray && !this.arrays && this.fields.headings.length === 0) {
      this.arrays = new CellsReader();
      this.waiting = [...this.names];
    }
    if (!isNested(record) || (this.arrays && !isArray)) {
      this.unreadable++;
    } else {
      this.waiting.push(
        this.arrays && isArray ? record.map(cellOf) : this.fields.rowOf(record),
      );
    }
  }

  private *flush(progress: number): Steps<void> {
    if (this.arrays) {
      return yield* this.arrays.add(this.waiting.splice(0), progress);
    }
    if (this.fields.headings.length > this.planned) {
      yield* this.planFields();
    }
    if (this.builder) {
      this.builder.add(batchOf(this.waiting.splice(0)));
      this.builder.passOver(this.unreadable, this.unreadable);
      this.unreadable = 0;
    }
  }

  /** Plans the first fields, and later those that only appear further down. */
  private *planFields(): Steps<void> {
    // Numbered fields, such as `field1`, may be given their names above the list.
    const headings = this.fields.headings.map(heading => ({
      ...heading,
      name:
        (/^field\d$/.test(heading.name) &&
          this.around.find(([path]) => path.endsWith(heading.name))?.[1]) ||
        heading.name,
    }));
    const plan = yield* makePlan({
      headings,
      rows: this.waiting.slice(-SAMPLE_RECORDS),
      notes: this.around.map(field => field.join(': ').slice(0, 120)),
      time: this.builder?.plan.time,
    });
    if (plan) {
      this.builder?.addColumns(
        plan.values.filter(({index}) => index >= this.planned),
      );
      this.builder ??= new LogBuilder(plan);
      this.planned = headings.length;
    }
  }
}

export function* readJson(
  batches: Iterable<Batch>,
  options: LogOptions,
): Steps<Log> {
  const readers = new Map<string, ListReader>();
  for (const {list, root, records, progress} of batches) {
    if (records.length > 0) {
      const reader = readers.get(list) ?? new ListReader(root);
      checkSize(0, readers.set(list, reader).size);
      yield* reader.add(records, progress);
    }
    yield progress;
  }
  const tables = [];
  for (const [name, reader] of readers) {
    tables.push({name: name.trim(), log: yield* reader.finish(options)});
  }
  return yield* joinTables(tables);
}
