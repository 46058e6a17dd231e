import {FlashList} from '@shopify/flash-list';
import {
  Button,
  Cluster,
  EmptyState,
  Page,
  PAGE_PADDING,
  ProgressBar,
  SectionTitle,
} from 'components';
import {isSupported} from 'devices/families';
import {devices} from 'devices/state';
import {useAppSelector, useNow} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {SPACE} from 'theme';
import {AddressSheet} from './addressSheet';
import {FindRow} from './findRow';
import {NothingFound, NoWifi} from './notices';
import {SEARCH_MS, type Find} from './search';
import {useAdding} from './useAdding';
import {useSearch} from './useSearch';

const words = strings.discovery;
const PROGRESS_STEP_MS = 100;

function SearchProgress() {
  const [startedAt] = useState(Date.now);
  const elapsed = useNow(PROGRESS_STEP_MS) - startedAt;
  const fraction = Math.min(1, Math.max(0, elapsed / SEARCH_MS));
  return <ProgressBar label={words.searching} fraction={fraction} />;
}

export function DiscoverScreen({navigation}: ScreenProps<'Discover'>) {
  const {finds, running, onWifi, round, searchAgain} = useSearch();
  const {attempts, add, addMany, isAddingMany} = useAdding(round);
  const [typing, setTyping] = useState(false);
  const saved = useAppSelector(devices.all);
  const addable = finds.filter(
    ({state, family, key}) =>
      state !== 'silent' && isSupported(family) && !Object.hasOwn(saved, key),
  );

  const open = useCallback(
    (serial: string | undefined) => {
      if (serial !== undefined && navigation.isFocused()) {
        navigation.navigate('DeviceDetail', {serial});
      }
    },
    [navigation],
  );
  const addOne = useCallback((find: Find) => add(find).then(open), [add, open]);
  async function addAll() {
    if ((await addMany(addable)) && navigation.isFocused()) {
      navigation.popTo('Tabs', {screen: 'Devices'});
    }
  }

  const footer = (
    <>
      {(addable.length > 1 || isAddingMany) && (
        <Button title={words.addAll} busy={isAddingMany} onPress={addAll} />
      )}
      <Cluster>
        <Button
          grow
          kind="text"
          title={words.byAddress.action}
          onPress={() => setTyping(true)}
        />
        <Button
          grow
          kind={finds.length > 0 || running ? 'tonal' : 'filled'}
          icon="refresh"
          title={words.searchAgain}
          disabled={!onWifi}
          onPress={searchAgain}
        />
      </Cluster>
    </>
  );
  const hasFinds = onWifi && finds.length > 0;
  return (
    <>
      <View style={styles.progress}>
        {onWifi && running && <SearchProgress key={round} />}
      </View>
      <Page list={hasFinds} footer={footer}>
        {hasFinds ? (
          <FlashList
            data={finds}
            keyExtractor={({key}) => key}
            renderItem={({item}) => (
              <FindRow
                find={item}
                attempt={attempts.get(item.key)}
                onAdd={addOne}
              />
            )}
            maintainVisibleContentPosition={{disabled: true}}
            contentContainerStyle={PAGE_PADDING}
            ListHeaderComponentStyle={styles.head}
            ListHeaderComponent={
              <SectionTitle>
                {(running ? words.foundSoFar : words.found)(finds.length)}
              </SectionTitle>
            }
          />
        ) : !onWifi ? (
          <NoWifi />
        ) : running ? (
          <EmptyState
            icon="radar"
            title={words.searching}
            text={words.lookingText}
          />
        ) : (
          <NothingFound />
        )}
      </Page>
      {typing && (
        <AddressSheet onAdded={open} onClose={() => setTyping(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    position: 'absolute',
    top: -SPACE.xs,
    left: 0,
    right: 0,
    zIndex: 1,
  },
  head: {marginBottom: SPACE.s},
});
