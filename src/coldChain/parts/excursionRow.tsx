import {
  indexReviews,
  describeOutcome,
  describeReview,
  type Excursion,
  type Review,
} from 'analysis/coldChain';
import {Badge, Cluster, Row, Text} from 'components';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import {SPACE} from 'theme';
import {formatDateTime} from 'tools/format';
import type {Tone, Zone} from 'types';
import {useUnit} from '../useColdChain';
import {describeExcursion, describePeak} from '../wording';

const words = strings.coldChain.excursion;
const {report} = strings;

interface Props {
  excursion: Excursion;
  /** Left out where only the alarm itself is of interest. */
  reviews?: Review[];
  /** Its peak looks like a fault of the probe. */
  suspect?: boolean;
}

const toneOf = ({alarm, possibleAlarm}: Excursion): Tone =>
  alarm ? 'alarm' : possibleAlarm ? 'warning' : 'muted';

export function ExcursionBadges({excursion, reviews, suspect}: Props) {
  const state =
    excursion.alarm && reviews && indexReviews(reviews).stateOf(excursion);
  const reviewed = state === 'reviewed';
  return (
    <Cluster gap="xs" style={styles.below}>
      <Badge
        tone={toneOf(excursion)}
        text={
          excursion.alarm && reviews && !reviewed
            ? report.notReviewed
            : describeOutcome(excursion)
        }
      />
      {reviewed && <Badge tone="info" icon="check" text={words.reviewed} />}
      {state === 'outgrown' && <Badge tone="warning" text={words.outgrown} />}
      {excursion.endedBy === 'endOfData' && (
        <Badge tone="warning" text={report.excursions.open} />
      )}
      {suspect && <Badge tone="warning" text={report.suspect} />}
    </Cluster>
  );
}

export function ExcursionRow({
  zone,
  onPress,
  ...shown
}: Props & {zone: Zone; onPress?(): void}) {
  const unit = useUnit();
  const {excursion, reviews} = shown;
  const latest = reviews?.[reviews.length - 1];
  return (
    <Row
      opens={!!onPress}
      title={describeExcursion(excursion, unit)}
      detail={words.brief(
        formatDateTime(excursion.start, zone),
        describePeak(excursion, unit),
      )}
      onPress={onPress}>
      <ExcursionBadges {...shown} />
      {latest && (
        <Text variant="detail" numberOfLines={4} style={styles.below}>
          {describeReview(
            latest,
            time => formatDateTime(time, zone),
            excursion,
          )}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({below: {marginTop: SPACE.xs}});
