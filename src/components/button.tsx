import {Button as KitButton} from '@rneui/themed';
import {ActivityIndicator, Pressable, StyleSheet} from 'react-native';
import {SPACE, TOUCH, usePalette} from 'theme';
import {Icon, type IconName} from './icon';
import {singleTap} from './singleTap';
import {Text} from './text';

interface Props {
  title: string;
  onPress(): void;
  /** Material's levels of emphasis. A screen has one `filled` button. */
  kind?: 'filled' | 'tonal' | 'text';
  icon?: IconName;
  /** The accessible name, where the title alone is not enough. */
  label?: string;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of a `Cluster` with its neighbours. */
  grow?: boolean;
}

export function Button({
  title,
  onPress,
  kind = 'filled',
  icon,
  label,
  danger,
  busy,
  disabled,
  grow,
}: Props) {
  const palette = usePalette();
  const tone = disabled ? 'muted' : danger ? 'alarm' : 'info';
  const filled = kind === 'filled' && !disabled;
  const color = filled ? palette.onPrimary : palette.tone[tone];
  const fill = filled ? palette.tone[tone] : palette.tint[tone];
  const ground = {backgroundColor: kind === 'text' ? 'transparent' : fill};
  return (
    <KitButton
      aria-label={label ?? title}
      onPress={singleTap(onPress)}
      disabled={disabled || busy}
      radius={TOUCH / 2}
      titleStyle={{color}}
      containerStyle={grow && styles.grow}
      disabledStyle={ground}
      buttonStyle={[styles.button, kind === 'text' && styles.narrow, ground]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="label" centered style={[styles.title, {color}]}>
        {title}
      </Text>
    </KitButton>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  disabled?: boolean;
  /** Every tap counts, as on a zoom button. */
  repeats?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
  repeats,
}: IconButtonProps) {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={repeats ? () => onPress() : singleTap(onPress)}
      style={({pressed}) => [
        styles.round,
        pressed && {backgroundColor: palette.pressed},
      ]}>
      <Icon
        name={icon}
        color={disabled ? palette.outline : (color ?? palette.text)}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: TOUCH, paddingHorizontal: 20, gap: SPACE.s},
  narrow: {paddingHorizontal: SPACE.m},
  title: {flexShrink: 1},
  grow: {flexGrow: 1, flexShrink: 1},
  round: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
