import {
  Banner,
  Card,
  Chips,
  SearchField,
  Stack,
  Text,
  type Choice,
} from 'components';
import {TodayRows} from 'coldChain/ui';
import {useAppSelector} from 'hooks';
import type {ReactNode} from 'react';
import {NewSiteOffer} from 'sites/ui';
import {ScrollView, StyleSheet} from 'react-native';
import {WatchLine} from 'watch/ui';
import {strings} from 'strings';
import {SPACE} from 'theme';
import {FAMILIES} from 'devices';
import {narrow, type Filter, type ListEntry} from './list';

/** Up to this many devices fit on a screen or two, and need no search. */
const SHORT_LIST = 6;

const {list: words, presence} = strings.devices;

const FILTERS: Choice<Filter>[] = [
  {value: 'all', title: words.all},
  {value: 'attention', title: words.toLookAt},
  {value: 'online', title: presence.online},
  {value: 'offline', title: presence.offline},
  ...FAMILIES.map(({id, label}) => ({
    value: `family:${id}` as const,
    title: label,
  })),
];

export interface Narrowing {
  query: string;
  filter: Filter;
}

interface Props extends Narrowing {
  entries: ListEntry[];
  /** Says which site they are at. */
  children: ReactNode;
  onChange(narrowing: Narrowing): void;
}

export function ListHead({entries, query, filter, onChange, children}: Props) {
  const offWifi = useAppSelector(state => state.onWifi === false);
  const count = (one: Filter) => narrow(entries, one).length;
  const summary = [
    entries.every(({isAway}) => isAway)
      ? words.awayCount(entries.length)
      : words.onlineCount(count('online'), entries.length),
    count('attention') > 0 && words.toLookAtCount(count('attention')),
  ];
  const canNarrow =
    entries.length > SHORT_LIST || query !== '' || filter !== 'all';
  return (
    <Stack gap="s" style={styles.head}>
      {offWifi && <Banner tone="warning" icon="wifi-off" text={words.noWifi} />}
      <NewSiteOffer />
      <Card flush>
        {children}
        <WatchLine />
        <TodayRows />
      </Card>
      {canNarrow && (
        <>
          <SearchField
            label={words.search}
            value={query}
            onChangeText={text => onChange({query: text, filter})}
          />
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}>
            <Chips
              label={words.filter}
              choices={FILTERS}
              value={filter}
              onChange={chosen => onChange({query, filter: chosen})}
            />
          </ScrollView>
        </>
      )}
      <Text variant="label" tone="muted" style={styles.summary}>
        {summary.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: {marginBottom: SPACE.s},
  summary: {marginHorizontal: SPACE.s},
});
