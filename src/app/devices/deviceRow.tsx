import {
  Badge,
  Button,
  Card,
  Cluster,
  Icon,
  Line,
  Stack,
  Text,
} from 'components';
import {useApp, useAppNavigation, useAppSelector, useNow} from 'hooks';
import {createContext, memo, useCallback, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD, SPACE} from 'theme';
import {SECOND} from 'tools/time';
import {DeviceName, FamilyMark} from 'devices/ui';
import {lastSeenInWords, presenceInWords, selectLastSeenAt} from 'devices';
import {useTextWidth} from 'hooks/useTextWidth';
import {selectRow, type ListEntry} from './list';
import {useThrottledSelector} from 'hooks/useThrottledSelector';

const NARROWEST_NAME = 130;
const MARK_TONES = {
  now: 'alarm',
  alarm: 'alarm',
  offline: 'muted',
  warning: 'warning',
  none: 'info',
} as const;

/** The device that is shown beside the list. */
export const OpenDeviceContext = createContext<string | undefined>(undefined);

function LastSeen({serial}: {serial: string}) {
  const now = useNow(10 * SECOND);
  return useAppSelector(state =>
    lastSeenInWords(selectLastSeenAt(state, serial), now),
  );
}

interface Props extends Pick<ListEntry, 'serial' | 'hasNamesake'> {
  /** Undefined while nothing is being selected. */
  selected: boolean | undefined;
  onToggle(serial: string): void;
}

export const DeviceRow = memo(
  ({serial, hasNamesake, selected, onToggle}: Props) => {
    const app = useApp();
    const navigation = useAppNavigation();
    const row = useThrottledSelector(
      useCallback(state => selectRow(app, state, serial), [app, serial]),
    );
    const flexBasis = useTextWidth(NARROWEST_NAME);
    const isOpen = useContext(OpenDeviceContext) === serial;
    if (!row) {
      return null;
    }
    const presence = presenceInWords(row.online, row.isAway);
    const badges = row.badges.filter(({opens}) => !opens);
    return (
      <View style={styles.spaced}>
        <Card
          style={styles.card}
          checked={selected}
          selected={selected ?? isOpen}
          onLongPress={() => onToggle(serial)}
          onPress={() =>
            selected === undefined
              ? navigation.navigate('DeviceDetail', {serial})
              : onToggle(serial)
          }>
          <Line style={styles.top}>
            {selected === undefined ? (
              <FamilyMark
                family={row.family}
                tone={row.isAway ? 'muted' : MARK_TONES[row.concern]}
              />
            ) : (
              <View style={styles.mark}>
                <Icon
                  size={selected ? 44 : 32}
                  name={selected ? 'check-circle' : 'circle-outline'}
                  tone={selected ? 'info' : 'muted'}
                />
              </View>
            )}
            <Stack fill gap="s">
              <Cluster style={styles.spread}>
                <Stack style={[styles.words, {flexBasis}]}>
                  <DeviceName>{row.name}</DeviceName>
                  {hasNamesake && (
                    <Text variant="detail" tone="muted">
                      {serial}
                    </Text>
                  )}
                  <Cluster style={styles.state}>
                    <Text variant="label" tone={presence.tone}>
                      {presence.text}
                    </Text>
                    <Text variant="detail" tone="muted" style={styles.shrink}>
                      <LastSeen serial={serial} />
                    </Text>
                  </Cluster>
                </Stack>
                {!!row.value && (
                  <Text
                    variant="heading"
                    tone={row.isOld ? 'muted' : undefined}
                    style={styles.shrink}>
                    {row.value}
                  </Text>
                )}
              </Cluster>
              {badges.length > 0 && (
                <Cluster gap="xs">
                  {badges.map(badge => (
                    <Badge key={badge.text} {...badge} />
                  ))}
                </Cluster>
              )}
            </Stack>
          </Line>
        </Card>
        {row.badges.map(
          ({text, icon, opens}) =>
            opens &&
            selected === undefined && (
              <Button
                key={text}
                kind="text"
                icon={icon}
                title={text}
                onPress={() => navigation.navigate(opens, {serial})}
              />
            ),
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  spaced: {marginBottom: CARD.gap},
  card: {padding: SPACE.l},
  mark: {width: 44, height: 44, alignItems: 'center', justifyContent: 'center'},
  top: {alignItems: 'flex-start'},
  spread: {rowGap: 0},
  words: {flexGrow: 1, flexShrink: 1, rowGap: 2},
  state: {rowGap: 0, columnGap: 6},
  shrink: {flexShrink: 1},
});
