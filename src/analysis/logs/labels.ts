import type {Batch} from './batch';
import {addToCache} from './cache';
import {NumberList} from './columns';
import {MAX_COLUMNS} from './limits';
import {MAX_TEXT_LENGTH} from './rows';

/** A finished column of labels. */
export interface Labels {
  /** Each row's place in `texts`. Where a row has no label it is 0 or NaN. */
  ids: Float64Array;
  texts: string[];
}

/** Reads a column of a few texts that repeat, such as sensors' names or units. */
export class LabelReader {
  readonly texts = [''];
  private readonly ids = new NumberList();
  private readonly byText = new Map([['', 0]]);
  private readonly byCell = new Map<string, number>();

  constructor(
    private readonly column: number,
    private readonly labelOf = (cell: string) => cell,
  ) {}

  /** With this many different texts, the column is read no further. */
  get isOverfull(): boolean {
    return this.texts.length > MAX_COLUMNS + 1;
  }

  add(batch: Batch, firstRow: number): void {
    if (this.isOverfull) {
      return;
    }
    const {all, first, step, count} = batch.column(this.column);
    const ids = new Float64Array(count);
    const {byCell} = this;
    for (let row = 0; row < count; row++) {
      const cell = all[first + row * step] ?? '';
      ids[row] = byCell.get(cell) ?? addToCache(byCell, cell, this.idOf(cell));
    }
    this.ids.add(firstRow, ids);
  }

  *finish(rowCount: number) {
    return {ids: yield* this.ids.join(rowCount), texts: this.texts};
  }

  private idOf(cell: string): number {
    const text = this.labelOf(cell).trim().slice(0, MAX_TEXT_LENGTH);
    const id = this.byText.get(text) ?? this.texts.push(text) - 1;
    this.byText.set(text, id);
    return id;
  }
}
