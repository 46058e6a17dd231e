import {
  type Circumstances,
  describeReview,
  describeVerdict,
  reviewsOfStandstill,
  figuresOf,
  findVerdict,
  indexReviews,
  isSuspectPeak,
  strayReviews,
  VERDICT_TONES,
  type Excursion,
  type ProbeRecord,
} from 'analysis/coldChain';
import {Badge, Card, Row} from 'components';
import {useAppNavigation, useJob} from 'hooks';
import type {useChartPeriod} from 'charts/ui';
import {useCallback, useMemo} from 'react';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import type {Period} from 'types';
import {nameOfProbe, type Probe} from '../selectors';
import {runInSlices} from 'tools/steps';
import {useUnit, useZone} from '../useColdChain';
import {describeStandstill} from '../wording';
import {ExcursionRow} from './excursionRow';
import {Figures, JudgedChart} from './judgedChart';
import {ListCard} from './listCard';

const {report, coldChain: words} = strings;

interface Props {
  serial: string;
  record: ProbeRecord;
  probe: Probe;
  circumstances: Required<Circumstances>;
  period: Period;
  /** With them the chart can be moved, and the verdict on what it shows stands under it. */
  moves?: ReturnType<typeof useChartPeriod>['moves'];
}

/** The chart, figures and excursions of a period. */
export function Evidence({
  serial,
  probe,
  record,
  circumstances,
  period,
  moves,
}: Props) {
  const navigation = useAppNavigation();
  const unit = useUnit();
  const zone = useZone(serial);
  const {reviews} = circumstances;
  const when = (time: number) => formatDateTime(time, zone);
  const judgement = useMemo(
    () => findVerdict(record, period, circumstances),
    [record, period, circumstances],
  );
  const reviewsOf = useMemo(() => indexReviews(reviews).of, [reviews]);
  // Over a year they take too long for one frame of a pan.
  const {value: figures} = useJob(
    useCallback(
      job =>
        runInSlices(figuresOf(record.series, judgement), {signal: job.signal}),
      [record, judgement],
    ),
  );
  const {verdict, excursions, stuck, accepted} = judgement;
  const open = (excursion: Excursion) =>
    navigation.navigate('ColdChainReview', {
      serial,
      probe: probe.key,
      excursions: [excursion],
    });
  return (
    <>
      <Card>
        <JudgedChart
          record={record}
          judgement={judgement}
          label={nameOfProbe(probe)}
          period={period}
          zone={zone}
          moves={moves}
        />
        {moves && (
          <Badge
            tone={VERDICT_TONES[verdict]}
            text={describeVerdict(judgement)}
          />
        )}
        {figures && <Figures judgement={{...judgement, ...figures}} />}
      </Card>
      <ListCard
        title={words.excursion.title}
        items={excursions}
        empty={verdict === 'noData' ? undefined : words.excursion.none}
        renderRow={(excursion, key) => (
          <ExcursionRow
            key={key}
            excursion={excursion}
            reviews={reviewsOf(excursion)}
            suspect={isSuspectPeak(record.series, excursion)}
            zone={zone}
            onPress={() => open(excursion)}
          />
        )}
      />
      <ListCard
        title={words.stuck.title}
        items={[...accepted, ...stuck]}
        renderRow={(standstill, key) => (
          <Row
            key={key}
            opens
            title={describeStandstill(standstill, unit)}
            detail={[
              when(standstill.start),
              ...reviewsOfStandstill(reviews, standstill).map(review =>
                describeReview(review, when),
              ),
            ].join('\n')}
            onPress={() =>
              navigation.navigate('ColdChainReview', {
                serial,
                probe: probe.key,
                standstill,
              })
            }
          />
        )}
      />
      <ListCard
        title={report.otherNotes.title}
        items={strayReviews(judgement, reviews)}
        renderRow={(review, key) => (
          <Row
            key={key}
            title={formatDateTime(review.seen[0].at, zone)}
            detail={describeReview(review, when)}
          />
        )}
      />
    </>
  );
}
