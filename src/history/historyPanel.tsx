import {
  Banner,
  Button,
  Card,
  Cluster,
  IconButton,
  ProgressBar,
  Row,
  Stack,
  Text,
  useSnackbar,
} from 'components';
import {timeAgo} from 'devices';
import {useApp, useAppNavigation, useAppSelector, useNow} from 'hooks';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import {formatDate, formatDuration} from 'tools/format';
import {MINUTE} from 'tools/time';
import {localZone} from 'tools/zone';
import {LogOnlyRows} from './logOnlyRows';
import {
  selectDrift,
  selectRecordDoubts,
  selectSummary,
  selectSync,
} from './selectors';
import {cancelSync, syncNow} from './sync';
import {SyncNotice, UnreadNotice} from './syncNotice';

const words = strings.history;

/** How the device's sync stands, in words, and the way to start or cancel it. */
function useSync(serial: string) {
  const app = useApp();
  const say = useSnackbar();
  const now = useNow(MINUTE / 2);
  const {progress, lastSyncAt} = useAppSelector(state =>
    selectSync(state, serial),
  );
  const since = useAppSelector(state =>
    Math.min(...selectSummary(state, serial).columns.map(({first}) => first)),
  );
  const sync = async () => {
    const result = await syncNow(app, serial);
    if (result.ok) {
      const doubts = selectRecordDoubts(app.getState(), serial);
      say(
        doubts.includes('logUnread')
          ? words.notAllRead
          : words.taken(result.value.files),
      );
    }
  };
  const unsynced = since < Infinity ? words.notSyncedHere : words.neverSynced;
  const synced =
    lastSyncAt === null ? unsynced : words.synced(timeAgo(lastSyncAt, now));
  const empty = lastSyncAt === null ? words.firstSync : words.noLog;
  const isSyncing = progress !== null;
  return {
    state: isSyncing ? words.syncing : synced,
    holds:
      since < Infinity ? words.since(formatDate(since, localZone())) : empty,
    bar: isSyncing && (
      <ProgressBar label={words.syncing} fraction={progress || undefined} />
    ),
    action: isSyncing
      ? ({
          icon: 'close',
          label: words.cancelSync,
          onPress: () => cancelSync(app, serial),
        } as const)
      : ({icon: 'sync', label: words.sync, onPress: sync} as const),
  };
}

/** Whatever may keep readings out of the record, or put them at the wrong time. */
function HistoryNotices({serial}: {serial: string}) {
  const drift = useAppSelector(state => selectDrift(state, serial));
  return (
    <>
      <SyncNotice serial={serial} />
      <UnreadNotice serial={serial} />
      {drift !== null && (
        <Banner
          tone="info"
          icon="clock-alert-outline"
          title={words.drift(formatDuration(Math.abs(drift)), drift > 0)}
          text={words.driftText}
        />
      )}
    </>
  );
}

/** Heads the History screen. */
export function SyncCard({serial}: {serial: string}) {
  const {state, holds, bar, action} = useSync(serial);
  return (
    <Card>
      <Cluster gap="m">
        <Stack gap="xs" style={styles.words}>
          <Text variant="title">{state}</Text>
          <Text variant="detail" tone="muted">
            {holds}
          </Text>
        </Stack>
        <Button
          kind="tonal"
          title={bar ? strings.common.cancel : words.sync}
          {...action}
        />
      </Cluster>
      {bar}
    </Card>
  );
}

/** Device Detail's way to History, and to the series that have no live reading. */
export function HistoryPanel({serial}: {serial: string}) {
  const navigation = useAppNavigation();
  const {state, action} = useSync(serial);
  return (
    <>
      <HistoryNotices serial={serial} />
      <Card flush>
        <LogOnlyRows serial={serial} />
        <Row
          icon="history"
          title={words.title}
          detail={state}
          action={<IconButton {...action} />}
          onPress={() => navigation.navigate('HistorySettings', {serial})}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({words: {flexGrow: 1, flexShrink: 1}});
