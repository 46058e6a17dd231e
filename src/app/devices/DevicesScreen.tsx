import {FlashList} from '@shopify/flash-list';
import {
  Button,
  Cluster,
  EmptyState,
  IconButton,
  Page,
  PAGE_PADDING,
} from 'components';
import {selectCurrentSite} from 'devices/sites';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import {AlertsButton} from 'monitors/alerts/alertsButton';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import {SitePicker} from 'sites/sitePicker';
import {strings} from 'strings';
import {DeviceRow} from './deviceRow';
import {ListHead, type Narrowing} from './listHead';
import {narrow, selectListEntries, type ListEntry} from './list';
import {useThrottledSelector} from 'hooks/useThrottledSelector';
import {useRefresh} from './useRefresh';

const words = strings.devices.list;
const EVERYTHING: Narrowing = {query: '', filter: 'all'};

const keyOf = ({serial}: ListEntry) => serial;
const renderRow = ({item}: {item: ListEntry}) => (
  <DeviceRow serial={item.serial} hasNamesake={item.hasNamesake} />
);

const headerActions = (refresh?: ReturnType<typeof useRefresh>) => () => (
  <>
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

  // A search that outlived an Add or a Remove would hide what changed.
  useEffect(() => setNarrowing(EVERYTHING), [entries.length, site]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: headerActions(isEmpty ? undefined : {refreshing, onRefresh}),
    });
  }, [navigation, isEmpty, refreshing, onRefresh]);

  return (
    <Page list={!isEmpty} footer={<AddButtons />}>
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
