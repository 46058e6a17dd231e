import {within, type Series} from 'analysis/series';
import {
  DEFAULT_QUIET_HOURS,
  type Night,
  type NightFit,
  type TankReport,
  type TankSetup,
} from 'analysis/tanks';
import {Banner, Card, Line, Stack, Text} from 'components';
import {useDisplay} from 'hooks';
import Svg, {Path} from 'react-native-svg';
import {strings} from 'strings';
import {usePalette} from 'theme';
import {formatDay, formatTimeOfDay} from 'tools/format';
import {HOUR} from 'tools/time';
import type {Period, Zone} from 'types';
import {lineThrough, type Pixel} from '../drawing/view';

const words = strings.tanks.leak;
const NIGHTS_SHOWN = 7;
const TRACE = {width: 96, height: 40, inset: 3};

type Fitted = Period & NightFit;
const isFitted = (night: Night): night is Fitted => 'perHour' in night;

/** How far a night's readings and line reach from the line's middle. */
function reachOf(night: Fitted, amounts: Series): number {
  const middle = (night.from + night.to) / 2;
  const values = [night.from, ...within(amounts, night).values];
  return Math.max(...values.map(value => Math.abs(value - middle)));
}

/** One night's readings and the line through them. All nights share a scale. */
function NightTrace({
  night,
  amounts,
  reach,
}: {
  night: Fitted;
  amounts: Series;
  reach: number;
}) {
  const palette = usePalette();
  const {width, height, inset} = TRACE;
  const {start, end, from, to} = night;
  const at = (time: number, value: number): Pixel => [
    inset + ((time - start) / (end - start)) * (width - 2 * inset),
    height / 2 - ((value - (from + to) / 2) / reach) * (height / 2 - inset),
  ];
  const {times, values} = within(amounts, night);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={Array.from(
          times,
          (time, index) => `${lineThrough([at(time, values[index])])}h.01`,
        ).join('')}
        stroke={palette.outline}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path
        d={lineThrough([at(start, from), at(end, to)])}
        stroke={
          night.verdict === 'falling' ? palette.tone.warning : palette.primary
        }
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

function Finding({
  report: {leak, unit},
  zone,
}: {
  report: TankReport;
  zone: Zone;
}) {
  const {rounded} = useDisplay(unit);
  if (!leak.ok) {
    return (
      <Text tone="muted">{strings.tankFindings.missing[leak.failure]}</Text>
    );
  }
  const {possible, detectablePerHour} = leak.value;
  return (
    <>
      {possible ? (
        <Banner
          tone="warning"
          title={words.possible(rounded(possible.perHour))}
          text={words.since(
            formatDay(possible.since, zone),
            rounded(possible.perHour * 24),
          )}
        />
      ) : (
        <Text>{words.notSeen}</Text>
      )}
      <Text variant="detail" tone="muted">
        {words.smallest(rounded(detectablePerHour))}
      </Text>
    </>
  );
}

interface Props {
  report: TankReport;
  setup: TankSetup;
  zone: Zone;
}

export function LeakCard({report, setup, zone}: Props) {
  const {amounts, unit, leak} = report;
  const {from, to} = setup.quietHours ?? DEFAULT_QUIET_HOURS;
  const {rounded} = useDisplay(unit);
  const nights =
    leak.ok && leak.value.possible
      ? report.nights.slice(-NIGHTS_SHOWN).reverse()
      : [];
  const reach = Math.max(
    Number.EPSILON,
    ...nights.filter(isFitted).flatMap(night => [
      reachOf(night, amounts),
      // Keeps plain noise from looking like a slope.
      (night.detectablePerHour * (night.end - night.start)) / HOUR,
    ]),
  );
  return (
    <Card title={words.title}>
      <Finding report={report} zone={zone} />
      {nights.length > 0 && (
        <Text role="heading" variant="label">
          {words.nights(formatTimeOfDay(from), formatTimeOfDay(to))}
        </Text>
      )}
      {nights.map(night => (
        <Line key={night.start} accessible>
          <Stack fill gap="none">
            <Text variant="label">{formatDay(night.end, zone)}</Text>
            <Text
              variant="detail"
              tone={night.verdict === 'falling' ? 'warning' : 'muted'}>
              {strings.tankFindings.nights[night.verdict]}
              {night.verdict === 'falling' &&
                words.rate(rounded(night.perHour))}
            </Text>
          </Stack>
          {isFitted(night) && (
            <NightTrace night={night} amounts={amounts} reach={reach} />
          )}
        </Line>
      ))}
    </Card>
  );
}
