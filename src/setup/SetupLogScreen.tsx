import {FlashList} from '@shopify/flash-list';
import {Banner, Button, EmptyState, Page, PAGE_PADDING, Text} from 'components';
import {useApp} from 'hooks';
import {useMemo, useState, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {SPACE} from 'theme';
import {isoInZone, localZone} from 'tools/zone';
import {setupLogOf, shareSetupLog, type LogEntry} from './log';

const words = strings.setup.log;

const clockOf = (at: number) => isoInZone(at, localZone()).slice(11, 19);

const renderEntry = ({item: {at, serial, text}}: {item: LogEntry}) => (
  <View accessible style={styles.entry}>
    <Text variant="caption" tone="muted">
      {serial === null ? clockOf(at) : `${clockOf(at)} · ${serial}`}
    </Text>
    <Text variant="detail">{text}</Text>
  </View>
);

export function SetupLogScreen() {
  const app = useApp();
  const log = setupLogOf(app);
  const {entries} = useSyncExternalStore(log.subscribe, log.get);
  const newestFirst = useMemo(() => [...entries].reverse(), [entries]);
  const [hasFailed, setHasFailed] = useState(false);
  if (entries.length === 0) {
    return (
      <Page>
        <EmptyState
          icon="text-box-outline"
          title={words.emptyTitle}
          text={words.emptyText}
        />
      </Page>
    );
  }
  return (
    <Page
      list
      footer={
        <>
          {hasFailed && <Banner tone="alarm" text={words.notShared} />}
          <Button
            icon="share-variant"
            title={words.share}
            onPress={async () => setHasFailed(!(await shareSetupLog(app)))}
          />
        </>
      }>
      <FlashList
        tabIndex={0}
        data={newestFirst}
        renderItem={renderEntry}
        keyExtractor={({id}) => String(id)}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={PAGE_PADDING}
        ListHeaderComponent={
          <Text variant="detail" tone="muted" style={styles.entry}>
            {words.intro}
          </Text>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  entry: {paddingHorizontal: SPACE.s, paddingVertical: 6},
});
