import {strings} from 'strings';
import type {Steps} from 'tools/steps';
import {batchOf, type Batch} from './batch';
import {Blocks, type Titles} from './blocks';
import {checkSize, checkUntimed, NumberList, withUniqueNames} from './columns';
import {quantityOf} from './headings';
import {LabelReader} from './labels';
import {MAX_DATE_CHANGES, Unreadable} from './limits';
import {NumberReader, suffixOf} from './numbers';
import type {Plan, ValueColumn} from './plan';
import {spell, type Row} from './rows';
import {findSensors, type SensorColumn} from './sensors';
import {describeSeries, seriesOf, type OpenColumn} from './columnSeries';
import {decideOrder} from './time/dateOrder';
import {toEpochTimes} from './time/epochTimes';
import {TimeReader} from './time/timeReader';
import type {Log, LogColumn, LogOptions} from './types';

/** What a row without a valid time is: lost data, text, nothing, or another table's header. */
export type Untimed = 'data' | 'text' | 'nothing' | {header: string};

/** Gathers rows of cells into a log, by a plan. */
export class LogBuilder {
  private skipped = 0;
  private untimed = 0;
  /** Lines of text since the last timed row. If no such row follows, they are a footer. */
  private textLines = 0;
  private otherHeader?: string;
  private readonly timeReader: TimeReader;
  private readonly clocks = new NumberList();
  private readonly columns: OpenColumn[] = [];
  private readonly labels: LabelReader[];

  constructor(
    readonly plan: Plan,
    private readonly classify: (row: Row) => Untimed = () => 'data',
    private readonly blocks = new Blocks(),
  ) {
    this.timeReader = new TimeReader(plan.time);
    this.labels = plan.labels.map(({index}) => new LabelReader(index));
    this.addColumns(plan.values);
  }

  addColumns(columns: ValueColumn[]): void {
    for (const column of columns) {
      const {thousands, unitColumn} = column;
      this.columns.push({
        ...column,
        reader: new NumberReader(thousands),
        list: new NumberList(),
        units:
          unitColumn === undefined ? undefined : new LabelReader(unitColumn),
      });
    }
  }

  add(all: Batch): void {
    const firstRow = this.timeReader.count;
    const {clocks, rejected} = this.timeReader.read(all);
    if (this.timeReader.changes.dates.length > MAX_DATE_CHANGES) {
      throw new Unreadable('tooLarge', strings.logs.tooManyDates);
    }
    this.passOver(rejected.length);
    const listed = rejected.length > 0 ? all.rows() : [];
    this.countSkipped(listed, [...rejected, all.count], firstRow);
    const leftOut = new Set(rejected);
    const rows = leftOut.size
      ? batchOf(listed.filter((_, row) => !leftOut.has(row)))
      : all;
    this.clocks.add(firstRow, clocks);
    this.labels.forEach((labels, at) => {
      labels.add(rows, firstRow);
      checkSize(0, this.plan.labels[at].isNamed ? labels.texts.length - 1 : 0);
    });
    // The rows of a wide table may end long before its last column.
    for (const column of this.columns.filter(({index}) => index < rows.width)) {
      const values = column.reader.read(rows.column(column.index));
      if (column.reader.hasSuffixes) {
        column.units ??= new LabelReader(column.index, suffixOf);
      }
      if (column.reader.found) {
        column.list.add(firstRow, values);
        column.units?.add(rows, firstRow);
      }
    }
    const found = this.columns.filter(({reader}) => reader.found);
    checkSize(this.timeReader.count, found.length);
  }

  /** Counts rows that give nothing. The `damaged` among them are reported as skipped. */
  passOver(rows: number, damaged = 0): void {
    this.skipped += damaged;
    this.untimed += rows;
    checkUntimed(this.untimed, this.timeReader.count);
  }

  *finish({zone, dateOrder}: LogOptions): Steps<Log> {
    const {plan} = this;
    const {changes, count} = this.timeReader;
    const clocks = yield* this.clocks.join(count);
    const order = decideOrder(changes, clocks, plan.order, dateOrder);
    const times = yield* toEpochTimes(
      clocks,
      changes,
      order,
      plan.zone ?? zone,
    );
    const {series, titles} = yield* this.finishColumns(times);
    return {
      times,
      columns: withUniqueNames(series),
      skipped: this.skipped - (titles?.skipped ?? 0),
      statesZone:
        plan.zone !== undefined || !changes.statesOffset.includes(false),
    };
  }

  /** `stops` are the places of the rows with no time, and then the end of the rows. */
  private countSkipped(rows: Row[], stops: number[], firstRow: number) {
    let previous = -1;
    for (const [passed, row] of stops.entries()) {
      if (row > previous + 1) {
        if (this.otherHeader !== undefined) {
          throw new Unreadable(
            'ambiguous',
            strings.logs.headerChanges(this.otherHeader),
          );
        }
        this.skipped += this.textLines;
        this.textLines = 0;
        this.blocks.resume(firstRow + previous + 1 - passed);
      }
      previous = row;
      const untimed = row < rows.length && this.classify(rows[row]);
      if (typeof untimed === 'object') {
        this.otherHeader = untimed.header;
      }
      const line = untimed ? spell(rows[row]) : '';
      // A damaged row of readings is no title.
      if (line && !/^\d.*[:,]/.test(line)) {
        this.blocks.addLine(line, untimed !== 'nothing');
      }
      this.skipped += untimed === 'data' ? 1 : 0;
      this.textLines += untimed === 'text' ? 1 : 0;
    }
  }

  /** A series for each column and sensor. A lone sensor that only ever failed is kept. */
  private *finishColumns(
    times: Float64Array,
  ): Steps<{series: LogColumn[]; titles?: Titles}> {
    const {length} = times;
    const labels: SensorColumn[] = [];
    for (const [at, reader] of this.labels.entries()) {
      // A probe that was plugged in late gives text at first, and then readings.
      const holdsReadings = reader.texts.some(text =>
        /^[+-]?\d+[.,]\d+$/.test(text),
      );
      if (
        this.plan.labels[at].isNamed ||
        !(reader.isOverfull || holdsReadings)
      ) {
        labels.push({
          ...this.plan.labels[at],
          ...(yield* reader.finish(length)),
        });
      }
    }
    const isIn = (some: SensorColumn[], {index}: OpenColumn) =>
      some.some(other => other.index === index);
    const readings = this.columns.filter(
      one => one.reader.found && !isIn(labels, one),
    );
    // Sensors differ most plainly in what is monitored.
    const varying = readings.filter(
      ({reader}) => reader.lowest < reader.highest,
    );
    const first =
      varying.find(({subject, unit}) =>
        ['temperature', 'level'].includes(quantityOf(subject, unit).kind),
      ) ??
      varying[0] ??
      readings[0];
    const values = first && (yield* first.list.join(length));
    const split = (by?: Titles) =>
      findSensors({
        times,
        values,
        columns: by ? [{...by, index: -1, isNamed: true}, ...labels] : labels,
      });
    let titles = this.blocks.titled(times, values);
    let found = yield* split(titles);
    if (values && found.naming.length === 0) {
      titles = yield* this.blocks.untitled(times, values);
      found = titles ? yield* split(titles) : found;
    }
    const {sensors, naming} = found;

    const series: LogColumn[] = [];
    for (const column of this.columns.filter(one => !isIn(naming, one))) {
      const {reader, list} = column;
      const isDeadSensor =
        sensors.length === 1 &&
        describeSeries(column, sensors[0], sensors).kind !== 'other';
      if (!reader.found && !isDeadSensor) {
        continue;
      }
      checkSize(length, series.length + 1);
      const all =
        values && column === first ? values : yield* list.join(length);
      const units = column.units && (yield* column.units.finish(length));
      for (const sensor of sensors) {
        for (const one of yield* seriesOf(
          column,
          all,
          units,
          sensor,
          sensors,
        )) {
          checkSize(length, series.push(one));
        }
      }
    }
    return {series, titles};
  }
}
