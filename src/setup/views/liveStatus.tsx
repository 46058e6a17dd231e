import {useFocusEffect} from '@react-navigation/native';
import {Banner, Card, Line, Text, Waiting} from 'components';
import {isUnreadable, mainReading, signalInWords} from 'devices';
import {ReadingCard, ReadingGrid, SignalBars} from 'devices/ui';
import {selectVerdict} from 'monitors';
import {useApp, useAppSelector, useNow} from 'hooks';
import {selectReadings} from 'history';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import {strings} from 'strings';
import {SPACE} from 'theme';
import {pause} from 'tools/steps';
import {SECOND} from 'tools/time';
import {isWeak} from '../credentials';

/** Quick enough to follow a device that is being carried about. */
const REFRESH_MS = 2 * SECOND;

const words = strings.setup.result;

function SignalCard({rssi}: {rssi: number}) {
  const tone = isWeak(rssi) ? 'warning' : 'good';
  return (
    <Card tone={tone} style={styles.card}>
      <Text variant="title" style={styles.title}>
        {words.signal}
      </Text>
      <Text variant="value">{strings.devices.signal.dbm(rssi)}</Text>
      <Line gap="xs" style={styles.foot}>
        <Text variant="label" tone={tone} style={styles.fill}>
          {isWeak(rssi) ? signalInWords(rssi).text : words.strongEnough}
        </Text>
        <SignalBars rssi={rssi} />
      </Line>
    </Card>
  );
}

/** The device's main reading and its signal, live, as proof that it reports from where it is. */
export function LiveStatus({serial, family}: {serial: string; family: string}) {
  const app = useApp();
  const now = useNow(REFRESH_MS);
  const status = useAppSelector(state => state.statuses[serial]);
  const online = useAppSelector(state => state.presence[serial]);
  const miss = useAppSelector(state => state.misses[serial]);
  const isOffWifi = useAppSelector(state => state.onWifi === false);
  const reading = useAppSelector(state =>
    mainReading(family, selectReadings(state, serial)),
  );
  const verdict = useAppSelector(
    state => reading && selectVerdict(state, serial, reading, now),
    shallowEqual,
  );

  useFocusEffect(
    useCallback(() => {
      const shown = new AbortController();
      async function refresh() {
        while (!shown.signal.aborted) {
          await app.services.poller.pollNow(serial);
          await pause(REFRESH_MS, shown.signal);
        }
      }
      void refresh();
      return () => shown.abort();
    }, [app, serial]),
  );

  if (miss) {
    const cause = isUnreadable(miss) ? words.unreadable : words.quiet;
    const text = isOffWifi ? words.offWifi : cause;
    return <Banner tone="warning" title={words.quietTitle} text={text} />;
  }
  if (!status || !online) {
    return <Waiting text={words.awaitingReading} />;
  }
  return (
    <ReadingGrid>
      {reading && <ReadingCard reading={reading} {...verdict} />}
      {status.rssi !== null && <SignalCard rssi={status.rssi} />}
    </ReadingGrid>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: SPACE.xs},
  title: {marginTop: SPACE.s},
  foot: {flexGrow: 1, alignItems: 'flex-end'},
  fill: {flex: 1},
});
