import {Snackbar, ThemeProvider} from 'components';
import {RunningAppContext, useAppSelector} from 'hooks';
import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, useColorScheme, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {selectSettings, type Preferences} from 'storage/preferences';
import {DARK, LIGHT} from 'theme';
import type {RunningApp} from './startApp';

export function Themed({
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

function Frame({children}: {children: ReactNode}) {
  // A turned phone has its notch or its buttons at a side.
  const {left: marginLeft, right: marginRight} = useSafeAreaInsets();
  return (
    <Themed theme={useAppSelector(selectSettings).theme}>
      <View testID="screens" style={[styles.fill, {marginLeft, marginRight}]}>
        {children}
        <Snackbar />
      </View>
    </Themed>
  );
}

/** Gives screens their app, its store and its theme. */
export const Screens = ({
  running,
  children,
}: {
  running: RunningApp;
  children: ReactNode;
}) => (
  <Provider store={running.store}>
    <RunningAppContext value={running.app}>
      <Frame>{children}</Frame>
    </RunningAppContext>
  </Provider>
);

const styles = StyleSheet.create({fill: {flex: 1}});
