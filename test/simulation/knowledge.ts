/** What one phone has been given by the logger and told by its person. None of it is read from the app. */
import type {Logger, Row, Sample} from './logger';
import type {Excursion, Reading, Terms} from './oracle';
import {MINUTE, POLL_HOLDS_MS, type Side, type StandardId} from './standards';

/**
 * `sure`: the phone must hold it. `possible`: it may, as with what arrived just
 * before a kill. `settled`: the sure ones, less the last minute or two of polls.
 */
export type Certainty = 'sure' | 'possible' | 'settled';

export interface Scope {
  /** By the logger's clock. */
  since?: number;
  before?: number;
  /** Adds every row that the logger has written so far. */
  withUnfetched?: boolean;
}

/** A row this close to a poll adds nothing that the phone could have known. */
const WATCHED_MS = 1.5 * MINUTE;
const SETTLES_MS = 2.5 * MINUTE;

// In Jest, each look at a global is slow.
const {abs, max} = Math;

const [UNKNOWN, POSSIBLE, SURE] = [0, 1, 2];

export class Knowledge {
  /** By each row's index. */
  private readonly rows: Uint8Array;
  private readonly polls = new Map<Sample, number>();
  /** By probe; undefined until the person has said, and empty for one that is not in use. */
  standards: (Terms['standards'] | undefined)[] = [];
  /** The standards whose limits were also set as alert limits on the first probe. */
  alertLimits: StandardId[] = [];
  /** The excursions that a review could have covered, as they then were. */
  reviewed: (Excursion & {probe: number; kind: Side})[] = [];
  /** Excursions as the phone showed them to their signer. */
  signed: (Excursion & {probe: number; kind: Side; durationMs: number})[] = [];
  /** By probe, on the logger's clock: the last daily check, or before any, when its profile was picked. */
  checkedAt: number[] = [];

  constructor(protected readonly logger: Logger) {
    this.rows = new Uint8Array(logger.rows.length);
  }

  /** Gives back what makes the new ones merely possible, for a kill. */
  addRows(rows: Row[], {isSure}: {isSure: boolean}): () => void {
    const news = rows.filter(({index}) => this.rows[index] !== SURE);
    const mark = (level: number) =>
      news.forEach(({index}) => (this.rows[index] = level));
    mark(isSure ? SURE : POSSIBLE);
    return () => mark(POSSIBLE);
  }

  addPoll(poll: Sample): () => void {
    this.polls.set(poll, SURE);
    return () => this.polls.set(poll, POSSIBLE);
  }

  /** A restore only adds. */
  restore(other: Knowledge): void {
    other.rows.forEach((level, index) => {
      this.rows[index] = max(this.rows[index], level);
    });
    other.polls.forEach((level, poll) =>
      this.polls.set(poll, max(this.polls.get(poll) ?? UNKNOWN, level)),
    );
    other.standards.forEach((list, probe) => {
      this.standards[probe] ??= list && [...list];
    });
    this.alertLimits = [
      ...new Set([...this.alertLimits, ...other.alertLimits]),
    ];
    this.reviewed = [...new Set([...this.reviewed, ...other.reviewed])];
    this.signed = [...new Set([...this.signed, ...other.signed])];
    other.checkedAt.forEach((time, probe) => {
      this.checkedAt[probe] = max(this.checkedAt[probe] ?? time, time);
    });
  }

  /** In order of time. */
  readings(
    probe: number,
    certainty: Certainty,
    {since = -Infinity, before = Infinity, withUnfetched = false}: Scope = {},
  ): Reading[] {
    const now = Date.now();
    const least = certainty === 'possible' ? POSSIBLE : SURE;
    const until =
      certainty === 'settled' ? this.logger.clockAt(now) - SETTLES_MS : before;
    const polls: Reading[] = [];
    this.polls.forEach((level, {stamp: time, values}) => {
      const value = values[probe];
      if (level >= least && time >= since && time < until && value !== null) {
        polls.push({time, value, intervalMs: POLL_HOLDS_MS, isPoll: true});
      }
    });
    const readings: Reading[] = [];
    for (const {index, stamp, writtenAt, logged} of this.logger.rows) {
      if (writtenAt > now) {
        break;
      }
      const reading = stamp >= since && stamp < before && logged[probe];
      if (
        reading &&
        (this.rows[index] >= least ||
          (withUnfetched &&
            !polls.some(({time}) => abs(time - stamp) <= WATCHED_MS)))
      ) {
        readings.push(reading);
      }
    }
    return readings.concat(polls).sort((a, b) => a.time - b.time);
  }
}
