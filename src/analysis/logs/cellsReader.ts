import type {Steps} from 'tools/steps';
import {explainNoTimes} from './explain';
import {findLayout} from './layout';
import type {Row} from './rows';
import {startTable, type TableReader} from './tableReader';
import type {Log, LogOptions} from './types';

/** A table is looked for among this many rows, and then among this many. */
const ROWS_TRIED = [200, 2000];

/** Reads rows whose cells need no splitting: a worksheet's, or a JSON list of lists. */
export class CellsReader {
  private waiting: Row[] = [];
  private tries = 0;
  private table?: TableReader;

  /** In a sheet, each cell has its address, and what people typed is read as in a file with tabs. */
  constructor(private readonly isSheet = false) {}

  get hasGivenUp(): boolean {
    return !this.table && this.tries === ROWS_TRIED.length;
  }

  *add(rows: Row[], progress: number): Steps<void> {
    if (this.table) {
      yield* this.table.addRows(rows, progress);
    } else if (
      !this.hasGivenUp &&
      this.waiting.push(...rows) >= ROWS_TRIED[this.tries]
    ) {
      this.tries++;
      yield* this.start(progress, this.tries === ROWS_TRIED.length);
    }
  }

  /** The log, or why there is none. */
  *finish(options: LogOptions): Steps<Log | string> {
    if (!this.table) {
      yield* this.start(0, true);
    }
    return this.table
      ? yield* this.table.finish(options)
      : explainNoTimes(this.waiting);
  }

  private *start(progress: number, isLastTry: boolean): Steps<void> {
    const layout = yield* findLayout(this.waiting);
    // A few dates among many rows are a summary above the table.
    if (layout && (isLastTry || layout.sample.length > 12)) {
      this.table = yield* startTable(
        this.waiting,
        layout,
        this.isSheet ? '\t' : undefined,
        this.isSheet,
      );
      yield* (
        this.table?.addRows(this.waiting.slice(layout.start), progress) ?? []
      );
    }
  }
}
