import {dewPoints} from 'analysis/dewPoint';
import {Card, Row} from 'components';
import {useJob} from 'hooks';
import {useCallback, useMemo, useState} from 'react';
import {strings} from 'strings';
import {runInSlices} from 'tools/steps';
import type {Kind} from 'types';
import type {ChartLine} from './types';

/** Temperature and humidity are shown together. */
export function partnerOf<Item extends {kind: Kind}>(
  main: Item | undefined,
  all: Item[],
) {
  const wanted =
    main?.kind === 'temperature'
      ? 'humidity'
      : main?.kind === 'humidity' && 'temperature';
  return all.find(({kind}) => kind === wanted);
}

/** A line with its partner and their dew point, and the switches that show those two. */
export function useClimateLines(
  main: ChartLine | undefined,
  partner: ChartLine | undefined,
) {
  const [shows, setShows] = useState({partner: true, dewPoint: false});
  const [temperature, humidity] =
    main?.unit === '°C' ? [main, partner] : [partner, main];
  const hasDewPoint = temperature?.unit === '°C' && !!humidity;
  const {value: dew} = useJob(
    useCallback(
      async ({signal}) =>
        hasDewPoint && shows.dewPoint
          ? runInSlices(dewPoints(temperature.series, humidity.series), {
              signal,
            })
          : undefined,
      [hasDewPoint, shows.dewPoint, temperature, humidity],
    ),
  );
  const lines = useMemo(
    () =>
      [
        main,
        shows.partner && partner,
        dew && {label: strings.charts.dewPoint, unit: '°C', series: dew},
      ].filter((line): line is ChartLine => !!line),
    [main, partner, shows.partner, dew],
  );
  const toggle = (name: keyof typeof shows, title: string) => (
    <Row
      role="switch"
      title={title}
      checked={shows[name]}
      onPress={() => setShows({...shows, [name]: !shows[name]})}
    />
  );
  const switches = partner && (
    <Card flush>
      {toggle('partner', strings.charts.showLine(partner.label))}
      {hasDewPoint && toggle('dewPoint', strings.charts.showDewPoint)}
    </Card>
  );
  return {lines, switches};
}
