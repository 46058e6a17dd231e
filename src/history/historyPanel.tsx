import {MAX_LOG_BYTES} from 'analysis/logs/readLog';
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
import {timeAgo} from 'devices/health';
import {useApp, useAppNavigation, useAppSelector, useNow} from 'hooks';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {CARD, SPACE} from 'theme';
import {formatBytes, formatDate} from 'tools/format';
import {MINUTE} from 'tools/time';
import {localZone} from 'tools/zone';
import {LogOnlyRows} from './logOnlyRows';
import {selectSummary, selectSync} from './selectors';
import {cancelSync, syncNow} from './sync';
import {SyncNotice} from './syncNotice';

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
      say(words.taken(result.value.files));
    }
  };
  const state =
    lastSyncAt === null
      ? words.neverSynced
      : words.synced(timeAgo(lastSyncAt, now));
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
  const unread = useAppSelector(state =>
    selectSummary(state, serial).unread.find(
      ({reason}) => reason !== 'dateOrderUnknown',
    ),
  );
  const {oversized} = useAppSelector(state => selectSummary(state, serial));
  return (
    <Card title={words.title}>
      <SyncLine serial={serial} />
      <SyncNotice serial={serial} />
      {unread && (
        <Banner
          tone="warning"
          title={words.unread(unread.name)}
          text={unread.message}
        />
      )}
      {oversized !== undefined && (
        <Banner
          tone="warning"
          title={words.unread(oversized)}
          text={words.oversized(formatBytes(MAX_LOG_BYTES))}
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
