/** The product's rules, restated for the oracle. Nothing here comes from the app. */

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A reading holds until the next if that comes within this many intervals. */
export const HOLD_INTERVALS = 2.5;
export const POLL_HOLDS_MS = MINUTE;
/** An alarm clears once a reading is this far inside its limit. */
export const MARGIN_C = 0.5;
export const STUCK_AFTER_MS = DAY;
/** An alarm that goes this much further after its review needs another. */
export const OUTGROWS = {ms: 30 * MINUTE, degrees: 1};

export type Side = 'low' | 'high';

export interface Limit {
  celsius: number;
  isItselfOut?: boolean;
  delayMs?: number;
}

export interface Standard {
  low?: Limit;
  high: Limit;
  /** Rows further apart are no evidence. */
  longestSpacingMs: number;
}

const VACCINE = {longestSpacingMs: 30 * MINUTE};

export const STANDARDS = {
  'vaccine-fridge': {low: {celsius: 2}, high: {celsius: 8}, ...VACCINE},
  'who-fridge': {
    low: {celsius: -0.5, isItselfOut: true, delayMs: HOUR},
    high: {celsius: 8, isItselfOut: true, delayMs: 10 * HOUR},
    ...VACCINE,
  },
  'vaccine-freezer': {low: {celsius: -50}, high: {celsius: -15}, ...VACCINE},
  'food-chilled': {high: {celsius: 5}, longestSpacingMs: 2 * HOUR},
  'food-frozen': {high: {celsius: -18}, longestSpacingMs: 2 * HOUR},
} satisfies Record<string, Standard>;

export type StandardId = keyof typeof STANDARDS;

export interface Span {
  start: number;
  end: number;
}

/** Negative where they lie apart. */
export const overlapMs = (one: Span, other: Span) =>
  Math.min(one.end, other.end) - Math.max(one.start, other.start);

export const isWithin = (time: number, {start, end}: Span) =>
  start <= time && time < end;
