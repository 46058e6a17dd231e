import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACE, usePalette} from 'theme';
import {SECOND} from 'tools/time';
import {Text} from './text';
import {useAnnouncement} from './useAnnouncement';

const SHOWN_MS = 4 * SECOND;
/** Clears the tabs and a row of buttons above them. */
const ABOVE_BOTTOM_BAR = 144;

const SnackbarContext = createContext<(text: string) => void>(() => {});

/** Says briefly that something worked. A failure belongs in a `Banner`, which stays. */
export const useSnackbar = () => useContext(SnackbarContext);

export function SnackbarProvider({children}: {children: ReactNode}) {
  const palette = usePalette();
  const bottom = useSafeAreaInsets().bottom + ABOVE_BOTTOM_BAR;
  const [text, setText] = useState('');
  useAnnouncement(text);
  useEffect(() => {
    if (text) {
      const timer = setTimeout(() => setText(''), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [text]);
  return (
    <SnackbarContext value={setText}>
      {children}
      {!!text && (
        <View
          role="status"
          style={[styles.bar, {bottom, backgroundColor: palette.text}]}>
          <Text variant="detail" style={{color: palette.card}}>
            {text}
          </Text>
        </View>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACE.m,
    right: SPACE.m,
    padding: SPACE.l,
    borderRadius: 12,
    pointerEvents: 'none',
  },
});
