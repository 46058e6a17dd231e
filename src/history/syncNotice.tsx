import {Banner} from 'components';
import deepEqual from 'fast-deep-equal';
import {useAppSelector} from 'hooks';
import {explain} from 'protocol/failure';
import {strings} from 'strings';
import {QuestionBanner} from './questionBanner';
import {selectSync} from './selectors';

/** Says why readings may be missing: a sync that failed, or a question that waits. */
export function SyncNotice({serial}: {serial: string}) {
  const failure = useAppSelector(state => selectSync(state, serial).failure);
  const question = useAppSelector(
    state => selectSync(state, serial).question,
    deepEqual,
  );
  return (
    <>
      {failure && (
        <Banner
          tone="warning"
          title={strings.history.syncFailed}
          text={explain(failure)}
        />
      )}
      {question && <QuestionBanner serial={serial} question={question} />}
    </>
  );
}
