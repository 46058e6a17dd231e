import {isSuspectPeak} from 'analysis/coldChain';
import {Card, Text} from 'components';
import {useChartPeriod} from 'charts';
import type {OpenLog} from 'charts/logGate';
import type {ReactNode} from 'react';
import {strings} from 'strings';
import type {JudgedLog} from '../loneLog';
import {describeDays, verdictWords} from '../wording';
import {ExcursionRow} from './excursionRow';
import {Figures, JudgedChart} from './judgedChart';
import {ListCard} from './listCard';
import {VerdictCard} from './verdictCard';

const {report} = strings;

interface Props {
  open: OpenLog;
  judged: JudgedLog;
  /** Between the verdict and its evidence. */
  children: ReactNode;
}

export function LogVerdict({open: {file, log, zone}, judged, children}: Props) {
  const {record, judgement, period, probe, unreadable, calibrations} = judged;
  const view = useChartPeriod(period.end, period);
  return (
    <>
      <VerdictCard
        subject={file.fileName}
        {...verdictWords(judgement, describeDays(period, zone))}
      />
      {children}
      <Card>
        <JudgedChart
          record={record}
          judgement={judgement}
          label={probe}
          period={view.period}
          zone={zone}
          moves={view.moves}
        />
        <Figures judgement={judgement} />
        {calibrations.some(({from}) => from < period.end) && (
          <Text variant="detail" tone="muted">
            {strings.coldChain.log.calibrated}
          </Text>
        )}
        {log.skipped + unreadable > 0 && (
          <Text variant="detail" tone="muted">
            {strings.coldChain.log.leftOut(log.skipped, unreadable)}
          </Text>
        )}
      </Card>
      <ListCard
        title={report.excursions.title}
        items={judgement.excursions}
        renderRow={(excursion, key) => (
          <ExcursionRow
            key={key}
            excursion={excursion}
            suspect={isSuspectPeak(record.series, excursion)}
            zone={zone}
          />
        )}
      />
    </>
  );
}
