import {
  judge,
  matcher,
  strayReviews,
  VERDICT_TONES,
  type Excursion,
  type Ledger,
  type Review,
} from 'analysis/coldChain';
import {Badge, Card, Cluster, Row, Text} from 'components';
import {PeriodChips, useChartPeriod} from 'monitoring/chart';
import {useMemo} from 'react';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import type {Zone} from 'types';
import {describeDays} from '../wording';
import {ExcursionRow, noteText} from './excursionRow';
import {Figures, JudgedChart} from './judgedChart';
import {ListCard} from './listCard';
import {MonthCard} from './monthCard';

const {report} = strings;
const APART = {justifyContent: 'space-between'} as const;

interface Props {
  ledger: Ledger;
  probe: string;
  reviews: Review[];
  zone: Zone;
  now: number;
  onOpen(excursion: Excursion): void;
}

/** The month, and the chart, figures and excursions of the day or period chosen. */
export function Evidence({ledger, probe, reviews, zone, now, onOpen}: Props) {
  const view = useChartPeriod(now, 'day');
  const {period} = view;
  const judgement = useMemo(
    () => judge(ledger, period, now),
    [ledger, period, now],
  );
  const reviewsOf = useMemo(() => matcher(reviews), [reviews]);
  const {verdict, excursions} = judgement;
  return (
    <>
      <MonthCard ledger={ledger} zone={zone} now={now} onDay={view.choose} />
      <Card>
        <Cluster style={APART}>
          <Text role="heading" variant="title">
            {describeDays(period, zone, now)}
          </Text>
          <Badge tone={VERDICT_TONES[verdict]} text={report.verdict[verdict]} />
        </Cluster>
        <JudgedChart
          ledger={ledger}
          judgement={judgement}
          label={probe}
          period={period}
          zone={zone}
          moves={view.moves}
        />
        <PeriodChips view={view} zone={zone} />
        <Figures judgement={judgement} />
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
            zone={zone}
            onPress={() => onOpen(excursion)}
          />
        )}
      />
      <ListCard
        title={report.otherNotes.title}
        items={strayReviews(judgement, reviews)}
        renderRow={(review, key) => (
          <Row
            key={key}
            title={formatDateTime(review.mark.moments[0], zone)}
            detail={noteText(review, zone)}
          />
        )}
      />
    </>
  );
}
