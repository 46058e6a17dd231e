import {Button, EmptyState, Snackbar, ThemeProvider} from 'components';
import {RunningAppContext, useAppSelector, useJob} from 'hooks';
import {Navigator, type NavigatorProps} from './navigation/Navigator';
import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, useColorScheme, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {selectSettings, type Preferences} from 'storage/preferences';
import type {RunningApp} from './startApp';
import {strings} from 'strings';
import {DARK, LIGHT} from 'theme';

function Themed({
  theme,
  children,
}: {
  theme: Preferences['theme'];
  children: ReactNode;
}) {
  const system = useColorScheme();
  const palette =
    (theme === 'system' ? system : theme) === 'dark' ? DARK : LIGHT;
  return (
    <ThemeProvider palette={palette}>
      <StatusBar barStyle={palette.dark ? 'light-content' : 'dark-content'} />
      <View style={[styles.fill, {backgroundColor: palette.page}]}>
        {children}
      </View>
    </ThemeProvider>
  );
}

function Screens(props: NavigatorProps) {
  // A turned phone has its notch or its buttons at a side.
  const {left: marginLeft, right: marginRight} = useSafeAreaInsets();
  return (
    <Themed theme={useAppSelector(selectSettings).theme}>
      <View testID="screens" style={[styles.fill, {marginLeft, marginRight}]}>
        <Navigator {...props} />
        <Snackbar />
      </View>
    </Themed>
  );
}

/** The screens of an app that has started. */
export const AppView = ({
  running,
  navigation,
}: NavigatorProps & {running: RunningApp}) => (
  <GestureHandlerRootView style={styles.fill}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Provider store={running.store}>
        <RunningAppContext value={running.app}>
          <Screens navigation={navigation} />
        </RunningAppContext>
      </Provider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

/** Shows the app that `launch` started. */
export default function App({getApp}: {getApp(): Promise<RunningApp>}) {
  const start = useJob(getApp);
  const {storage, retry} = strings.common;
  return start.value ? (
    <AppView running={start.value} />
  ) : (
    <Themed theme="system">
      {start.failed && (
        <EmptyState
          icon="database-alert"
          tone="alarm"
          title={storage.unreadableTitle}
          text={storage.unreadableBody}>
          <Button title={retry} onPress={start.rerun} />
        </EmptyState>
      )}
    </Themed>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
