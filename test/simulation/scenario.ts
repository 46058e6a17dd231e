/** What happens to a logger and its probes in one month. Times are true ones. */
import {createDice, type Dice} from './dice';
import {
  DAY,
  HOUR,
  MINUTE,
  SECOND,
  type Span,
  type StandardId,
} from './standards';
import {drawVisits} from './visits';

/** The temperature moves `by` so many degrees over the span, and then recovers. */
export type Upset = Span & {by: number; recoveryMs: number};

export interface Probe {
  key: string;
  /** Null for one that lies on a shelf. */
  standard: StandardId | null;
  usual: number;
  decimals: number;
  upsets: Upset[];
  stuck: Span[];
  silent: Span[];
}

/** The time between two starts of the logger. */
export interface Boot extends Span {
  intervalMs: number;
  /** Rows are written this long after each whole interval. */
  phaseMs: number;
  /** How far its clock is ahead at the start of the month. */
  aheadMs: number;
}

export type Scenario = ReturnType<typeof drawScenario>;

/** Each with a Sunday on which its clocks change, if they do. */
const ZONES = [
  ['Europe/Berlin', '2026-03-29'],
  ['Europe/Berlin', '2026-10-25'],
  ['Europe/London', '2026-03-29'],
  ['America/Chicago', '2026-03-08'],
  ['America/Chicago', '2026-11-01'],
  ['Australia/Sydney', '2026-04-05'],
  ['Asia/Kolkata', '2026-06-07'],
  ['UTC', '2026-12-27'],
];

const USUAL: Record<StandardId, number> = {
  'vaccine-fridge': 4.8,
  'who-fridge': 4.8,
  'vaccine-freezer': -24,
  'food-chilled': 2,
  'food-frozen': -23,
};

function spanIn(dice: Dice, month: Span, least: number, most: number): Span {
  const start = dice.whole(month.start, month.end);
  return {start, end: start + dice.whole(least, most)};
}

function drawProbe(
  dice: Dice,
  month: Span,
  index: number,
  {isHealthy, powerCuts}: {isHealthy: boolean; powerCuts: Span[]},
): Probe {
  const standard = dice.pick(
    'vaccine-fridge',
    ...(Object.keys(USUAL) as StandardId[]),
  );
  const doors = (most: number, least: number, warmest: number) =>
    dice.some(most, () => ({
      ...spanIn(dice, month, MINUTE, 12 * MINUTE),
      by: dice.between(least, warmest),
      recoveryMs: dice.whole(5 * MINUTE, 25 * MINUTE),
    }));
  const trouble = <Item>(share: number, make: () => Item) =>
    !isHealthy && dice.chance(share) ? [make(), ...dice.some(1, make)] : [];
  const isOnShelf = index > 0 && dice.chance(0.1);
  return {
    key: `t${index + 1}`,
    standard: isOnShelf ? null : standard,
    usual: isOnShelf ? 21 : USUAL[standard],
    decimals: dice.pick(1, 1, 2),
    upsets: [
      ...doors(40, 0.3, 1.6),
      ...doors(isHealthy ? 0 : 6, 2, 12),
      ...powerCuts.map(cut => ({
        ...cut,
        by: dice.between(4, 18),
        recoveryMs: HOUR,
      })),
      ...trouble(0.4, () => ({
        ...spanIn(dice, month, 20 * MINUTE, 5 * HOUR),
        by: -dice.between(2, 9),
        recoveryMs: 30 * MINUTE,
      })),
    ],
    stuck: trouble(0.2, () => spanIn(dice, month, 8 * HOUR, 4 * DAY)),
    silent: trouble(0.25, () => spanIn(dice, month, 10 * MINUTE, 12 * HOUR)),
  };
}

/** A restart may change the interval, or set the clock right. */
function drawBoots(dice: Dice, month: Span, downs: Span[], isHealthy: boolean) {
  const drawInterval = () =>
    MINUTE *
    (!isHealthy && dice.chance(0.1)
      ? dice.pick(60, 120, 180)
      : dice.pick(5, 5, 10, 10, 15, 30));
  let boot: Boot = {
    start: month.start,
    end: Infinity,
    intervalMs: drawInterval(),
    phaseMs: 0,
    aheadMs:
      dice.pick(0, dice.whole(-90, 90), dice.whole(-1500, 1500)) * SECOND,
  };
  const boots = [boot];
  const keepsPhase = dice.chance(0.5);
  for (const down of downs.sort((a, b) => a.start - b.start)) {
    if (down.start > boot.start + HOUR) {
      boot.end = down.start;
      const intervalMs =
        !isHealthy && dice.chance(0.15) ? drawInterval() : boot.intervalMs;
      const setsClock = !isHealthy && dice.chance(0.4);
      boot = {
        start: down.end,
        end: Infinity,
        intervalMs,
        phaseMs: keepsPhase
          ? 0
          : dice.whole(0, intervalMs / MINUTE - 1) * MINUTE,
        aheadMs: setsClock ? 0 : boot.aheadMs,
      };
      boots.push(boot);
    }
  }
  return boots;
}

export function drawScenario(seed: number) {
  const dice = createDice(seed);
  const [zone, sunday] = dice.pick(...ZONES);
  const start =
    Date.parse(sunday) - dice.whole(2 * 24 * 60, 40 * 24 * 60) * MINUTE;
  const month = {start, end: start + 30 * DAY};
  /** Never out of range, and well logged. Everything else may still happen to it. */
  const isHealthy = dice.chance(0.3);

  const powerCuts = dice.some(isHealthy ? 0 : 3, () =>
    spanIn(dice, month, 30 * MINUTE, dice.pick(3, 20) * HOUR),
  );
  const probes = Array.from({length: dice.whole(1, 3)}, (_, index) =>
    drawProbe(dice, month, index, {isHealthy, powerCuts}),
  );
  const hasBattery = dice.chance(0.7);
  const restartAt = (time: number) => ({
    start: time,
    end: time + dice.whole(20, 50) * SECOND,
  });
  const downs = [
    ...dice.some(3, () => restartAt(dice.whole(month.start, month.end))),
    // The logger restarts when the mains come back, so with the fridge at its warmest.
    ...powerCuts.flatMap(cut =>
      hasBattery ? dice.some(1, () => restartAt(cut.end)) : cut,
    ),
    ...dice.some(isHealthy ? 0 : 1, () =>
      spanIn(dice, month, 10 * MINUTE, 9 * HOUR),
    ),
  ];
  const rotation = dice.pick('daily', 'weekly', 'monthly', 'never', 'ring');
  return {
    seed,
    zone,
    month,
    isHealthy,
    probes,
    boots: drawBoots(dice, month, downs, isHealthy),
    /** How much its clock gains each day. */
    gainMs: dice.whole(-4, 4) * SECOND,
    /** How often it takes the reading that a poll gets. */
    sampleMs: dice.pick(5, 10, 60) * SECOND,
    stamps: dice.pick('utcStated', 'offsetStated', 'utc', 'local', 'local'),
    rotation,
    newFileAtBoot: rotation !== 'ring' && dice.chance(0.5),
    /** How far back its card goes. */
    keptMs:
      rotation === 'ring' || (rotation === 'daily' && dice.chance(0.3))
        ? (isHealthy ? 16 : dice.whole(2, 12)) * DAY
        : Infinity,
    namesLastProbeLate: dice.chance(0.2),
    refreshSeconds: dice.pick(5, 10, 30),
    visits: drawVisits(dice, month, probes),
  };
}
