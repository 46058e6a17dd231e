import {BarButton, type IconName} from 'components';
import {useTextWidth} from 'hooks';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {TabRoutes} from 'runtime/routes';
import {strings} from 'strings';
import {SPACE, usePalette} from 'theme';

export type TabName = keyof TabRoutes;

const {tabs} = strings.common;
const TABS: {name: TabName; title: string; icons: [IconName, IconName]}[] = [
  {
    name: 'Devices',
    title: tabs.devices,
    icons: ['access-point', 'access-point'],
  },
  {name: 'MyFiles', title: tabs.files, icons: ['folder-outline', 'folder']},
  {name: 'Settings', title: tabs.settings, icons: ['cog-outline', 'cog']},
];
const LABEL_WIDTH = 48;

interface Props {
  current: string;
  /** Stands at the side of a wide window. */
  rail?: boolean;
  onChoose(name: TabName): void;
}

export function NavigationBar({current, rail, onChoose}: Props) {
  const {card, divider} = usePalette();
  const {top, bottom} = useSafeAreaInsets();
  const width = useTextWidth(LABEL_WIDTH) + 2 * SPACE.l;
  return (
    <View
      role="tablist"
      style={[
        {backgroundColor: card, borderColor: divider, paddingBottom: bottom},
        rail ? [styles.rail, {width, paddingTop: top + SPACE.s}] : styles.bar,
      ]}>
      {TABS.map(({name, title, icons}) => (
        <BarButton
          key={name}
          title={title}
          icon={icons[name === current ? 1 : 0]}
          selected={name === current}
          basis={rail ? undefined : 0}
          onPress={() => onChoose(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', paddingTop: 2, borderTopWidth: 1},
  rail: {gap: SPACE.s, paddingHorizontal: SPACE.s, borderRightWidth: 1},
});
