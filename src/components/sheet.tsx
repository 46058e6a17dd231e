import {useEffect, useState, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type ModalProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {strings} from 'strings';
import {CARD, SPACE, TOUCH, usePalette} from 'theme';
import {IconButton} from './button';
import {Line} from './layout';
import {singleTap} from './singleTap';
import {Text} from './text';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** No side padding, for a list of `Row`s. */
  flush?: boolean;
  /** A tap outside does nothing, so that typed text is not lost by a slip. */
  holdsInput?: boolean;
}

/** iOS would otherwise turn the screen upright for a modal. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];
const HANDOVER_MS = 60;
let openSheets = 0;

/** iOS refuses a modal that arrives as another leaves, and the screen then takes no touches. */
function useTurn(): boolean {
  const [hasTurn, setHasTurn] = useState(
    Platform.OS !== 'ios' || openSheets === 0,
  );
  useEffect(() => {
    openSheets++;
    const timer = hasTurn
      ? undefined
      : setTimeout(() => setHasTurn(true), HANDOVER_MS);
    return () => {
      openSheets--;
      clearTimeout(timer);
    };
  }, [hasTurn]);
  return hasTurn;
}

/**
 * A bottom sheet, open while it is rendered. It does not animate, because iOS
 * will not present a share sheet or another modal while one is leaving.
 */
export function Sheet({title, onClose, children, flush, holdsInput}: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={useTurn()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          {
            backgroundColor: palette.scrim,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={holdsInput ? undefined : singleTap(onClose)}
          style={[styles.outside, {minHeight: insets.top + TOUCH}]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {backgroundColor: palette.raised, paddingBottom: insets.bottom},
          ]}>
          <Line style={styles.head}>
            <Text
              role="heading"
              variant="heading"
              numberOfLines={4}
              style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={strings.common.close}
              onPress={onClose}
            />
          </Line>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !flush && styles.padded]}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1},
  outside: {flexGrow: 1},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: CARD.radius,
    borderTopRightRadius: CARD.radius,
  },
  head: {paddingLeft: CARD.padding, padding: SPACE.s},
  title: {flex: 1, paddingVertical: SPACE.s},
  content: {paddingBottom: SPACE.l},
  padded: {paddingHorizontal: CARD.padding, gap: SPACE.l},
});
