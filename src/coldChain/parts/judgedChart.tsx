import {
  formatCoverage,
  formatTemperature,
  limitsOf,
  type Judgement,
  type Ledger,
} from 'analysis/coldChain';
import {Fact, Stack} from 'components';
import {Chart, type ChartMarks} from 'charts';
import {useMemo, type ComponentProps} from 'react';
import {strings} from 'strings';
import {formatDuration} from 'tools/format';
import {useUnit} from '../useColdChain';

const {figures} = strings.report;

function marksOf({terms, excursions}: Judgement): ChartMarks {
  return {
    bands: terms.map(({profile, ...during}) => ({
      low: profile.minC,
      high: profile.maxC,
      during,
    })),
    limits: terms.flatMap(({profile, ...during}) =>
      profile.rules.map(({limitC}) => ({value: limitC, during})),
    ),
    spans: excursions.map(during => ({
      during,
      tone: during.alarm ? 'alarm' : 'warning',
    })),
  };
}

type Props = Pick<ComponentProps<typeof Chart>, 'period' | 'zone' | 'moves'> & {
  ledger: Ledger;
  judgement: Judgement;
  label: string;
};

/** The readings with the storage range, the alarm limits and the excursions. */
export function JudgedChart({ledger, judgement, label, ...view}: Props) {
  const {series} = ledger;
  const lines = useMemo(() => [{label, unit: '°C', series}], [label, series]);
  const marks = useMemo(() => marksOf(judgement), [judgement]);
  return <Chart hideStats lines={lines} marks={marks} {...view} />;
}

export function Figures({judgement}: {judgement: Judgement}) {
  const unit = useUnit();
  const {min, max, meanC, mktC, terms, coverage, coveredMs} = judgement;
  const limits = limitsOf(terms.map(({profile}) => profile));
  const degrees = (celsius: number) => formatTemperature(celsius, unit, limits);
  if (!min || !max || meanC === null) {
    return null;
  }
  return (
    <Stack gap="s">
      <Fact name={figures.min} value={degrees(min.value)} />
      <Fact name={figures.max} value={degrees(max.value)} />
      <Fact name={figures.mean} value={degrees(meanC)} />
      {mktC !== null && (
        <Fact
          name={strings.coldChain.mkt(formatDuration(coveredMs))}
          value={degrees(mktC)}
        />
      )}
      <Fact
        name={figures.outside}
        value={formatDuration(judgement.outsideMs)}
      />
      <Fact name={figures.coverage} value={formatCoverage(coverage)} />
    </Stack>
  );
}
