import {
  CommonActions,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
  type Theme,
} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackHeaderProps,
} from '@react-navigation/stack';
import {devices} from 'devices';
import {importAndShow} from 'files/ui';
import {useApp} from 'hooks';
import {
  useEffect,
  useMemo,
  useState,
  type ComponentProps,
  type ComponentType,
} from 'react';
import {strings} from 'strings';
import {FONT, usePalette, type Palette} from 'theme';
import {guarded} from './guarded';
import {StackHeader, subjectOf} from './header';
import type {Routes} from 'runtime/routes';
import {screens} from './screens';
import {ListStateProvider} from '../devices/listState';
import {Banners} from './banners';
import {Panes} from './panes';
import {useIsWide} from './useIsWide';
import {Tabs} from './Tabs';

const Stack = createStackNavigator<Routes>();

const header = (props: StackHeaderProps) => (
  <>
    <StackHeader {...props} />
    <Banners />
  </>
);

const layout = (props: ComponentProps<typeof Panes>) => (
  <ListStateProvider>
    <Panes {...props} />
  </ListStateProvider>
);

const font = (fontFamily: string) =>
  ({fontFamily, fontWeight: 'normal'}) as const;

const navigationTheme = (palette: Palette): Theme => ({
  dark: palette.dark,
  colors: {
    primary: palette.primary,
    background: palette.page,
    card: palette.card,
    text: palette.text,
    border: palette.divider,
    notification: palette.tone.alarm,
  },
  fonts: {
    regular: font(FONT.regular),
    medium: font(FONT.medium),
    bold: font(FONT.bold),
    heavy: font(FONT.bold),
  },
});

export interface NavigatorProps {
  /** A handle for steering the app from outside. */
  navigation?: NavigationContainerRefWithCurrent<Routes>;
}

export function Navigator({navigation}: NavigatorProps) {
  const app = useApp();
  const palette = usePalette();
  const theme = useMemo(() => navigationTheme(palette), [palette]);
  // Beside a list, one screen takes another's place rather than sliding over it.
  const animation = useIsWide() ? 'none' : undefined;
  const own = useNavigationContainerRef<Routes>();
  const container = navigation ?? own;
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready) {
      return app.platform.notifier.onTap(({serial, screen}) => {
        if (screen && Object.hasOwn(screens, screen)) {
          container.dispatch(CommonActions.navigate(screen));
        } else if (devices.one(app.getState(), serial)) {
          container.navigate('DeviceDetail', {serial});
        }
      });
    }
  }, [app, container, ready]);
  useEffect(() => {
    if (ready) {
      return app.platform.sharing.onFileOpened(file =>
        importAndShow(app, container, file),
      );
    }
  }, [app, container, ready]);

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      onReady={() => setReady(true)}
      documentTitle={{formatter: () => strings.common.appName}}>
      <Stack.Navigator
        layout={layout}
        screenLayout={guarded}
        screenOptions={{
          header,
          headerMode: 'screen',
          cardStyle: {flex: 1},
          animation,
        }}>
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          options={{headerShown: false}}
        />
        {Object.entries(screens).map(([name, {component, options}]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={component as ComponentType<object>}
            options={options}
            // A screen belongs to one device or file, so another gets its own.
            getId={route => subjectOf(route).serial ?? subjectOf(route).fileId}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
