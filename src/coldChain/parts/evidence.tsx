import {
  type Circumstances,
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
import {useAppNavigation, useAppSelector, useJob} from 'hooks';
import {PeriodChips, useChartPeriod} from 'charts';
import {useCallback, useMemo} from 'react';
import type {RootState} from 'runtime/context';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import {DAY, HOUR} from 'tools/time';
import type {Period} from 'types';
import type {Probe} from '../selectors';
import {summaries} from '../state';
import {runInSlices} from 'tools/steps';
import {useZone} from '../useColdChain';
import {describeDays, verdictWords} from '../wording';
import {ExcursionRow, noteText} from './excursionRow';
import {Figures, JudgedChart} from './judgedChart';
import {ListCard} from './listCard';
import {VerdictCard} from './verdictCard';

const {report} = strings;

interface Props {
  serial: string;
  record: ProbeRecord;
  probe: Probe;
  circumstances: Required<Circumstances>;
  /** Without it, a choice of period. */
  day?: Period;
}

/** After a weekend, the chart opens on all of it. A check may be a little late. */
function selectOpeningSpan(
  state: RootState,
  serial: string,
  {key}: Probe,
  now: number,
) {
  const {newestUnreviewed, since = now} =
    summaries.one(state, serial)?.probes.find(({reading}) => reading === key) ??
    {};
  return (newestUnreviewed?.start ?? now) < now - DAY ||
    since < now - DAY - 6 * HOUR
    ? 'week'
    : 'day';
}

/** The chart, verdict, figures and excursions of the period in view. */
export function Evidence({serial, probe, record, circumstances, day}: Props) {
  const navigation = useAppNavigation();
  const zone = useZone(serial);
  const {now, reviews} = circumstances;
  const span = useAppSelector(state =>
    selectOpeningSpan(state, serial, probe, now),
  );
  const view = useChartPeriod(now, day ?? span);
  const {period} = view;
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
  const {verdict, excursions} = judgement;
  const open = (excursion: Excursion) =>
    navigation.navigate('ColdChainReview', {
      serial,
      probe: probe.key,
      excursions: [excursion],
    });
  return (
    <>
      {day ? (
        <VerdictCard
          subject={describeDays(period, zone, now)}
          {...verdictWords(judgement)}
        />
      ) : (
        <PeriodChips view={view} zone={zone} />
      )}
      <Card>
        <JudgedChart
          record={record}
          judgement={judgement}
          label={probe.series?.label ?? ''}
          period={period}
          zone={zone}
          moves={day ? undefined : view.moves}
        />
        {!day && (
          <Badge tone={VERDICT_TONES[verdict]} text={report.verdict[verdict]} />
        )}
        {figures && <Figures judgement={{...judgement, ...figures}} />}
      </Card>
      <ListCard
        title={report.excursions.title}
        items={excursions}
        empty={
          verdict === 'noData' ? undefined : strings.coldChain.excursion.none
        }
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
        title={report.otherNotes.title}
        items={strayReviews(judgement, reviews)}
        renderRow={(review, key) => (
          <Row
            key={key}
            title={formatDateTime(review.seen[0].at, zone)}
            detail={noteText(review, zone)}
          />
        )}
      />
    </>
  );
}
