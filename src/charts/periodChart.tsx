import {Card, Waiting} from 'components';
import {useIsShort} from 'hooks';
import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {SPACE} from 'theme';
import {Chart} from './chart';
import {PeriodChips} from './periodChips';
import type {ChartPeriod} from './useChartPeriod';

interface Props extends Omit<
  ComponentProps<typeof Chart>,
  'period' | 'moves' | 'chips'
> {
  view: ChartPeriod;
  isRead: boolean;
}

/** A chart screen's chart with its choice of period. It fills a turned phone. */
export function PeriodChart({view, isRead, ...chart}: Props) {
  const fills = useIsShort();
  const chips = <PeriodChips view={view} zone={chart.zone} />;
  return (
    <>
      {!fills && chips}
      <Card style={fills && styles.tight}>
        {isRead ? (
          <Chart
            {...chart}
            period={view.period}
            moves={view.moves}
            chips={fills && chips}
          />
        ) : (
          <Waiting />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({tight: {paddingTop: SPACE.xs}});
