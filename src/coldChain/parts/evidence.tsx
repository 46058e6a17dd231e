import {
  judge,
  matcher,
  strayReviews,
  VERDICT_TONES,
  type Excursion,
  type Ledger,
} from 'analysis/coldChain';
import {Badge, Card, Row} from 'components';
import {useAppNavigation, useAppSelector} from 'hooks';
import {PeriodChips, useChartPeriod} from 'charts';
import {useMemo} from 'react';
import type {RootState} from 'runtime/context';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import {DAY, HOUR} from 'tools/time';
import type {Period} from 'types';
import {selectHeld, selectProbe, selectSince} from '../selectors';
import {useReviews} from '../useBacklog';
import {useZone} from '../useColdChain';
import {describeDays, verdictWords} from '../wording';
import {ExcursionRow, noteText} from './excursionRow';
import {Figures, JudgedChart} from './judgedChart';
import {ListCard} from './listCard';
import {VerdictCard} from './verdictCard';

const {report} = strings;

interface Props {
  serial: string;
  ledger: Ledger;
  now: number;
  /** Without it, a choice of period. */
  day?: Period;
}

/** After a weekend, the chart opens on all of it. A check may be a little late. */
function selectOpeningSpan(state: RootState, serial: string, now: number) {
  const alarm = selectHeld(state, serial).slice(-1)[0]?.start ?? now;
  return alarm < now - DAY ||
    selectSince(state, serial, now) < now - DAY - 6 * HOUR
    ? 'week'
    : 'day';
}

/** The chart, verdict, figures and excursions of the period in view. */
export function Evidence({serial, ledger, now, day}: Props) {
  const navigation = useAppNavigation();
  const zone = useZone(serial);
  const probe = useAppSelector(state => selectProbe(state, serial));
  const reviews = useReviews(serial);
  const span = useAppSelector(state => selectOpeningSpan(state, serial, now));
  const view = useChartPeriod(now, day ?? span);
  const {period} = view;
  const judgement = useMemo(
    () => judge(ledger, period, now),
    [ledger, period, now],
  );
  const reviewsOf = useMemo(() => matcher(reviews), [reviews]);
  const {verdict, excursions} = judgement;
  const open = (excursion: Excursion) =>
    navigation.navigate('ColdChainReview', {
      serial,
      excursions: [{...excursion, probe: probe?.key ?? ''}],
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
          ledger={ledger}
          judgement={judgement}
          label={probe?.label ?? ''}
          period={period}
          zone={zone}
          moves={day ? undefined : view.moves}
        />
        {!day && (
          <Badge tone={VERDICT_TONES[verdict]} text={report.verdict[verdict]} />
        )}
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
            title={formatDateTime(review.mark.moments[0], zone)}
            detail={noteText(review, zone)}
          />
        )}
      />
    </>
  );
}
