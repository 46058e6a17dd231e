import type {StackHeaderProps} from '@react-navigation/stack';
import {IconButton, Line, Logo, Text} from 'components';
import {devices} from 'devices';
import {files} from 'files';
import {useAppSelector} from 'hooks';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {strings} from 'strings';
import {HEADER_HEIGHT, SPACE, TOUCH, usePalette} from 'theme';

interface Props {
  title?: string;
  subtitle?: string;
  /** Without it the logo shows, as on the tabs. */
  onBack?(): void;
  /** Makes it the header of a selection, which this ends. */
  onEnd?(): void;
  actions?: ReactNode;
}

export function Header({title, subtitle, onBack, onEnd, actions}: Props) {
  const {card, divider, tint} = usePalette();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View
      style={[
        styles.edge,
        {
          paddingTop,
          backgroundColor: onEnd ? tint.info : card,
          borderColor: divider,
        },
      ]}>
      <Line gap="xs" style={styles.bar}>
        {onEnd ? (
          <IconButton
            icon="close"
            label={strings.sites.selection.end}
            onPress={onEnd}
          />
        ) : onBack ? (
          <IconButton
            icon="arrow-left"
            label={strings.common.back}
            onPress={onBack}
          />
        ) : (
          <View style={styles.logo}>{!!title && <Logo size={30} />}</View>
        )}
        <View style={styles.titles}>
          {!!title && (
            <Text
              role="heading"
              aria-live={onEnd && 'polite'}
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
              style={styles.left}>
              {title}
            </Text>
          )}
          {!!subtitle && (
            <Text
              variant="detail"
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
              style={styles.left}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </Line>
    </View>
  );
}

/** The device or the file that a screen is about. */
export const subjectOf = ({
  params,
}: {
  params?: object;
}): {serial?: string; fileId?: string} => params ?? {};

/** A screen about a device, or about one of its files, names the device below its title. */
export function StackHeader({options, navigation, route}: StackHeaderProps) {
  const {serial, fileId = ''} = subjectOf(route);
  const name = useAppSelector(state => {
    const file = files.one(state, fileId);
    return devices.one(state, serial ?? file?.deviceId ?? '')?.name;
  });
  return (
    <Header
      title={options.title}
      subtitle={route.name === 'DeviceDetail' ? undefined : name}
      onBack={navigation.goBack}
      actions={options.headerRight?.({canGoBack: true})}
    />
  );
}

const styles = StyleSheet.create({
  edge: {borderBottomWidth: 1},
  bar: {minHeight: HEADER_HEIGHT, paddingHorizontal: SPACE.xs},
  logo: {width: TOUCH, alignItems: 'center'},
  titles: {flex: 1, minWidth: 0},
  // A right-to-left name would otherwise stand apart from the arrow.
  left: {textAlign: 'left'},
});
