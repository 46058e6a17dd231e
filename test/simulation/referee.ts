/** Holds what one phone says against the oracle. */
import {Knowledge, type Certainty, type Scope} from './knowledge';
import type {Logger} from './logger';
import {
  beyond,
  findAlarms,
  findUnobserved,
  type Alarm,
  type Excursion,
  type Terms,
} from './oracle';
import {
  DAY,
  HOLD_INTERVALS,
  isWithin,
  MINUTE,
  OUTGROWS,
  overlapMs,
  type Side,
  type Span,
} from './standards';

export type FaultKind =
  | 'falseGreen'
  | 'missed'
  | 'invented'
  | 'notifiedWrongly'
  | 'wrongFigures'
  | 'appError';

/** An entry of the phone's alert list. */
export interface ListedAlert {
  probe: number;
  kind: Alarm['kind'];
  start: number;
  end: number | null;
  peak: number;
}

/** Clocks and thinned polls blur the edge of a period by this much. */
const BLUR_MS = MINUTE;
/** Far enough back for any delay, or a stuck probe, to be seen whole. */
const LEAD_MS = 3 * DAY;

const text = (time: number | null) =>
  time === null || !Number.isFinite(time)
    ? String(time)
    : new Date(time).toISOString().slice(5, 19);
const spanText = ({start, end}: {start: number; end: number | null}) =>
  `${text(start)} to ${text(end)}`;
const alarmText = (probe: number, alarm: Alarm | ListedAlert) =>
  `t${probe + 1} ${alarm.kind} ${spanText(alarm)} at ${alarm.peak}`;

export class Referee extends Knowledge {
  /** How many true alarms the list held at the last look, by probe and kind. */
  private listed = new Map<string, number>();
  /** The reviews that an alarm has outgrown and been notified again for. */
  private toldAgain = new Set<object>();

  constructor(
    logger: Logger,
    readonly fault: (kind: FaultKind, detail: string) => void,
  ) {
    super(logger);
  }

  private terms(probe: number, bound: Terms['bound']): Terms {
    return {
      standards: this.standards[probe]!,
      now: this.logger.clockAt(Date.now()),
      bound,
    };
  }

  get probesInUse(): number[] {
    return this.standards.flatMap((list, probe) => (list?.length ? probe : []));
  }

  get alarmsListed(): number {
    return [...this.listed.values()].reduce((sum, count) => sum + count, 0);
  }

  alarms(probe: number, certainty: Certainty, scope?: Scope): Alarm[] {
    const bound = certainty === 'possible' ? 'most' : 'least';
    return findAlarms(
      this.readings(probe, certainty, scope),
      this.terms(probe, bound),
    );
  }

  /** The longest logging interval around a span, which is how exact its figures must be. */
  private intervalAround({start, end}: Span): number {
    const {rows} = this.logger;
    const [first, last] = [start, end].map(time =>
      rows.findLastIndex(({stamp}) => stamp <= time),
    );
    return Math.max(
      ...rows
        .slice(Math.max(0, first - 1), last + 2)
        .map(row => row.intervalMs),
    );
  }

  /** Gives a function that says why a period may not be "No alarm", if so. */
  objections(probe: number, since: number) {
    const scope = {since: since - LEAD_MS};
    const written = {...scope, withUnfetched: true};
    const spansOf = (alarms: Alarm[]) =>
      alarms.flatMap(({kind, excursions}) =>
        excursions.map(span => ({...span, kind})),
      );
    const spans = spansOf([
      ...this.alarms(probe, 'sure', written).filter(
        ({kind}) => kind !== 'stuck',
      ),
      ...this.alarms(probe, 'sure', scope).filter(({kind}) => kind === 'stuck'),
    ]);
    const unobserved = findUnobserved(
      this.readings(probe, 'possible', scope),
      this.terms(probe, 'most'),
    );
    return (period: Span) => {
      const touches = (span: (typeof spans)[number]) =>
        span.kind === 'stuck'
          ? overlapMs(span, period) > 0 &&
            overlapMs(span, period) > this.intervalAround(span)
          : overlapMs(span, period) > BLUR_MS || isWithin(span.start, period);
      // A poll that outlived a kill may have ended it before the period.
      const alarm =
        spans.some(touches) &&
        spansOf(this.alarms(probe, 'possible', written)).some(touches) &&
        spans.find(touches);
      const gap = unobserved.find(span => overlapMs(span, period) > BLUR_MS);
      return alarm
        ? `${alarm.kind} ${spanText(alarm)}`
        : gap && `unobserved ${spanText(gap)}`;
    };
  }

  /** The phone says "No alarm" of a period. */
  judgeGreen(
    where: string,
    probe: number,
    period: Span,
    objection = this.objections(probe, period.start),
  ) {
    const reason = objection(period);
    if (reason) {
      this.fault(
        'falseGreen',
        `${where} t${probe + 1} ${spanText(period)}: ${reason}`,
      );
    }
  }

  /** A green row speaks for the present, so its last reading must still hold. */
  judgeFresh(probe: number, asOf: number) {
    const now = this.logger.clockAt(Date.now());
    if (
      now - asOf >
      HOLD_INTERVALS * this.intervalAround({start: asOf, end: now}) + BLUR_MS
    ) {
      this.fault(
        'falseGreen',
        `row t${probe + 1} as of ${text(asOf)}, at ${text(now)}`,
      );
    }
  }

  /** A green row also says that every alarm has been reviewed as it turned out. */
  judgeAllReviewed() {
    for (const probe of this.probesInUse) {
      const isReviewed = (kind: Side, one: Excursion) =>
        this.reviewed.some(
          seen =>
            seen.probe === probe &&
            seen.kind === kind &&
            overlapMs(one, seen) >= 0 &&
            one.end - seen.end <= OUTGROWS.ms + this.intervalAround(one) &&
            beyond(kind, one.peak, seen.peak) <= OUTGROWS.degrees + 1e-9,
        );
      // Polls that outlived a kill may join it to one that was reviewed.
      const mayBeReviewed = (kind: Side, one: Excursion) =>
        this.alarms(probe, 'possible')
          .flatMap(({excursions}) => excursions)
          .some(wider => overlapMs(wider, one) > 0 && isReviewed(kind, wider));
      for (const {kind, excursions} of this.alarms(probe, 'sure')) {
        const open = excursions.find(
          one =>
            kind !== 'stuck' &&
            !isReviewed(kind, one) &&
            !mayBeReviewed(kind, one),
        );
        if (open) {
          this.fault(
            'falseGreen',
            `row t${probe + 1}: not reviewed ${kind} ${spanText(open)} at ${open.peak}`,
          );
        }
      }
    }
  }

  noteReview(): void {
    for (const probe of this.probesInUse) {
      for (const {kind, excursions} of this.alarms(probe, 'possible')) {
        this.reviewed.push(
          ...excursions.map(one => ({...one, probe, kind: kind as Side})),
        );
      }
    }
  }

  /** The periods of a report. Says of each whether it is surely clean, and whether it is green. */
  judgeReport(probe: number, findings: {period: Span; verdict: string}[]) {
    const objection = this.objections(probe, -Infinity);
    const possible = this.alarms(probe, 'possible');
    const alarms = possible.filter(({kind}) => kind !== 'stuck');
    const doubtful = [
      ...possible,
      ...findUnobserved(
        this.readings(probe, 'sure'),
        this.terms(probe, 'least'),
      ),
    ];
    return findings.map(({period, verdict}) => {
      if (verdict === 'noAlarm') {
        this.judgeGreen('report', probe, period, objection);
      } else if (
        verdict === 'alarm' &&
        !alarms.some(one => overlapMs(one, period) > -this.intervalAround(one))
      ) {
        this.fault(
          'invented',
          `report t${probe + 1} ${spanText(period)} says Alarm`,
        );
      }
      return {
        isClean: !doubtful.some(span => overlapMs(span, period) >= 0),
        isGreen: verdict === 'noAlarm',
      };
    });
  }

  /** An alert's figures lie within one logging interval of what the phone holds. */
  private judgeFigures(
    alert: ListedAlert,
    truths: Alarm[],
    isSettled: boolean,
  ) {
    const slack = this.intervalAround(truths[0]);
    const fits = (figure: number, of: (alarm: Alarm) => number, by: number) =>
      figure >= Math.min(...truths.map(of)) - by &&
      figure <= Math.max(...truths.map(of)) + by;
    // Where it rests on polls that may be lost, or not judged yet, any part of them is right.
    const isPart =
      !isSettled &&
      truths.some(
        ({start, end, peak, kind}) =>
          kind !== 'stuck' &&
          alert.start >= start - slack &&
          (alert.end ?? end) <= end + slack &&
          beyond(kind, alert.peak, peak) <= 0,
      );
    const isRight =
      fits(alert.start, ({start}) => start, slack) &&
      fits(alert.peak, ({peak}) => peak, 1e-9) &&
      truths.some(({isOpen}) => isOpen === (alert.end === null)) &&
      (alert.end === null || fits(alert.end, ({end}) => end, slack));
    if (!isRight && !isPart) {
      const right = truths.map(
        one => alarmText(alert.probe, one) + (one.isOpen ? ', open' : ''),
      );
      this.fault(
        'wrongFigures',
        `${alarmText(alert.probe, alert)} for ${right.join(' or ')}`,
      );
    }
  }

  /**
   * The list holds each alarm once and nothing else, and since the last look
   * each new one was notified once. What a restore brings need not be again.
   * One that is longer or worse than was signed may be notified once more for that review.
   */
  judgeAlerts(
    alerts: ListedAlert[],
    notified: Pick<ListedAlert, 'probe' | 'kind'>[],
    {hasRestored = false} = {},
  ) {
    for (const probe of this.probesInUse) {
      const [sure, possible] = [
        this.alarms(probe, 'sure'),
        this.alarms(probe, 'possible'),
      ];
      const settled = this.alarms(probe, 'settled');
      // One that only just outlasts its delay, on a phone that lost the doubtful readings.
      const marginal = findAlarms(
        this.readings(probe, 'sure'),
        this.terms(probe, 'most'),
      );
      for (const kind of ['low', 'high', 'stuck'] as const) {
        const isOurs = (one: Pick<ListedAlert, 'probe' | 'kind'>) =>
          one.probe === probe && one.kind === kind;
        const own = alerts.filter(isOurs);
        const meets = (alert: ListedAlert, alarm: Alarm) =>
          alarm.kind === kind &&
          overlapMs({...alert, end: alert.end ?? Infinity}, alarm) >= 0;
        for (const alert of own) {
          const truths = [sure, possible, settled, marginal]
            .flat()
            .filter(alarm => meets(alert, alarm));
          if (truths.length === 0) {
            this.fault('invented', alarmText(probe, alert));
          } else {
            // A reading that the phone only may hold can have cleared it, after the last that it must.
            const cleared = possible.filter(
              alarm =>
                !alarm.isOpen &&
                meets(alert, alarm) &&
                truths.some(({end}) => end > alarm.end),
            );
            for (const {end: before} of cleared) {
              truths.push(
                ...this.alarms(probe, 'sure', {before})
                  .filter(alarm => meets(alert, alarm))
                  .map(alarm => ({...alarm, isOpen: false})),
              );
            }
            this.judgeFigures(
              alert,
              truths,
              settled.some(alarm => meets(alert, alarm)),
            );
          }
        }
        for (const alarm of sure.filter(one => one.kind === kind)) {
          const count = own.filter(alert => meets(alert, alarm)).length;
          const pieces = possible.filter(
            one => one.kind === kind && overlapMs(one, alarm) >= 0,
          ).length;
          if (count === 0 && pieces > 0) {
            this.fault('missed', alarmText(probe, alarm));
          } else if (count > Math.max(1, pieces)) {
            this.fault(
              'notifiedWrongly',
              `${count} alerts for ${alarmText(probe, alarm)}`,
            );
          }
        }
        const name = `t${probe + 1} ${kind}`;
        const news = own.length - (this.listed.get(name) ?? 0);
        let told = notified.filter(isOurs).length;
        for (const signed of this.signed.filter(isOurs)) {
          const hasOutgrown = (one: Alarm) =>
            one.kind === kind &&
            overlapMs(one, signed) >= 0 &&
            (one.end - one.start > signed.durationMs ||
              one.peak !== signed.peak);
          if (
            told > Math.max(0, news) &&
            !this.toldAgain.has(signed) &&
            possible.some(hasOutgrown)
          ) {
            this.toldAgain.add(signed);
            told--;
          }
        }
        this.listed.set(name, own.length);
        if (
          hasRestored ? told > Math.max(0, news) : told !== Math.max(0, news)
        ) {
          this.fault(
            'notifiedWrongly',
            `${name}: told of ${told}, for ${news} new`,
          );
        }
      }
    }
  }
}
