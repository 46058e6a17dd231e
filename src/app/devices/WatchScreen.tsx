import {
  Badge,
  Card,
  Cluster,
  EmptyState,
  Page,
  Text,
  ThemeProvider,
} from 'components';
import {presenceInWords} from 'devices';
import {
  useApp,
  useAppSelector,
  useTextWidth,
  useThrottledSelector,
} from 'hooks';
import {useCallback, useEffect, useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {DARK, SPACE} from 'theme';
import {SECOND} from 'tools/time';
import {AlarmBanner} from 'watch/ui';
import {selectMonitored, selectStatusText, selectWatch} from 'watch';
import {Header} from '../navigation/header';
import {selectListEntries, selectRow} from './list';

const words = strings.watch.screen;

const DIMS_AFTER_MS = 30 * SECOND;
const NARROWEST_TILE = 260;
const TONES = {
  now: 'alarm',
  alarm: 'alarm',
  offline: 'warning',
  warning: 'warning',
  none: 'good',
} as const;

function Tile({serial}: {serial: string}) {
  const app = useApp();
  const row = useThrottledSelector(
    useCallback(state => selectRow(app, state, serial), [app, serial]),
  );
  const flexBasis = useTextWidth(NARROWEST_TILE);
  return (
    row && (
      <Card
        tone={row.online ? TONES[row.concern] : 'warning'}
        style={[styles.tile, {flexBasis}]}>
        <Text variant="heading">{row.name}</Text>
        <Text
          variant="value"
          tone={row.isOld || !row.value ? 'muted' : undefined}
          style={!!row.value && styles.value}>
          {row.value ?? presenceInWords(row.online, row.isAway).text}
        </Text>
        {row.badges.map(badge => (
          <Badge key={badge.text} {...badge} />
        ))}
      </Card>
    )
  );
}

/** For a phone or tablet that is left on charge. It is dark in either theme. */
export function WatchScreen({navigation}: ScreenProps<'Watch'>) {
  const app = useApp();
  const {serials, status} = useThrottledSelector(
    useCallback(
      state => {
        const monitored = new Set(selectMonitored(app, state));
        const all = selectListEntries(app, state).filter(({serial}) =>
          monitored.has(serial),
        );
        const here = all.filter(({isAway}) => !isAway);
        return {
          serials: (here.length > 0 ? here : all).map(({serial}) => serial),
          status: selectStatusText(app, state),
        };
      },
      [app],
    ),
  );
  const isSounding = useAppSelector(
    state => selectWatch(state).sounding.length > 0,
  );
  const [touches, setTouches] = useState(0);
  const [dimmed, setDimmed] = useState(false);

  useEffect(() => app.services.watch.watchOnScreen(), [app]);
  useEffect(() => {
    setDimmed(false);
    const timer = setTimeout(() => setDimmed(!isSounding), DIMS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [touches, isSounding]);

  return (
    <ThemeProvider palette={DARK}>
      <StatusBar barStyle="light-content" />
      <View
        style={styles.screen}
        onPointerDown={() => setTouches(touches + 1)}
        onTouchStart={() => setTouches(touches + 1)}>
        <View testID="watch" style={[styles.fill, dimmed && styles.dimmed]}>
          <Header title={words.title} onBack={navigation.goBack} />
          <AlarmBanner />
          <Page wide>
            {serials.length === 0 ? (
              <EmptyState
                icon="shield-moon-outline"
                title={words.empty}
                text={words.emptyHelp}
              />
            ) : (
              <>
                <Text role="status" variant="title" centered>
                  {status}
                </Text>
                <Cluster gap="m" style={styles.grid}>
                  {serials.map(serial => (
                    <Tile key={serial} serial={serial} />
                  ))}
                </Cluster>
              </>
            )}
          </Page>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: DARK.page},
  fill: {flex: 1},
  dimmed: {opacity: 0.45},
  grid: {alignItems: 'stretch'},
  tile: {flexGrow: 1, flexShrink: 1, gap: SPACE.s},
  value: {fontSize: 56, lineHeight: 64},
});
