import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {CARD, SPACE, usePalette} from 'theme';
import type {Tone} from 'types';
import {singleTap} from './singleTap';
import {Text} from './text';

interface Props {
  children?: ReactNode;
  title?: string;
  /** Draws the accent bar. The card's words must say the same. */
  tone?: Tone;
  /** No padding, for a list of `Row`s. */
  flush?: boolean;
  /** Makes the whole card one button, so it must hold no others. */
  onPress?(): void;
  onLongPress?(): void;
  /** Makes that button a checkbox. The card draws its own mark. */
  checked?: boolean;
  /** Tints it: it is checked, or what it opens is shown beside it. */
  selected?: boolean;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  title,
  tone,
  flush,
  onPress,
  onLongPress,
  checked,
  selected,
  label,
  style,
}: Props) {
  const palette = usePalette();
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    !palette.dark && styles.shadow,
    {backgroundColor: selected ? palette.tint.info : palette.card},
    style,
  ];
  const content = (
    <>
      {tone && (
        <View style={[styles.bar, {backgroundColor: palette.tone[tone]}]} />
      )}
      {title !== undefined && (
        <Text role={onPress ? undefined : 'heading'} variant="title">
          {title}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={label}
      onPress={singleTap(onPress)}
      onLongPress={onLongPress}
      style={({pressed}) => [
        look,
        pressed && {backgroundColor: palette.tint.muted},
      ]}>
      {content}
    </Pressable>
  ) : (
    <View style={look}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: CARD.radius},
  padded: {padding: CARD.padding, gap: SPACE.m},
  flush: {overflow: 'hidden', paddingVertical: SPACE.xs},
  shadow: {boxShadow: '0 2px 6px rgba(0, 0, 0, 0.06)'},
  bar: {height: 5, width: '60%', maxWidth: 120, borderRadius: 5},
});
