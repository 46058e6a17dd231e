import {FlashList} from '@shopify/flash-list';
import {ReportsButton} from 'coldChain/ui';
import {
  Button,
  CLEAR_OF_FLOATING_BUTTON,
  EmptyState,
  IconButton,
  Page,
  PAGE_PADDING,
} from 'components';
import {selectCurrentSite} from 'devices';
import {useApp, useAppSelector} from 'hooks';
import {AlertsButton} from 'monitors/ui';
import {useCallback, useEffect, useMemo, type ReactNode} from 'react';
import {SitePicker} from 'sites/ui';
import {strings} from 'strings';
import {Header} from '../navigation/header';
import {AddButton, AddButtons} from './addDevice';
import {DeviceRow} from './deviceRow';
import {ListHead} from './listHead';
import {EVERYTHING, useListState} from './listState';
import {narrow, selectListEntries, type ListEntry} from './list';
import {useThrottledSelector} from 'hooks/useThrottledSelector';
import {SelectionBar, SelectionHeader} from './selectionBar';
import {useSelection} from './useSelection';
import {useRefresh} from './useRefresh';

const words = strings.devices.list;

const keyOf = ({serial}: ListEntry) => serial;

const LIST_PADDING = {...PAGE_PADDING, ...CLEAR_OF_FLOATING_BUTTON};

/** `banners` go below its header. */
export function DevicesScreen({banners}: {banners?: ReactNode}) {
  const app = useApp();
  const entries = useThrottledSelector(
    useCallback(state => selectListEntries(app, state), [app]),
  );
  const {refreshing, onRefresh} = useRefresh();
  const {narrowing, setNarrowing, lastListed} = useListState();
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
  const listed = `${site} ${atSite.length}`;
  useEffect(() => {
    if (lastListed.current !== listed) {
      lastListed.current = listed;
      setNarrowing(EVERYTHING);
      setChosen(undefined);
    }
  }, [listed, lastListed, setNarrowing, setChosen]);

  const serials =
    chosen && atSite.map(keyOf).filter(one => chosen.includes(one));

  return (
    <>
      {serials ? (
        <SelectionHeader
          serials={serials}
          shown={shown.map(keyOf)}
          onChange={setChosen}
        />
      ) : (
        <Header
          title={strings.common.tabs.devices}
          actions={
            <>
              {atSite.length > 1 && (
                <IconButton
                  icon="checkbox-multiple-marked-outline"
                  label={strings.sites.selection.start}
                  onPress={() => setChosen([])}
                />
              )}
              {!isEmpty && (
                <IconButton
                  icon="refresh"
                  label={words.refresh}
                  disabled={refreshing}
                  onPress={onRefresh}
                />
              )}
              <AlertsButton />
            </>
          }
        />
      )}
      {banners}
      <Page
        list={!isEmpty}
        footer={
          serials ? (
            <SelectionBar serials={serials} />
          ) : (
            isEmpty && <AddButtons />
          )
        }>
        {isEmpty ? (
          <EmptyState
            icon="access-point"
            title={words.emptyTitle}
            text={words.emptyText}>
            <ReportsButton />
          </EmptyState>
        ) : (
          <FlashList
            data={shown}
            keyExtractor={keyOf}
            renderItem={renderRow}
            refreshing={refreshing}
            onRefresh={onRefresh}
            maintainVisibleContentPosition={{disabled: true}}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={LIST_PADDING}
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
        {!isEmpty && !serials && <AddButton />}
      </Page>
    </>
  );
}
