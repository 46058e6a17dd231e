import {
  type Circumstances,
  findDays,
  VERDICT_TONES,
  VERDICTS,
  type ProbeRecord,
} from 'analysis/coldChain';
import {Card, Cluster, Icon, Line, Text, TONE_ICON} from 'components';
import {monthOf} from 'charts';
import {MonthGrid} from 'charts/ui';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import {SPACE} from 'theme';
import type {Period, Tone, Zone} from 'types';

const {verdict: verdictWords} = strings.report;

const mark = (tone: Tone) => (
  <Icon name={TONE_ICON[tone]} size={14} tone={tone} />
);

interface Props {
  record: ProbeRecord;
  zone: Zone;
  circumstances: Required<Circumstances>;
  onDay(day: Period): void;
}

/** A month at a glance: each day's verdict. */
export function MonthCard({record, zone, circumstances, onDay}: Props) {
  const {now} = circumstances;
  const [month, setMonth] = useState(() => monthOf(now, zone));
  const days = useMemo(
    () => findDays(record, month, zone, circumstances),
    [record, month, zone, circumstances],
  );
  const lookOf = ({start}: Period) => {
    const {verdict = 'noData'} =
      days.find(({day}) => day.start === start) ?? {};
    const tone = VERDICT_TONES[verdict];
    return {tone, mark: mark(tone), label: verdictWords[verdict]};
  };
  return (
    <Card style={styles.card}>
      <MonthGrid
        month={month}
        zone={zone}
        latest={now}
        lookOf={lookOf}
        onMonth={setMonth}
        onDay={onDay}
      />
      <Cluster aria-hidden gap="m" style={styles.key}>
        {VERDICTS.map(verdict => (
          <Line key={verdict} gap="xs">
            {mark(VERDICT_TONES[verdict])}
            <Text variant="caption" tone="muted">
              {verdictWords[verdict]}
            </Text>
          </Line>
        ))}
      </Cluster>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: SPACE.s, paddingTop: SPACE.s},
  key: {justifyContent: 'center', rowGap: SPACE.xs},
});
