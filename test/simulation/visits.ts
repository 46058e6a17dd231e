/** When each phone is opened, and what the person does with it. */
import type {Dice} from './dice';
import {DAY, HOUR, MINUTE, SECOND, type Span} from './standards';

export type Action =
  | 'sync'
  | 'review'
  | 'check'
  | 'report'
  | 'saveSettings'
  | 'setAlertLimit'
  | 'changeProfile'
  | 'swapBackups';

export interface Visit extends Span {
  /** The second phone starts from the first one's backup. */
  phone: 0 | 1;
  isAway?: boolean;
  /** What every download of this visit is like. */
  download?: 'html' | 'halfZeros' | 'cutOff' | 'cutOffUnannounced';
  /** The share of the newest row that is written whenever the phone looks. */
  lastRowWritten?: number;
  actions: Action[];
  /** How the visit ends, unless the app is killed at one of its first changes to the disk. */
  ending: 'background' | 'closed' | 'killed';
  diskChangesToLive?: number;
}

const ACTION_SHARES: Record<Action, number> = {
  sync: 0.1,
  saveSettings: 0.3,
  setAlertLimit: 0.05,
  changeProfile: 0.05,
  swapBackups: 0.1,
  review: 0.5,
  check: 0.5,
  report: 0.15,
};

function drawVisit(dice: Dice, start: number, phone: Visit['phone']): Visit {
  const staysLong = dice.chance(0.04);
  return {
    start,
    end:
      start +
      (staysLong ? dice.whole(4, 25) * MINUTE : dice.whole(20, 70) * SECOND),
    phone,
    isAway: dice.chance(0.06),
    download: dice.chance(0.1)
      ? dice.pick('html', 'halfZeros', 'cutOff', 'cutOffUnannounced')
      : undefined,
    lastRowWritten: dice.chance(0.1)
      ? dice.pick(dice.between(0, 1), dice.between(0.8, 1))
      : undefined,
    actions: (Object.keys(ACTION_SHARES) as Action[]).filter(action =>
      dice.chance(ACTION_SHARES[action]),
    ),
    ending: dice.pick(
      'background',
      'background',
      'background',
      'closed',
      'killed',
    ),
    diskChangesToLive: dice.chance(0.08) ? dice.whole(0, 15) : undefined,
  };
}

const calmVisit = (
  start: number,
  phone: Visit['phone'],
  actions: Action[],
): Visit => ({
  start,
  end: start + 30 * SECOND,
  phone,
  actions,
  ending: 'background',
});

/** The first visit sets the device up, and each phone's last comes over a day after any trouble. */
export function drawVisits(
  dice: Dice,
  month: Span,
  probes: {upsets: (Span & {by: number})[]}[],
): Visit[] {
  const first = calmVisit(month.start + dice.whole(HOUR, 2 * DAY), 0, []);
  const times: number[] = [];
  for (
    let time = first.end;
    time < month.end;
    time += dice.whole(2 * HOUR, 5 * DAY)
  ) {
    times.push(time);
  }
  // Visits at random would seldom meet anything, so some come during an upset, and come back soon.
  for (const {start, end, by} of probes.flatMap(({upsets}) => upsets)) {
    if (Math.abs(by) >= 2 && dice.chance(0.25)) {
      const time = dice.whole(start - 5 * MINUTE, end + 10 * MINUTE);
      times.push(
        time,
        ...dice.some(1, () => time + dice.whole(3, 50) * MINUTE),
      );
    }
  }
  const hasTwoPhones = dice.chance(0.5);
  const visits = [first];
  for (const time of times.sort((a, b) => a - b)) {
    if (time > visits[visits.length - 1].end + MINUTE && time < month.end) {
      const visit = drawVisit(
        dice,
        time,
        hasTwoPhones && dice.chance(0.3) ? 1 : 0,
      );
      visit.actions = visit.actions.filter(
        action => hasTwoPhones || action !== 'swapBackups',
      );
      visits.push(visit);
    }
  }
  const last = month.end + 26 * HOUR;
  return [
    ...visits,
    calmVisit(last, 0, ['report']),
    ...(hasTwoPhones
      ? [calmVisit(last + HOUR, 1, ['swapBackups', 'report'])]
      : []),
  ];
}
