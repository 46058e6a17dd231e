import type {Kind, Zone} from 'types';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

export interface LogOptions {
  /** The device's clock, for rows with no offset of their own. */
  zone: Zone;
  /** The person's answer, used only where the file leaves the order open. */
  dateOrder?: DateOrder;
}

export interface LogColumn {
  /** The header's text; unique within the log. */
  name: string;
  kind: Kind;
  /** In the spelling of `analysis/units`; null where the file states none. */
  unit: string | null;
  /** One value for each row, in the file's own unit. NaN is "no reading". */
  values: Float64Array;
  /** The device's own key for the reading, where the file gives one. */
  key?: string;
  /**
   * Where each row names its sensor, the rows of this one. The other rows are
   * NaN in `values` but are not failed readings: see `rowsOf`.
   */
  ownRows?: Uint32Array;
}

export interface Log {
  /** Epoch milliseconds of every row with a valid time, in file order. */
  times: Float64Array;
  columns: LogColumn[];
  /** Rows of the table that had no valid time, or whose cells had moved. */
  skipped: number;
  /** How many of those had cells out of their columns, if any. */
  misaligned?: number;
  /** Whether the times carried their own offset, so that `zone` was not needed. */
  statesZone: boolean;
}

export interface LogFailure {
  reason: 'tooLarge' | 'notALog' | 'dateOrderUnknown' | 'ambiguous';
  /** One line for a person that names the cause. */
  message: string;
  /** With `dateOrderUnknown`, the orders that fit the file. */
  orders?: DateOrder[];
}
