import {mayHoldFaults} from 'analysis/noReading';
import {strings} from 'strings';
import type {Steps} from 'tools/steps';
import {
  blankFaults,
  checkSize,
  checkUntimed,
  pick,
  Pieces,
  spread,
  withUniqueNames,
} from './columns';
import {decideOrder} from './dateOrder';
import {MAX_DATE_CHANGES, Unreadable} from './limits';
import {toMoments} from './moments';
import {NumberReader} from './numbers';
import type {Plan, ValueColumn} from './plan';
import {rowAt, type Block, type Row} from './rows';
import {Sensors} from './sensors';
import {stampsOf} from './timeColumns';
import {TimeReader} from './timeReader';
import type {Log, LogColumn, LogOptions} from './types';

/** What a row without a valid time is: lost data, text, nothing, or another table's header. */
export type Untimed = 'data' | 'text' | 'nothing' | {header: string};

interface Gathered {
  column: ValueColumn;
  reader: NumberReader;
  pieces: Pieces;
}

function without(block: Block, rejected: number[]): Block {
  const {stride, count} = block;
  const cells: string[] = [];
  for (let row = 0, next = 0; row < count; row++) {
    if (row === rejected[next]) {
      next++;
    } else {
      for (let at = row * stride; at < (row + 1) * stride; at++) {
        cells.push(block.cells[at]);
      }
    }
  }
  return {cells, stride, count: count - rejected.length};
}

/** Gathers blocks of cells into a log, by a plan. */
export class LogBuilder {
  private skipped = 0;
  private untimed = 0;
  /** Lines of text since the last timed row. If no such row follows, they are a footer. */
  private textLines = 0;
  private otherHeader?: string;
  private readonly timeReader = new TimeReader();
  private readonly clocks = new Pieces();
  private readonly gathered: Gathered[] = [];
  private readonly sensors: Sensors;

  constructor(
    readonly plan: Plan,
    private readonly classify: (row: Row) => Untimed,
  ) {
    this.sensors = new Sensors(plan);
    this.addColumns(plan.values);
  }

  addColumns(columns: ValueColumn[]): void {
    for (const column of columns) {
      const reader = new NumberReader(column.thousands);
      this.gathered.push({column, reader, pieces: new Pieces()});
    }
  }

  add(all: Block): void {
    const firstRow = this.timeReader.count;
    const {clocks, rejected} = this.timeReader.read(
      ...stampsOf(all, this.plan.time),
    );
    if (this.timeReader.runs.dates.length > MAX_DATE_CHANGES) {
      throw new Unreadable('tooLarge', strings.logs.tooManyDates);
    }
    this.passOver(rejected.length);
    this.countSkipped(all, rejected);
    const block = rejected.length > 0 ? without(all, rejected) : all;
    this.clocks.add(firstRow, clocks);
    this.sensors.add(block, firstRow);
    let found = 0;
    for (const {column, reader, pieces} of this.gathered) {
      const values = reader.read(block, column.index);
      if (reader.found) {
        pieces.add(firstRow, values);
        found++;
      }
    }
    checkSize(this.timeReader.count, found);
  }

  /** Counts rows that give nothing. The `damaged` among them are reported as skipped. */
  passOver(rows: number, damaged = 0): void {
    this.skipped += damaged;
    this.untimed += rows;
    checkUntimed(this.untimed, this.timeReader.count);
  }

  *finish({zone, dateOrder}: LogOptions): Steps<Log> {
    const {runs, count} = this.timeReader;
    const times = yield* this.clocks.join(count);
    const order = decideOrder(runs, times, this.plan.order, dateOrder);
    yield* toMoments(times, runs, order, this.plan.zone ?? zone);
    const columns: LogColumn[] = [];
    for (const gathered of this.gathered) {
      yield* this.finishColumn(gathered, columns);
    }
    return {
      times,
      columns: withUniqueNames(columns),
      skipped: this.skipped,
      statesZone:
        this.plan.zone !== undefined || !runs.statesOffset.includes(false),
    };
  }

  private countSkipped(block: Block, rejected: number[]): void {
    let previous = -1;
    for (const row of [...rejected, block.count]) {
      if (row > previous + 1) {
        if (this.otherHeader !== undefined) {
          throw new Unreadable(
            'ambiguous',
            strings.logs.headerChanges(this.otherHeader),
          );
        }
        this.skipped += this.textLines;
        this.textLines = 0;
      }
      previous = row;
      const untimed = row < block.count && this.classify(rowAt(block, row));
      if (typeof untimed === 'object') {
        this.otherHeader = untimed.header;
      }
      this.skipped += untimed === 'data' ? 1 : 0;
      this.textLines += untimed === 'text' ? 1 : 0;
    }
  }

  /** Adds a column's series, one for each sensor. A sensor that only ever failed is kept. */
  private *finishColumn(
    {column, reader, pieces}: Gathered,
    columns: LogColumn[],
  ): Steps<void> {
    const {count} = this.timeReader;
    const sensors = this.sensors.all;
    const cellUnit = reader.mixesUnits ? undefined : reader.unit;
    const key = column.key === undefined ? {} : {key: column.key};
    if (sensors.length <= 1) {
      const about = this.sensors.describe(column, sensors[0], cellUnit);
      if (reader.found || about.kind !== 'other') {
        checkSize(count, columns.length + 1);
        const whole = {...about, ...key, values: yield* pieces.join(count)};
        if (mayHoldFaults(reader.lowest, reader.highest, whole.unit)) {
          yield* blankFaults(whole);
        }
        columns.push(whole);
      }
    } else if (reader.found) {
      const all = yield* pieces.join(count);
      for (const sensor of sensors) {
        const about = this.sensors.describe(column, sensor, cellUnit);
        const own = {...about, ...key, values: pick(all, sensor.rows)};
        yield 1;
        if (own.values.some(value => !Number.isNaN(value))) {
          checkSize(count, columns.length + 1);
          yield* blankFaults(own);
          columns.push(
            yield* spread(own, Uint32Array.from(sensor.rows), count),
          );
        }
      }
    }
  }
}
