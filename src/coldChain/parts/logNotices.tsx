import {Banner, Button, ProgressBar} from 'components';
import {useAppNavigation, useAppSelector} from 'hooks';
import {selectSummary, selectSync} from 'history';
import {SyncNotice, UnreadNotice} from 'history/ui';
import {strings} from 'strings';
import {type Probe, selectHasLog} from '../selectors';

const {history} = strings;
const words = strings.coldChain.liveOnly;

/** Whatever keeps the device's log from being judged, with the way out. */
export function LogNotices({serial, probe}: {serial: string; probe: Probe}) {
  const navigation = useAppNavigation();
  const {progress, question} = useAppSelector(state =>
    selectSync(state, serial),
  );
  const unmatched = useAppSelector(state => {
    return selectSummary(state, serial).columns.length > 0 &&
      !selectHasLog(state, serial, probe.key)
      ? probe.series?.label
      : undefined;
  });
  return (
    <>
      {progress !== null && (
        <ProgressBar label={history.syncing} fraction={progress || undefined} />
      )}
      <SyncNotice serial={serial} />
      <UnreadNotice serial={serial} />
      {!question && unmatched !== undefined && (
        <Banner tone="warning" text={words.text(unmatched)}>
          <Button
            kind="text"
            title={words.match}
            onPress={() => navigation.navigate('HistorySettings', {serial})}
          />
        </Banner>
      )}
    </>
  );
}
