import {
  Banner,
  Button,
  Card,
  Line,
  ProgressBar,
  Row,
  Stack,
  Text,
  useSnackbar,
} from 'components';
import {timeAgo} from 'devices';
import {useApp, useAppNavigation, useAppSelector, useNow} from 'hooks';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {CARD, SPACE} from 'theme';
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

function SyncLine({serial}: {serial: string}) {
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
  const state =
    lastSyncAt === null ? unsynced : words.synced(timeAgo(lastSyncAt, now));
  const empty = lastSyncAt === null ? words.firstSync : words.noLog;
  return (
    <>
      <Line>
        <Stack fill gap="xs">
          <Text>{progress === null ? state : words.syncing}</Text>
          <Text variant="detail" tone="muted">
            {since < Infinity
              ? words.since(formatDate(since, localZone()))
              : empty}
          </Text>
        </Stack>
        {progress === null ? (
          <Button kind="tonal" icon="sync" title={words.sync} onPress={sync} />
        ) : (
          <Button
            kind="text"
            title={strings.common.cancel}
            label={words.cancelSync}
            onPress={() => cancelSync(app, serial)}
          />
        )}
      </Line>
      {progress !== null && (
        <ProgressBar label={words.syncing} fraction={progress || undefined} />
      )}
    </>
  );
}

/** Device Detail's card for Sync, and for the series that have no live reading. */
export function HistoryPanel({serial}: {serial: string}) {
  const navigation = useAppNavigation();
  const drift = useAppSelector(state => selectDrift(state, serial));
  return (
    <Card title={words.title}>
      <SyncLine serial={serial} />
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
      <View style={styles.rows}>
        <LogOnlyRows serial={serial} />
        <Row
          opens
          icon="tune-variant"
          title={words.settings.title}
          onPress={() => navigation.navigate('HistorySettings', {serial})}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: {marginHorizontal: -CARD.padding, marginBottom: -SPACE.s},
});
