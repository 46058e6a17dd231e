import type {AmountUnit, DayUse, Figure, Use} from 'analysis/tanks';
import {Card, Stack, Text} from 'components';
import {useState} from 'react';
import {GestureDetector} from 'react-native-gesture-handler';
import {View} from 'react-native';
import {Path, Text as Label} from 'react-native-svg';
import {strings} from 'strings';
import {usePalette} from 'theme';
import {formatDate, formatDay} from 'tools/format';
import type {Zone} from 'types';
import {valueAxis} from 'charts';
import {AXIS_WIDTH, useChartGestures, ValueLabels} from 'charts/ui';
import {useDisplay} from 'hooks/useDisplay';
import {Canvas, useLabels, useWidth} from '../drawing/canvas';
import {dayNote, figureText, usedText} from '../wording';

const words = strings.tanks.use;
const TOP = 8;
const BOTTOM = 138;
const LABEL_SPACING = 56;
const WIDEST_BAR = 28;

interface Props {
  days: DayUse[];
  use: Figure<Use>;
  unit: AmountUnit;
  zone: Zone;
}

const usedOn = ({used}: DayUse) => (used.ok ? used.value : 0);

function Bars({days, use, unit, zone}: Props) {
  const palette = usePalette();
  const size = useWidth();
  const {grown, small} = useLabels();
  const height = BOTTOM + 22 * grown;
  const display = useDisplay(unit);
  const [pickedStart, pick] = useState<number>();
  const picked = days.find(({start}) => start === pickedStart);
  const slot = (size.width - AXIS_WIDTH) / days.length;
  const middle = (index: number) => AXIS_WIDTH + (index + 0.5) * slot;
  const gesture = useChartGestures({
    onPoint: x => pick(days[Math.floor((x - AXIS_WIDTH) / slot)]?.start),
  });
  const extent = [0, Math.max(1, ...days.map(usedOn)) * 1.05];
  const {y, ticks} = valueAxis([], {extent}, days[0], display, [TOP, BOTTOM]);

  const width = Math.min(WIDEST_BAR, slot * (slot > 3 ? 0.7 : 1));
  const barsOf = (has: (day: DayUse) => boolean) =>
    days
      .map((day, index) => {
        const top = Math.min(y(usedOn(day)), BOTTOM - 1);
        const round = Math.min(4, width / 2, BOTTOM - top);
        const corner = `a${round} ${round} 0 0 1 ${round}`;
        return day.used.ok && has(day)
          ? `M${middle(index) - width / 2} ${BOTTOM}V${top + round}${corner} ${-round}h${width - 2 * round}${corner} ${round}V${BOTTOM}Z`
          : '';
      })
      .join('');
  const labelEvery = Math.ceil((LABEL_SPACING * grown) / slot);

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          <Canvas {...size} height={height} label={words.chart}>
            <Path
              stroke={palette.divider}
              d={ticks
                .map(tick => `M${AXIS_WIDTH} ${tick.y}H${size.width}`)
                .join('')}
            />
            <Path fill={palette.primary} d={barsOf(day => !dayNote(day))} />
            <Path
              fill={palette.primary}
              opacity={0.45}
              d={barsOf(day => !!dayNote(day))}
            />
            <Path fill={palette.text} d={barsOf(day => day === picked)} />
            {use.ok && (
              <Path
                stroke={palette.text}
                strokeDasharray="4 4"
                d={`M${AXIS_WIDTH} ${y(use.value.perDay)}H${size.width}`}
              />
            )}
            <ValueLabels ticks={ticks} />
            {days.map(
              ({start}, index) =>
                index % labelEvery === 0 &&
                middle(index) < size.width - 18 * grown && (
                  <Label
                    key={start}
                    {...small}
                    x={middle(index)}
                    y={height - 4 * grown}
                    textAnchor="middle"
                    fill={palette.subtle}>
                    {formatDay(start, zone)}
                  </Label>
                ),
            )}
          </Canvas>
        </View>
      </GestureDetector>
      <Text
        aria-live="polite"
        variant={picked ? 'label' : 'detail'}
        tone={picked ? undefined : 'muted'}>
        {picked
          ? [
              formatDate(picked.start, zone),
              picked.used.ok && usedText(picked.used.value, display),
              dayNote(picked),
            ]
              .filter(Boolean)
              .join(' · ')
          : words.hint}
      </Text>
    </>
  );
}

export function DailyUseCard(props: Props) {
  const {days, use, unit, zone} = props;
  const display = useDisplay(unit);
  const known = days.filter(({used}) => used.ok);
  const [most] = [...known].sort((a, b) => usedOn(b) - usedOn(a));
  return (
    <Card title={words.title}>
      {use.ok && !use.value.withinNoise && most ? (
        <Stack gap="xs" accessible>
          <Text variant="value">
            {strings.tanks.panel.perDay(usedText(use.value.perDay, display))}
          </Text>
          <Text variant="detail" tone="muted">
            {words.summary(usedText(use.value.amount, display), days.length)}
            {days.length > 1 &&
              words.most(
                usedText(usedOn(most), display),
                formatDay(most.start, zone),
              )}
          </Text>
        </Stack>
      ) : (
        <Text tone="muted">
          {figureText(use, () => strings.tankFindings.missing.withinNoise)}
        </Text>
      )}
      {most && <Bars {...props} />}
    </Card>
  );
}
