import {FlashList} from '@shopify/flash-list';
import {
  Button,
  Cluster,
  EmptyState,
  IconButton,
  Page,
  PAGE_PADDING,
} from 'components';
import {selectCurrentSite} from 'devices';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import {AlertsButton} from 'monitors/ui';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import {SitePicker} from 'sites/ui';
import {strings} from 'strings';
import {DeviceRow} from './deviceRow';
import {ListHead, type Narrowing} from './listHead';
import {narrow, selectListEntries, type ListEntry} from './list';
import {useThrottledSelector} from 'hooks/useThrottledSelector';
import {SelectionBar} from './selectionBar';
import {useSelection} from './useSelection';
import {useRefresh} from './useRefresh';

const words = strings.devices.list;
const EVERYTHING: Narrowing = {query: '', filter: 'all'};

const keyOf = ({serial}: ListEntry) => serial;

const headerActions =
  (refresh?: ReturnType<typeof useRefresh>, select?: () => void) => () => (
    <>
      {select && (
        <IconButton
          icon="checkbox-multiple-marked-outline"
          label={strings.sites.selection.start}
          onPress={select}
        />
      )}
      {refresh && (
        <IconButton
          icon="refresh"
          label={words.refresh}
          disabled={refresh.refreshing}
          onPress={refresh.onRefresh}
        />
      )}
      <AlertsButton />
    </>
  );

function AddButtons() {
  const navigation = useAppNavigation();
  return (
    <Cluster>
      <Button
        grow
        kind="tonal"
        icon="radar"
        title={words.discover}
        onPress={() => navigation.navigate('Discover')}
      />
      <Button
        grow
        icon="qrcode-scan"
        title={words.scan}
        onPress={() => navigation.navigate('Scan')}
      />
    </Cluster>
  );
}

export function DevicesScreen() {
  const app = useApp();
  const navigation = useAppNavigation();
  const entries = useThrottledSelector(
    useCallback(state => selectListEntries(app, state), [app]),
  );
  const {refreshing, onRefresh} = useRefresh();
  const [narrowing, setNarrowing] = useState(EVERYTHING);
  const site = useAppSelector(selectCurrentSite);
  const atSite = useMemo(
    () => entries.filter(entry => entry.site === site),
    [entries, site],
  );
  const shown = useMemo(
    () => narrow(atSite, narrowing.filter, narrowing.query),
    [atSite, narrowing],
  );
  const isEmpty = entries.length === 0;

  const hasSeveral = atSite.length > 1;
  const {chosen, setChosen, toggle} = useSelection();
  const renderRow = useCallback(
    ({item: {serial, hasNamesake}}: {item: ListEntry}) => (
      <DeviceRow
        serial={serial}
        hasNamesake={hasNamesake}
        selected={chosen?.includes(serial)}
        onToggle={toggle}
      />
    ),
    [chosen, toggle],
  );

  // A search that outlived an Add or a Remove would hide what changed.
  useEffect(() => {
    setNarrowing(EVERYTHING);
    setChosen(undefined);
  }, [atSite.length, site, setChosen]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: headerActions(
        isEmpty ? undefined : {refreshing, onRefresh},
        hasSeveral ? () => setChosen(before => before ?? []) : undefined,
      ),
    });
  }, [navigation, isEmpty, hasSeveral, refreshing, onRefresh, setChosen]);

  return (
    <Page
      list={!isEmpty}
      footer={
        chosen ? (
          <SelectionBar
            serials={atSite
              .map(keyOf)
              .filter(serial => chosen.includes(serial))}
            shown={shown.map(keyOf)}
            onChange={setChosen}
          />
        ) : (
          <AddButtons />
        )
      }>
      {isEmpty ? (
        <EmptyState
          icon="access-point"
          title={words.emptyTitle}
          text={words.emptyText}
        />
      ) : (
        <FlashList
          data={shown}
          keyExtractor={keyOf}
          renderItem={renderRow}
          refreshing={refreshing}
          onRefresh={onRefresh}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={PAGE_PADDING}
          ListHeaderComponent={
            <ListHead {...narrowing} entries={atSite} onChange={setNarrowing}>
              <SitePicker entries={entries} />
            </ListHead>
          }
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              tone="muted"
              title={words.noMatchTitle}
              text={narrowing.query && words.noMatchText}>
              <Button
                kind="text"
                title={words.showAll}
                onPress={() => setNarrowing(EVERYTHING)}
              />
            </EmptyState>
          }
        />
      )}
    </Page>
  );
}
