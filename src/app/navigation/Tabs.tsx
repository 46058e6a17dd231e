import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import type {TabRoutes} from 'runtime/routes';
import {SettingsScreen} from 'settings/ui';
import {strings} from 'strings';
import {Banners} from './banners';
import {guarded} from './guarded';
import {Header} from './header';
import {DevicesTab, MyFilesTab} from './listTabs';
import {NavigationBar} from './navigationBar';
import {useIsWide} from './useIsWide';

const Tab = createBottomTabNavigator<TabRoutes>();

const SettingsTab = () => (
  <>
    <Header title={strings.common.tabs.settings} />
    <Banners />
    <SettingsScreen />
  </>
);

/** A wide window has the rail, and a screen can take the bar's place with a `tabBarStyle`. */
function TabBar({state, descriptors, navigation, insets}: BottomTabBarProps) {
  const {name, key} = state.routes[state.index];
  return useIsWide() || descriptors[key].options.tabBarStyle ? (
    <View style={{height: insets.bottom}} />
  ) : (
    <NavigationBar current={name} onChoose={tab => navigation.navigate(tab)} />
  );
}

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const Tabs = () => (
  <Tab.Navigator
    tabBar={tabBar}
    screenLayout={guarded}
    screenOptions={{headerShown: false}}>
    <Tab.Screen name="Devices" component={DevicesTab} />
    <Tab.Screen name="MyFiles" component={MyFilesTab} />
    <Tab.Screen name="Settings" component={SettingsTab} />
  </Tab.Navigator>
);
