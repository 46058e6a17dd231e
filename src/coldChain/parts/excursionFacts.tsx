import {
  describeRule,
  isMisdated,
  type Circumstances,
  findVerdict,
  type Excursion,
  type ProbeRecord,
  type Review,
  surroundings,
} from 'analysis/coldChain';
import {Card, Fact, Stack, Text} from 'components';
import {type ReactNode, useMemo} from 'react';
import {strings} from 'strings';
import {formatDateTime, formatDuration} from 'tools/format';
import type {Period, Zone} from 'types';
import {useUnit} from '../useColdChain';
import {describeExcursion, describePeak, formatMoment} from '../wording';
import {ExcursionBadges} from './excursionRow';
import {JudgedChart} from './judgedChart';

const words = strings.coldChain.excursion;
const {report} = strings;

interface Props {
  excursion: Excursion;
  zone: Zone;
}

/** `children` stand in for its times and peak. */
export function ExcursionFacts({
  zone,
  children,
  ...shown
}: Props & {reviews: Review[]; suspect: boolean; children?: ReactNode}) {
  const unit = useUnit();
  const {excursion} = shown;
  const {start, end, endedBy, peak, rule, unknownMs} = excursion;
  const when = (time: number) => formatDateTime(time, zone);
  const remarks = [
    isMisdated(start, Date.now()) && `${report.wrongDate}.`,
    endedBy !== 'inRange' && `${report.endedBy[endedBy]}.`,
    unknownMs > 0 && `${report.excursions.unknown(formatDuration(unknownMs))}.`,
  ].filter(Boolean);
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" variant="heading">
          {describeExcursion(excursion, unit)}
        </Text>
        <ExcursionBadges {...shown} />
      </Stack>
      {remarks.length > 0 && (
        <Text variant="detail" tone="muted">
          {remarks.join(' ')}
        </Text>
      )}
      {children || (
        <Stack gap="s">
          <Fact name={words.facts.start} value={when(start)} />
          {endedBy !== 'endOfData' && (
            <Fact name={words.facts.end} value={when(end)} />
          )}
          <Fact
            name={words.facts.peak}
            value={words.peak(
              describePeak(excursion, unit),
              formatMoment(peak.time, zone, start),
            )}
          />
          <Fact name={words.facts.rule} value={describeRule(rule, unit)} />
        </Stack>
      )}
    </Card>
  );
}

/** A stretch with some time on both sides. */
export function StretchChart({
  around: {start, end},
  zone,
  record,
  circumstances,
  label,
}: {
  around: Period;
  zone: Zone;
  record: ProbeRecord;
  circumstances: Required<Circumstances>;
  label: string;
}) {
  const {period, judgement} = useMemo(() => {
    const wider = surroundings({start, end}, circumstances.now);
    return {
      period: wider,
      judgement: findVerdict(record, wider, circumstances),
    };
  }, [record, start, end, circumstances]);
  return (
    <Card>
      <JudgedChart {...{record, judgement, label, period, zone}} />
    </Card>
  );
}
