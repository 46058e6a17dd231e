import {displayOf} from 'analysis/display';
import {
  formatCoverage,
  isForVaccines,
  limitsOf,
  type Finding,
  type Judgement,
  type ProbeRecord,
} from 'analysis/coldChain';
import {Fact, Stack} from 'components';
import {Chart, type ChartMarks} from 'charts/ui';
import {useMemo, type ComponentProps} from 'react';
import {strings} from 'strings';
import {formatDuration} from 'tools/format';
import {useUnit} from '../useColdChain';

const {figures} = strings.report;

function marksOf({profiles, excursions}: Finding): ChartMarks {
  return {
    bands: profiles.map(({profile, ...during}) => ({
      low: profile.minC,
      high: profile.maxC,
      during,
    })),
    limits: profiles.flatMap(({profile, ...during}) =>
      profile.rules.map(({limit}) => ({value: limit, during})),
    ),
    spans: excursions.map(during => ({
      during,
      tone: during.alarm ? 'alarm' : 'warning',
    })),
  };
}

type Props = Pick<ComponentProps<typeof Chart>, 'period' | 'zone' | 'moves'> & {
  record: ProbeRecord;
  judgement: Finding;
  label: string;
};

/** The readings with the storage range, the alarm limits and the excursions. */
export function JudgedChart({record, judgement, label, ...view}: Props) {
  const {series} = record;
  const lines = useMemo(() => [{label, unit: '°C', series}], [label, series]);
  const marks = useMemo(() => marksOf(judgement), [judgement]);
  return <Chart hideStats lines={lines} marks={marks} {...view} />;
}

export function Figures({judgement}: {judgement: Judgement}) {
  const unit = useUnit();
  const {min, max, meanC, mktC, profiles, coverage, coveredMs} = judgement;
  const limits = limitsOf(profiles.map(({profile}) => profile));
  const degrees = (celsius: number) =>
    displayOf('°C', unit).text(celsius, limits);
  if (!min || !max || meanC === null) {
    return null;
  }
  return (
    <Stack gap="s">
      <Fact name={figures.min} value={degrees(min.value)} />
      <Fact name={figures.max} value={degrees(max.value)} />
      <Fact name={figures.mean} value={degrees(meanC)} />
      {mktC !== null &&
        !profiles.some(({profile}) => isForVaccines(profile)) && (
          <Fact
            name={strings.coldChain.mkt(formatDuration(coveredMs))}
            value={degrees(mktC)}
          />
        )}
      <Fact
        name={figures.outside}
        value={formatDuration(judgement.outsideMs)}
      />
      {coverage < 1 && (
        <Fact name={figures.coverage} value={formatCoverage(coverage)} />
      )}
    </Stack>
  );
}
