import {HeaderHeightContext} from '@react-navigation/elements';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsShort} from 'hooks';
import {useContext, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD, SPACE, usePalette, WIDEST_PAGE} from 'theme';

interface Props extends Pick<
  ScrollViewProps,
  'refreshControl' | 'scrollEnabled'
> {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** The child scrolls by itself, as a FlashList does. Pad it with `PAGE_PADDING`. */
  list?: boolean;
  /** Takes the whole width of a wide window, as a chart or a table should. */
  wide?: boolean;
  /** On a turned phone the footer stands at the side, and the child keeps the whole height. */
  footerBeside?: boolean;
}

/** For the header and a few lines of the page. A footer that would leave less scrolls. */
const ABOVE_FOOTER = 200;

export const PAGE_PADDING = {padding: CARD.gap};

/** A screen's body, clear of the home bar and the keyboard. */
export function Page({
  children,
  footer,
  list,
  wide,
  footerBeside,
  ...scroll
}: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = inTabs ? 0 : insets.bottom;
  const isBeside = useIsShort() && footerBeside;
  const maxHeight = useWindowDimensions().height - ABOVE_FOOTER;
  const column = !wide && styles.column;
  return (
    // Android draws edge to edge, so there too the keyboard resizes nothing.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useContext(HeaderHeightContext)}
      style={[styles.fill, isBeside && styles.row]}>
      {list ? (
        <View style={[styles.fill, column]}>{children}</View>
      ) : (
        <ScrollView
          {...scroll}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, column]}>
          {children}
        </ScrollView>
      )}
      <View
        style={[
          {paddingBottom},
          !!footer && [
            styles.edge,
            {backgroundColor: palette.card, borderColor: palette.divider},
          ],
          isBeside && styles.beside,
        ]}>
        {!!footer && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={[styles.snug, !isBeside && {maxHeight}]}
            contentContainerStyle={[styles.footer, column]}>
            {footer}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  edge: {borderTopWidth: 1},
  row: {flexDirection: 'row'},
  beside: {width: '45%', justifyContent: 'flex-end'},
  snug: {flexGrow: 0},
  column: {width: '100%', maxWidth: WIDEST_PAGE, alignSelf: 'center'},
  content: {...PAGE_PADDING, flexGrow: 1, gap: CARD.gap},
  footer: {padding: SPACE.m, gap: SPACE.s},
});
