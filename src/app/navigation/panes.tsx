import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  NavigationContext,
  NavigationRouteContext,
  type NavigationProp,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import {CrashGuard} from 'components';
import deepEqual from 'fast-deep-equal';
import {useIsShort} from 'hooks';
import {useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from 'theme';
import {OpenDeviceContext} from '../devices/deviceRow';
import {subjectOf} from './header';
import {LISTS, useStandsAside, type ListName} from './listTabs';
import {NavigationBar, type TabName} from './navigationBar';
import {useIsWide} from './useIsWide';

type Navigation = NavigationProp<ParamListBase>;

const LIST_WIDTH = 360;
const FILL_WINDOW = ['Watch', 'Scan'];
const FILL_TURNED_PHONE = ['ReadingChart', 'LogChart'];

/** Leaves the tabs and at most one screen. A form with unsaved input asks first. */
const showOnly =
  (route?: {name: string; params?: object}) =>
  ({routes: [tabs, first]}: NavigationState) => {
    const isOpen =
      first?.name === route?.name && deepEqual(first?.params, route?.params);
    const routes = route ? [tabs, isOpen ? first : route] : [tabs];
    return CommonActions.reset({
      index: routes.length - 1,
      routes: routes as {name: string}[],
    });
  };

/** What the list opens takes the place of what it opened before. */
function ListPane({name, tabs}: {name: ListName; tabs: Navigation}) {
  const {List} = LISTS[name];
  const borderColor = usePalette().divider;
  const navigation = useMemo(
    () =>
      ({
        ...tabs,
        navigate: (screen: string, params?: object) =>
          tabs.dispatch(showOnly({name: screen, params})),
      }) as Navigation,
    [tabs],
  );
  return (
    useStandsAside(name) && (
      <View style={[styles.list, {borderColor}]}>
        <NavigationContext value={navigation}>
          <CrashGuard>
            <List />
          </CrashGuard>
        </NavigationContext>
      </View>
    )
  );
}

interface Props {
  state: NavigationState;
  descriptors: Record<string, {navigation: Navigation}>;
  children: ReactNode;
}

/** The stack's layout. A wide window has the rail and the tab's list at its left. */
export function Panes({state: {routes}, descriptors, children}: Props) {
  const isWide = useIsWide();
  const isShort = useIsShort();
  const [first] = routes;
  const top = routes[routes.length - 1];
  const tabs = descriptors[first.key].navigation;
  const tab = (getFocusedRouteNameFromRoute(first) ?? 'Devices') as TabName;
  const isFilled =
    FILL_WINDOW.includes(top.name) ||
    (isShort && FILL_TURNED_PHONE.includes(top.name));

  function choose(screen: TabName) {
    tabs.dispatch(showOnly());
    if (tabs.isFocused()) {
      tabs.navigate('Tabs', {screen});
    }
  }

  return (
    <View style={styles.panes}>
      {isWide && (
        <View style={isFilled ? styles.hidden : styles.side}>
          <NavigationBar rail current={tab} onChoose={choose} />
          {tab !== 'Settings' && (
            <NavigationRouteContext value={first}>
              <OpenDeviceContext value={subjectOf(top).serial}>
                <ListPane key={tab} name={tab} tabs={tabs} />
              </OpenDeviceContext>
            </NavigationRouteContext>
          )}
        </View>
      )}
      <View style={styles.stack}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  side: {flexDirection: 'row'},
  hidden: {display: 'none'},
  list: {width: LIST_WIDTH, borderRightWidth: 1},
  stack: {flex: 1, minWidth: 0, overflow: 'hidden'},
});
