import {IconButton, Line, Text} from 'components';
import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {TOUCH, usePalette} from 'theme';
import {formatDate, formatMonth} from 'tools/format';
import {weekdaysInOrder} from 'tools/region';
import {daysOf} from 'tools/zone';
import type {Period, Tone, Zone} from 'types';
import {monthOf, weekdayOf} from './calendar';

const words = strings.charts;

interface DayLook {
  tone?: Tone;
  /** Below the number: an icon that says what the tone does. */
  mark?: ReactNode;
  /** Read out after the date. */
  label?: string;
}

interface Props {
  month: Period;
  zone: Zone;
  /** Days after this moment cannot be chosen. */
  latest: number;
  lookOf(day: Period): DayLook;
  onMonth(month: Period): void;
  onDay(day: Period): void;
}

/** A month's days as a calendar. */
export function MonthGrid({
  month,
  zone,
  latest,
  lookOf,
  onMonth,
  onDay,
}: Props) {
  const palette = usePalette();
  const weekdays = weekdaysInOrder();
  const turn = (months: number) => onMonth(monthOf(month.start, zone, months));
  return (
    <View>
      <Line>
        <IconButton
          repeats
          icon="chevron-left"
          label={words.previousMonth}
          onPress={() => turn(-1)}
        />
        <Text role="heading" variant="title" centered style={styles.title}>
          {formatMonth(month.start, zone)}
        </Text>
        <IconButton
          repeats
          icon="chevron-right"
          label={words.nextMonth}
          disabled={month.end > latest}
          onPress={() => turn(1)}
        />
      </Line>
      <View aria-hidden style={styles.grid}>
        {weekdays.map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            tone="muted"
            centered
            style={styles.column}>
            {words.weekdays[weekday]}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        {Array.from(
          {length: weekdays.indexOf(weekdayOf(month.start, zone))},
          (_, index) => (
            <View key={index} style={styles.column} />
          ),
        )}
        {daysOf(month, zone).map((day, index) => {
          const future = day.start > latest;
          const {tone, mark, label} = future ? ({} as DayLook) : lookOf(day);
          return (
            <Pressable
              key={day.start}
              role="button"
              aria-label={[formatDate(day.start, zone), label ?? []]
                .flat()
                .join(', ')}
              disabled={future}
              onPress={() => onDay(day)}
              style={({pressed}) => [
                styles.column,
                styles.cell,
                (pressed || future) && styles.faint,
              ]}>
              <View
                style={[
                  styles.day,
                  tone && {backgroundColor: palette.tint[tone]},
                ]}>
                <Text variant="label" tone={tone}>
                  {index + 1}
                </Text>
                {mark}
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  column: {width: '14.28%'},
  cell: {minHeight: TOUCH, padding: 2},
  day: {
    flexGrow: 1,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  faint: {opacity: 0.45},
});
