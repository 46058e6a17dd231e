import type {Contents, Figure, LeakCheck, TankReport} from 'analysis/tanks';
import {strings} from 'strings';
import {formatDate, formatDateTime, formatNumber} from 'tools/format';
import type {Zone} from 'types';

const {missing} = strings.tankFindings;
const LABEL_WIDTH = 11;

const worded = <Value>(
  figure: Figure<Value>,
  words: (value: Value) => string,
) =>
  figure.ok ? words(figure.value) : `No figure. ${missing[figure.failure]}`;

const describeContents = ({litres, percent, levelCm, roomLitres}: Contents) =>
  [
    litres !== null && `${formatNumber(litres, 1)} L`,
    percent !== null && `${formatNumber(percent, 1)}% full`,
    levelCm !== null && `${formatNumber(levelCm, 1)} cm deep`,
    roomLitres !== null && `room for ${formatNumber(roomLitres)} L`,
  ]
    .filter(Boolean)
    .join(', ');

/** A tank's findings as lines for a terminal. */
export function describeTank(report: TankReport, zone: Zone): string {
  const {asOf, filling, pumping, refills, unsteadyPeriods, dropped} = report;
  const amount = (value: number) =>
    formatNumber(value, value < 20 ? 1 : 0) +
    (report.unit === 'L' ? ' L' : '%');
  const time = (moment: number) => formatDateTime(moment, zone);
  const date = (moment: number) => formatDate(moment, zone);
  const describeLeak = ({possible, detectablePerHour}: LeakCheck) =>
    (possible
      ? `Possible leak of about ${amount(possible.perHour)} an hour, seen since ${date(possible.since)}`
      : 'No steady fall on three nights running') +
    `. Under ${amount(detectablePerHour)} an hour would not show`;
  const describeDays = (days: number) =>
    days < 1
      ? 'Under a day'
      : `About ${formatNumber(days)} ${days < 1.5 ? 'day' : 'days'}`;

  const sections: Record<string, string[]> = {
    'As of': asOf === null ? [] : [`${time(asOf)} (${zone.name})`],
    Holds: [worded(report.contents, describeContents)],
    Use: [
      worded(report.use, ({perDay, withinNoise}) =>
        withinNoise
          ? missing.withinNoise
          : `${amount(perDay)} a day in the last week`,
      ),
    ],
    Filling: filling
      ? [
          `${amount(filling.perHour / 60)} a minute` +
            (filling.fullAt === null
              ? ''
              : `, full at ${time(filling.fullAt)}`),
        ]
      : [],
    Left: pumping
      ? [`About ${formatNumber(pumping.hoursLeft)} h if it is not refilled`]
      : [],
    'Days left':
      filling || pumping ? [] : [worded(report.daysLeft, describeDays)],
    Leak: [worded(report.leak, describeLeak)],
    'Fast fall': report.fastFalls
      .filter(fall => !fall.undone)
      .map(fall =>
        fall.sudden
          ? `Sudden drop of ${amount(fall.amount)} or a sensor fault, ${time(fall.end)}`
          : `${amount(fall.perHour)} an hour, ${time(fall.start)} to ${time(fall.end)}`,
      ),
    Refills: refills.length
      ? refills.map(
          refill =>
            `${time(refill.end)}: ${amount(refill.amount)} ± ${amount(refill.margin)}`,
        )
      : ['None found'],
    Faults: unsteadyPeriods.map(
      ({start, end}) => `${missing.unsteady}, ${date(start)} to ${date(end)}`,
    ),
    'Left out':
      dropped.spikes + dropped.echoes + dropped.outOfRange > 0
        ? [
            `${formatNumber(dropped.spikes)} as spikes, ${formatNumber(dropped.echoes)} as echoes, ${formatNumber(dropped.outOfRange)} as outside the tank`,
          ]
        : [],
  };
  return Object.entries(sections)
    .flatMap(([label, lines]) =>
      lines.map((line, at) => (at ? '' : label).padEnd(LABEL_WIDTH) + line),
    )
    .join('\n');
}
