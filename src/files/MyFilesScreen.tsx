import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  Button,
  Chips,
  Cluster,
  EmptyState,
  IconButton,
  Page,
  PAGE_PADDING,
  SearchField,
  Stack,
  Text,
  Waiting,
} from 'components';
import {devices} from 'devices';
import {
  useApp,
  useAppNavigation,
  useAppSelector,
  useTask,
  useIsShort,
} from 'hooks';
import {useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {RootState} from 'runtime/context';
import {selectSettings, settingsChanged} from 'storage/preferences';
import {strings} from 'strings';
import {CARD, SPACE} from 'theme';
import {localZone} from 'tools/zone';
import {FILE_ICONS, fileFacts, FileRow} from './fileRow';
import {groupFiles, listItems, type ListItem} from './listing';
import {importAndShow} from './showImport';
import {files} from './state';
import {useFileActions} from './useFileActions';

const words = strings.files.mine;

const ORDERS = [
  {value: 'date', title: words.byDate},
  {value: 'name', title: words.byName},
] as const;

/** Only the names, so that a device's every poll does not sort the list again. */
const namesBySerial = (state: RootState) =>
  Object.fromEntries(
    Object.values(devices.all(state)).map(({id, name}) => [id, name]),
  );

export function MyFilesScreen() {
  const app = useApp();
  const isShort = useIsShort();
  const navigation = useAppNavigation();
  const importing = useTask('Importing a file', () =>
    importAndShow(app, navigation, app.platform.sharing.pick),
  );
  const rows = useAppSelector(files.all);
  const names = useAppSelector(namesBySerial, shallowEqual);
  const order = useAppSelector(state => selectSettings(state).fileOrder);
  const [query, setQuery] = useState('');
  const [zone] = useState(localZone);
  const actions = useFileActions();
  const groups = useMemo(
    () =>
      groupFiles(Object.values(rows), new Map(Object.entries(names)), order),
    [rows, names, order],
  );
  const items = useMemo(() => listItems(groups, query), [groups, query]);
  const list = useRef<FlashListRef<ListItem>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [order, query]);

  const importButton = importing.running ? (
    <Waiting text={strings.files.import.working} />
  ) : (
    <Button
      kind={groups.length > 0 ? 'tonal' : undefined}
      icon="file-import-outline"
      title={strings.files.import.button}
      onPress={() => importing.start()}
    />
  );

  if (groups.length === 0) {
    return (
      <Page>
        <EmptyState
          icon="folder-open-outline"
          title={words.empty}
          text={words.emptyHint}>
          {importButton}
        </EmptyState>
      </Page>
    );
  }

  const renderItem = ({item}: {item: ListItem}) => {
    if (item.kind === 'device') {
      return (
        <Cluster style={styles.device}>
          <Text role="heading" variant="title" style={styles.shrink}>
            {item.group.name}
          </Text>
          {item.group.serial !== item.group.name && (
            <Text variant="detail" tone="muted" style={styles.shrink}>
              {item.group.serial}
            </Text>
          )}
        </Cluster>
      );
    }
    const {file, first, last} = item;
    return (
      <FileRow
        first={first}
        last={last}
        icon={FILE_ICONS[file.type]}
        title={file.fileName}
        detail={fileFacts(file.sizeBytes, file.downloadedAt, zone)}
        onPress={() => actions.open(file)}
        onLongPress={() => actions.showMenu(file)}
        action={
          <IconButton
            icon="dots-vertical"
            label={words.more(file.fileName)}
            onPress={() => actions.showMenu(file)}
          />
        }
      />
    );
  };

  const head = (
    <Stack gap="xs" style={styles.top}>
      <SearchField label={words.search} value={query} onChangeText={setQuery} />
      <Cluster gap="m" style={styles.order}>
        <Text aria-hidden variant="label" tone="muted">
          {words.sortBy}
        </Text>
        <Chips
          label={words.sortBy}
          choices={ORDERS}
          value={order}
          onChange={fileOrder =>
            app.dispatch(settingsChanged(app.getState(), {fileOrder}))
          }
        />
      </Cluster>
    </Stack>
  );

  return (
    <Page list footer={importButton}>
      {!isShort && head}
      {!!actions.banner && <View style={styles.top}>{actions.banner}</View>}
      <FlashList
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        // A turned phone has no room to keep the search in view.
        ListHeaderComponent={isShort ? head : undefined}
        ListHeaderComponentStyle={styles.edgeToEdge}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            tone="muted"
            title={words.noMatch}
            text={words.noMatchHint}
          />
        }
      />
      {actions.sheets}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: {...PAGE_PADDING, paddingBottom: 0},
  edgeToEdge: {marginHorizontal: -CARD.gap},
  order: {paddingHorizontal: SPACE.s, rowGap: 0},
  list: {paddingHorizontal: CARD.gap, paddingBottom: CARD.gap},
  device: {
    alignItems: 'baseline',
    rowGap: 0,
    padding: SPACE.s,
    paddingTop: SPACE.l,
  },
  shrink: {flexShrink: 1},
});
