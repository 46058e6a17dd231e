import {FlashList} from '@shopify/flash-list';
import {Banner, Button, EmptyState, Page, PAGE_PADDING, Text} from 'components';
import {useApp, useTask} from 'hooks';
import {useMemo, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AppContext} from 'runtime/context';
import type {LogEntry} from 'runtime/log';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {strings} from 'strings';
import {SPACE} from 'theme';
import {isoInZone, localZone} from 'tools/zone';

const words = strings.help.log;

const clockOf = (at: number) =>
  isoInZone(at, localZone()).slice(0, 19).replace('T', ' ');

const renderEntry = ({item: {at, serial, text}}: {item: LogEntry}) => (
  <View accessible style={styles.entry}>
    <Text variant="caption" tone="muted">
      {serial === null ? clockOf(at) : `${clockOf(at)} · ${serial}`}
    </Text>
    <Text variant="detail">{text}</Text>
  </View>
);

/** Hands the log to another app as a text file. */
function shareLog(app: AppContext) {
  const {disk, sharing, build} = app.platform;
  const lines = app.log
    .entries()
    .map(({at, serial, text}) =>
      [isoInZone(at, localZone()), serial ?? '-', text].join('  '),
    );
  const text = [words.head(build.version), ...lines, ''].join('\n');
  return withTemporaryFile(app, async folder => {
    const path = `${folder}/${words.fileName}`;
    await disk.write(path, new TextEncoder().encode(text));
    await sharing.share(path, 'text/plain');
  });
}

export function LogScreen() {
  const app = useApp();
  const entries = useSyncExternalStore(app.log.subscribe, app.log.entries);
  const newestFirst = useMemo(() => [...entries].reverse(), [entries]);
  const sharing = useTask('Sharing the log', () => shareLog(app));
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
          {sharing.failed && <Banner tone="alarm" text={words.notShared} />}
          <Button
            icon="share-variant"
            title={words.share}
            onPress={() => sharing.start()}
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
