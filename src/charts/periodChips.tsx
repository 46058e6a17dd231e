import {Chips, type Choice} from 'components';
import {useState} from 'react';
import {strings} from 'strings';
import type {Zone} from 'types';
import {DatesSheet} from './datesSheet';
import type {ChartPeriod, Span} from './useChartPeriod';

const words = strings.charts;
const SPAN_ORDER = ['day', 'week', 'month', 'year'] as const;
const CHOICES: Choice<Span | 'dates'>[] = [
  ...SPAN_ORDER.map(value => ({value, title: words.spans[value]})),
  {value: 'dates', title: words.chooseDates},
];

export function PeriodChips({view, zone}: {view: ChartPeriod; zone: Zone}) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Chips<Span | 'dates'>
        label={words.period}
        choices={CHOICES}
        value={view.span ?? 'dates'}
        onChange={value =>
          value === 'dates' ? setPicking(true) : view.choose(value)
        }
      />
      {picking && (
        <DatesSheet
          zone={zone}
          latest={view.moves.latest}
          onChoose={view.choose}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
