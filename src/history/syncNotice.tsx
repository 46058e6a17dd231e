import {MAX_LOG_BYTES} from 'analysis/logs/limits';
import {Banner, Button} from 'components';
import deepEqual from 'fast-deep-equal';
import {useApp, useAppSelector} from 'hooks';
import {explain} from 'protocol/failure';
import {strings} from 'strings';
import {formatBytes} from 'tools/format';
import {ignoreFile} from './choices';
import {QuestionBanner} from './questionBanner';
import {selectSummary, selectSync, selectUnread} from './selectors';
import {isFileSource} from './state';

const words = strings.history;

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
          title={words.syncFailed}
          text={explain(failure)}
        />
      )}
      {question && <QuestionBanner serial={serial} question={question} />}
    </>
  );
}

/** Names the logs that could not be read. */
export function UnreadNotice({serial}: {serial: string}) {
  const app = useApp();
  const unread = useAppSelector(state => selectUnread(state, serial));
  const oversized = useAppSelector(
    state => selectSummary(state, serial).oversized,
  );
  return (
    <>
      {unread.map(({name, reason, message}) => (
        <Banner
          key={name}
          tone="warning"
          title={words.unread(name)}
          text={message}>
          {reason === 'notALog' && !isFileSource(serial) && (
            <Button
              kind="text"
              title={words.ignore}
              label={words.ignoreLabel(name)}
              onPress={() => ignoreFile(app, serial, name)}
            />
          )}
        </Banner>
      ))}
      {oversized !== undefined && (
        <Banner
          tone="warning"
          title={words.unread(oversized)}
          text={words.oversized(formatBytes(MAX_LOG_BYTES))}
        />
      )}
    </>
  );
}
