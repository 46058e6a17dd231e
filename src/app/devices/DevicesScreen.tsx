import {FlashList} from '@shopify/flash-list';
import {
  Button,
  Cluster,
  EmptyState,
  IconButton,
  Page,
  PAGE_PADDING,
} from 'components';
import {useAppNavigation} from 'hooks';
import {AlertsButton} from 'monitors/alertsButton';
import {useLayoutEffect, useMemo, useState} from 'react';
import {strings} from 'strings';
import {DeviceRow} from './deviceRow';
import {ListHead, type Narrowing} from './listHead';
import {narrow, selectStandings, type Standing} from './list';
import {useThrottledSelector} from 'hooks/useThrottledSelector';
import {useRefresh} from './useRefresh';

const words = strings.devices.list;
const EVERYTHING: Narrowing = {query: '', filter: 'all'};

const keyOf = ({serial}: Standing) => serial;
const renderRow = ({item}: {item: Standing}) => (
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
  const navigation = useAppNavigation();
  const standings = useThrottledSelector(selectStandings);
  const {refreshing, onRefresh} = useRefresh();
  const [narrowing, setNarrowing] = useState(EVERYTHING);
  const shown = useMemo(
    () => narrow(standings, narrowing.filter, narrowing.query),
    [standings, narrowing],
  );
  const isEmpty = standings.length === 0;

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
            <ListHead
              {...narrowing}
              standings={standings}
              onChange={setNarrowing}
            />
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
