import {useNavigationContainerRef} from '@react-navigation/native';
import {Banner, Button, Icon, Line, Text} from 'components';
import {devices} from 'devices';
import {alertNotified} from 'monitors';
import {useEffect, useMemo, useState, useSyncExternalStore} from 'react';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type {AppContext} from 'runtime/context';
import type {Routes} from 'runtime/routes';
import {SampleLabels} from 'setup/ui';
import {strings} from 'strings';
import {SPACE, TOUCH, usePalette} from 'theme';
import {selectWatch} from 'watch';
import {Navigator} from '../navigation/Navigator';
import {Screens} from '../Screens';
import type {Samples} from './startSamples';

export {startSamples} from './startSamples';

const words = strings.samples;

interface Props {
  samples: Samples;
  real: AppContext;
  onLeave(): void;
  /** Opens the real app's Alerts. */
  onShowAlerts(): void;
}

/** The real alarm that is sounding, or else the last real alert since the samples opened. */
function useRealAlert(real: AppContext) {
  const [latest, setLatest] = useState<string>();
  useEffect(
    () =>
      real.listen({
        actionCreator: alertNotified,
        effect({payload: {serial, title}}) {
          const name = devices.one(real.getState(), serial)?.name ?? serial;
          setLatest(strings.alerts.noticeTitle(name, title));
        },
      }),
    [real],
  );
  const sounding = useSyncExternalStore(
    real.subscribe,
    () => selectWatch(real.getState()).sounding.at(-1)?.text,
  );
  return sounding ?? latest;
}

function Marked({samples, real, onLeave, onShowAlerts}: Props) {
  const palette = usePalette();
  const navigation = useNavigationContainerRef<Routes>();
  const realAlert = useRealAlert(real);
  const insets = useSafeAreaInsets();
  // Screens keep clear of the bar as they do of the status bar.
  const [top, setTop] = useState(insets.top + TOUCH);
  const belowBar = useMemo(() => ({...insets, top}), [insets, top]);

  // Back on the first screen must not reach the real screens behind.
  useEffect(() => {
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => {
        (navigation.canGoBack() ? navigation.goBack : onLeave)();
        return true;
      }).remove;
    }
  }, [navigation, onLeave]);

  return (
    <>
      <View
        onLayout={({nativeEvent}) => setTop(nativeEvent.layout.height)}
        style={[
          styles.bar,
          {paddingTop: insets.top, backgroundColor: palette.tint.info},
        ]}>
        <Line gap="s" style={styles.line}>
          <Icon name="flask-outline" tone="info" />
          <Text variant="label" maxFontSizeMultiplier={1.5} style={styles.fill}>
            {words.bar}
          </Text>
          <Button
            kind="text"
            title={words.leave}
            label={words.leaveLabel}
            onPress={onLeave}
          />
        </Line>
        {realAlert !== undefined && (
          <Banner
            tone="alarm"
            icon="bell-ring"
            title={words.ownAlert}
            text={realAlert}>
            <Button
              danger
              title={words.showAlert}
              onPress={() => {
                onLeave();
                onShowAlerts();
              }}
            />
          </Banner>
        )}
      </View>
      <SafeAreaInsetsContext value={belowBar}>
        <SampleLabels value={samples.labels}>
          <Navigator navigation={navigation} />
        </SampleLabels>
      </SafeAreaInsetsContext>
    </>
  );
}

/** The sample app's screens, under a bar that says so and tells of the real app's alerts. */
export const SamplesView = (props: Props) => (
  <Screens running={props.samples}>
    <Marked {...props} />
  </Screens>
);

const styles = StyleSheet.create({
  bar: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
  line: {paddingLeft: SPACE.l, paddingRight: SPACE.xs},
  fill: {flex: 1},
});
