import type {Steps} from 'tools/steps';
import {checkSize, checkUntimed} from './columns';
import {joinLists} from './joinLists';
import {
  cellOf,
  envelopeFields,
  FieldTable,
  innerRecords,
  isNested,
} from './jsonFields';
import {parseRecord, type Batch} from './jsonRecords';
import {findLayout} from './layout';
import {LogBuilder} from './logBuilder';
import {makePlan} from './plan';
import {toBlock, type Row} from './rows';
import {startTable} from './tableReader';
import type {Log, LogOptions} from './types';

const NAMES_FIELD = /(?:^|\.)(?:columns|cols|fields|headers?)$/i;
const FIELDS_KEPT = 200;
const SAMPLE_RECORDS = 48;
const RECORDS_PER_STEP = 200;
/** A list with no time among this many records is not a log. */
const RECORDS_TRIED = 2000;

/** Reads the records of one list: objects by their fields, arrays as a table's rows. */
class ListReader {
  readonly name: string;
  private readonly around: [string, string][];
  /** A header for records that are arrays, if the file gives one apart from them. */
  private readonly names: Row[];
  private readonly fields = new FieldTable();
  private waiting: Row[] = [];
  private unreadable = 0;
  private planned = 0;
  private builder?: LogBuilder;
  private addRows?: (rows: Row[], progress: number) => Steps<void>;

  constructor(envelope: string) {
    const fields = envelopeFields(parseRecord(envelope)).slice(-FIELDS_KEPT);
    this.around = fields.map(([path, value]) => [path, cellOf(value ?? null)]);
    const names = fields.find(([path]) => NAMES_FIELD.test(path))?.[1];
    this.names =
      Array.isArray(names) && names.length > 0 ? [names.map(cellOf)] : [];
    this.name = this.around.at(-1)?.[0] ?? '';
  }

  *add(records: string[], progress: number): Steps<void> {
    if (
      !this.builder &&
      this.waiting.length + this.unreadable > RECORDS_TRIED
    ) {
      checkUntimed((this.unreadable += records.length), 0);
      return;
    }
    for (const text of records) {
      const record = parseRecord(text);
      if (text.includes('[')) {
        innerRecords(record).forEach(inner => this.take(inner));
      } else {
        this.take(record);
      }
    }
    if (this.builder || this.waiting.length >= SAMPLE_RECORDS) {
      yield* this.flush(progress);
    }
  }

  *finish(options: LogOptions): Steps<Log | undefined> {
    yield* this.flush(1);
    return this.builder && (yield* this.builder.finish(options));
  }

  private take(record: unknown): void {
    if (Array.isArray(record) && this.fields.headings.length === 0) {
      if (!this.builder && this.waiting.length === 0) {
        this.waiting.push(...this.names);
      }
      this.waiting.push(record.map(cellOf));
    } else if (isNested(record)) {
      this.waiting.push(this.fields.rowOf(record));
    } else {
      this.unreadable++;
    }
  }

  private *flush(progress: number): Steps<void> {
    const width = this.fields.headings.length;
    if (width > this.planned) {
      yield* this.planFields();
    } else if (!this.builder && width === 0) {
      const layout = yield* findLayout(this.waiting);
      const table = layout && (yield* startTable(this.waiting, layout));
      this.builder = table?.builder;
      this.addRows = table?.addRows;
      this.waiting = this.waiting.slice(table ? layout.start : 0);
    }
    if (this.addRows) {
      yield* this.addRows(this.waiting.splice(0), progress);
    } else {
      this.builder?.add(toBlock(this.waiting.splice(0), width));
    }
    if (this.builder) {
      this.builder.passOver(this.unreadable, this.unreadable);
      this.unreadable = 0;
    }
  }

  /** Plans the first fields, and later those that only appear further down. */
  private *planFields(): Steps<void> {
    // ThingSpeak names its `field1` in the channel that comes before the records.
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
      this.builder ??= new LogBuilder(plan, () => 'data');
      this.planned = headings.length;
    }
  }
}

/** Reads JSON records. None if no list of them has times. */
export function* readJson(
  batches: Iterable<Batch>,
  options: LogOptions,
): Steps<Log | undefined> {
  const readers = new Map<number, ListReader>();
  for (const {list, envelope, records, progress} of batches) {
    for (let from = 0; from < records.length; from += RECORDS_PER_STEP) {
      const reader = readers.get(list) ?? new ListReader(envelope);
      checkSize(0, readers.set(list, reader).size);
      yield* reader.add(records.slice(from, from + RECORDS_PER_STEP), progress);
      yield progress;
    }
    yield progress;
  }
  const lists = [];
  for (const reader of readers.values()) {
    const log = yield* reader.finish(options);
    if (log) {
      lists.push({name: reader.name, log});
    }
  }
  const withReadings = lists.filter(({log}) => log.columns.length > 0);
  return withReadings.length > 1
    ? yield* joinLists(withReadings)
    : (withReadings[0] ?? lists[0])?.log;
}
