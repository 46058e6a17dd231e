import {Platform, Pressable, StyleSheet, View} from 'react-native';
import {FONT, SPACE, TOUCH, usePalette} from 'theme';
import {Icon, type IconName} from './icon';
import {singleTap} from './singleTap';
import {Text} from './text';

/** VoiceOver has no trait for a tab. */
const TAB = Platform.OS === 'ios' ? 'button' : 'tab';

interface Props {
  title: string;
  icon: IconName;
  /** Makes it a tab. The selected one has Material's indicator. */
  selected?: boolean;
  disabled?: boolean;
  /** The least width that it takes before it shares out the rest of its bar. */
  basis?: number;
  onPress(): void;
}

/** An icon above a word, in the navigation bar or a bar of actions. */
export function BarButton(props: Props) {
  const {title, icon, selected, disabled, basis} = props;
  const {primary, subtle, text, outline, tint, pressed} = usePalette();
  const color = selected ? primary : selected === false ? subtle : text;
  return (
    <Pressable
      role={selected === undefined ? 'button' : TAB}
      aria-label={title}
      aria-selected={selected}
      disabled={disabled}
      onPress={singleTap(props.onPress)}
      style={[
        styles.button,
        basis !== undefined && [styles.grow, {flexBasis: basis}],
      ]}>
      {state => (
        <>
          <View
            style={[
              styles.indicator,
              selected && {backgroundColor: tint.info},
              state.pressed && {backgroundColor: pressed},
            ]}>
            <Icon name={icon} color={disabled ? outline : color} />
          </View>
          <Text
            variant="caption"
            centered
            style={[styles.title, {color: disabled ? subtle : color}]}>
            {title}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {minWidth: TOUCH, alignItems: 'center', paddingVertical: 6, gap: 2},
  grow: {flexGrow: 1},
  indicator: {
    width: '100%',
    maxWidth: 64,
    paddingVertical: SPACE.xs,
    borderRadius: 16,
    alignItems: 'center',
  },
  title: {fontFamily: FONT.medium},
});
