import type {LogFailure} from './types';

export const MAX_LOG_BYTES = 100 * 1024 * 1024;
/** In characters, for a line of text or one JSON record. */
export const MAX_LINE_LENGTH = 250_000;
export const MAX_COLUMNS = 500;
/** Rows times series. Only a file of many sparse series comes near it. */
export const MAX_VALUES = 50_000_000;
export const MAX_JSON_DEPTH = 32;
/** Rows with no time: this many, and a few more for each row that has one. */
export const MAX_UNTIMED = 100_000;
export const UNTIMED_PER_ROW = 4;
/** How often a date such as `1.2.26` may differ from the one in the row before. */
export const MAX_DATE_CHANGES = 1_000_000;

/** How many rows a pass over numbers handles between two pauses. */
export const ROWS_PER_STEP = 32_768;

/** Thrown inside the reader, and handed on by `readLog` as its failure. */
export class Unreadable extends Error {
  constructor(
    readonly reason: LogFailure['reason'],
    message: string,
    readonly orders?: LogFailure['orders'],
  ) {
    super(message);
  }
}
