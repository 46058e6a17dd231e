import {FlashList} from '@shopify/flash-list';
import {
  Banner,
  Button,
  Cluster,
  EmptyState,
  Page,
  PAGE_PADDING,
  ProgressBar,
  SectionTitle,
} from 'components';
import {devices, isSupported} from 'devices';
import {useAppSelector, useNow} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {SPACE} from 'theme';
import {AddressSheet} from './addressSheet';
import {ResultRow} from './resultRow';
import {NothingFound, NoWifi} from './notices';
import {SEARCH_MS} from './search';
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
  const {results, running, onWifi, round, searchAgain} = useSearch();
  const [typing, setTyping] = useState(false);
  const saved = useAppSelector(devices.all);
  const open = (serial: string) =>
    navigation.navigate('DeviceDetail', {serial});
  const {added, pending, counts, add} = useAdding(round, ([first, second]) => {
    if (navigation.isFocused()) {
      return second
        ? navigation.popTo('Tabs', {screen: 'Devices'})
        : open(first.id);
    }
  });
  // Those that do not respond are tried too, but last, so that they hold up no others.
  const addable = results
    .filter(({key}) => !Object.hasOwn(saved, key) && !added.get(key)?.ok)
    .filter(({state, family}) => state !== 'answered' || isSupported(family))
    .sort(
      (a, b) => Number(a.state === 'silent') - Number(b.state === 'silent'),
    );
  const isAddingAll = pending.length > 1;

  const footer = (
    <>
      {!!counts?.failed && (
        <Banner tone="warning" text={words.notAllAdded(counts)} />
      )}
      {(addable.length > 1 || isAddingAll) && (
        <Button
          title={words.addAll}
          busy={isAddingAll}
          onPress={() => add(addable)}
        />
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
          kind={results.length > 0 || running ? 'tonal' : 'filled'}
          icon="refresh"
          title={words.searchAgain}
          disabled={!onWifi}
          onPress={searchAgain}
        />
      </Cluster>
    </>
  );
  const hasResults = onWifi && results.length > 0;
  return (
    <>
      <View style={styles.progress}>
        {onWifi && running && <SearchProgress key={round} />}
      </View>
      <Page list={hasResults} footer={footer}>
        {hasResults ? (
          <FlashList
            data={results}
            keyExtractor={({key}) => key}
            renderItem={({item}) => (
              <ResultRow
                result={item}
                added={added.get(item.key)}
                busy={pending.some(({key}) => key === item.key)}
                onAdd={() => add([item])}
              />
            )}
            maintainVisibleContentPosition={{disabled: true}}
            contentContainerStyle={PAGE_PADDING}
            ListHeaderComponentStyle={styles.head}
            ListHeaderComponent={
              <SectionTitle>
                {(running ? words.foundSoFar : words.found)(results.length)}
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
