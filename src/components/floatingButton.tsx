import {FAB} from '@rneui/themed';
import {StyleSheet} from 'react-native';
import {SPACE, usePalette} from 'theme';
import {Icon, type IconName} from './icon';
import {singleTap} from './singleTap';

const SIZE = 56;

/** The padding that lets a list's last row scroll clear of the button. */
export const CLEAR_OF_FLOATING_BUTTON = {paddingBottom: SIZE + 2 * SPACE.l};

/** A list's main action, over its bottom right corner. */
export function FloatingButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}) {
  const {primary, onPrimary} = usePalette();
  return (
    <FAB
      aria-label={label}
      placement="right"
      color={primary}
      onPress={singleTap(onPress)}
      containerStyle={styles.shape}
      buttonStyle={styles.button}
      style={[styles.shape, styles.shadow]}>
      <Icon name={icon} color={onPrimary} />
    </FAB>
  );
}

const styles = StyleSheet.create({
  shape: {borderRadius: 16, elevation: 0},
  button: {width: SIZE, height: SIZE},
  shadow: {boxShadow: '0 3px 8px rgba(0, 0, 0, 0.28)'},
});
