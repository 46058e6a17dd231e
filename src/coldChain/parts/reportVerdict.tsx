import {adviseOn, VERDICT_TONES} from 'analysis/coldChain';
import {gatherReport} from 'analysis/reports/facts';
import {Banner} from 'components';
import {useApp, useAppSelector, useJob} from 'hooks';
import {selectEvaluationState} from 'monitors';
import {useCallback} from 'react';
import {strings} from 'strings';
import {runInSlices} from 'tools/steps';
import type {Period} from 'types';
import {readReportInput} from '../reportInput';
import {VerdictCard} from './verdictCard';

interface Props {
  source: string;
  period: Period;
  subject: string;
}

/** What the report on a period will say of all a source's probes. */
export function ReportVerdict({source, period: {start, end}, subject}: Props) {
  const app = useApp();
  const {revision, status} = useAppSelector(state =>
    selectEvaluationState(state, source),
  );
  const {value, failed} = useJob(
    useCallback(
      async ({signal}) => {
        if (revision === 0) {
          return undefined;
        }
        const input = await readReportInput(
          app,
          source,
          {start, end},
          {signal},
        );
        return {
          start,
          end,
          report: input && (await runInSlices(gatherReport(input), {signal})),
        };
      },
      [app, source, start, end, revision],
    ),
  );
  if (failed || status === 'failed') {
    return <Banner tone="warning" {...strings.coldChain.headline.unreadable} />;
  }
  if (!value || value.start !== start || value.end !== end) {
    return null;
  }
  if (!value.report) {
    return <Banner tone="warning" text={strings.coldChain.report.noProbe} />;
  }
  const {verdict, reasons} = value.report;
  return (
    <VerdictCard
      subject={subject}
      tone={VERDICT_TONES[verdict]}
      title={strings.report.verdict[verdict]}
      lines={[...reasons, ...adviseOn(value.report)]}
    />
  );
}
