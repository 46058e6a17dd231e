import {
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
  type BottomTabHeaderProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {PlatformPressable} from '@react-navigation/elements';
import {Icon, type IconName} from 'components';
import {isSecondTap} from 'platform/doubleTap';
import type {GestureResponderEvent} from 'react-native';
import {DevicesScreen} from '../devices/DevicesScreen';
import {MyFilesScreen} from 'files/ui';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SettingsScreen} from 'settings/ui';
import {strings} from 'strings';
import {FONT, usePalette} from 'theme';
import {guarded} from './guarded';
import {Header} from './header';
import type {TabRoutes} from 'runtime/routes';
import {RestoreBanner} from 'backup/ui';
import {AlarmBanner} from 'watch/ui';
import {StorageBanner} from './storageBanner';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 60;

const header = ({options}: BottomTabHeaderProps) => (
  <>
    <Header
      title={options.title ?? ''}
      actions={options.headerRight?.({canGoBack: false})}
    />
    <AlarmBanner />
    <StorageBanner />
    <RestoreBanner />
  </>
);

const tabBarButton = (props: BottomTabBarButtonProps) => (
  <PlatformPressable
    {...props}
    onPress={event =>
      isSecondTap(event as GestureResponderEvent) || props.onPress?.(event)
    }
  />
);

const tab = (title: string, icon: IconName): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({color}) => <Icon name={icon} color={String(color)} />,
});

export function Tabs() {
  const {tabs} = strings.common;
  const {subtle} = usePalette();
  const height = BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator
      safeAreaInsets={{left: 0, right: 0}}
      screenLayout={guarded}
      screenOptions={{
        header,
        tabBarButton,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: subtle,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {height, paddingTop: 4},
        tabBarLabelStyle: {
          fontFamily: FONT.medium,
          fontSize: 12,
          lineHeight: 16,
        },
      }}>
      <Tab.Screen
        name="Devices"
        component={DevicesScreen}
        options={tab(tabs.devices, 'access-point')}
      />
      <Tab.Screen
        name="MyFiles"
        component={MyFilesScreen}
        options={tab(tabs.files, 'folder-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(tabs.settings, 'cog-outline')}
      />
    </Tab.Navigator>
  );
}
