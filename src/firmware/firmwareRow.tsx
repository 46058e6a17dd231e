import {useIsFocused} from '@react-navigation/native';
import {Row} from 'components';
import {useAppNavigation, useAppSelector} from 'hooks';
import {strings} from 'strings';
import {selectOtaJob, type OtaJob} from './state';
import {describeFailure} from './wording';

const words = strings.firmware;

function stateOf(job: OtaJob) {
  switch (job.state) {
    case 'done':
      return {tone: 'good', detail: words.done} as const;
    case 'failed':
      return {
        tone: 'alarm',
        detail: describeFailure(job.failure).title,
      } as const;
    default:
      return {
        tone: 'info',
        detail: words.underWay(words.stages[job.state], job.progressPct),
      } as const;
  }
}

/** Opens Firmware, and says how an update stands until its outcome has been seen there. */
export function FirmwareRow({serial}: {serial: string}) {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const job = useAppSelector(state => isFocused && selectOtaJob(state, serial));
  return (
    <Row
      opens
      icon="chip"
      title={words.title}
      {...(job && stateOf(job))}
      onPress={() => navigation.navigate('Firmware', {serial})}
    />
  );
}
