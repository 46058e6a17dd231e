import {useIsShort} from 'hooks';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {SPACE, usePalette} from 'theme';
import {Text} from './text';

/** Clears the tabs and the button above them. */
const ABOVE_BOTTOM_BAR = 148;
const ABOVE_FOOTER = 80;

const show = (text: string) => Toast.show({text1: text});

/** Says briefly that something worked. A failure belongs in a `Banner`, which stays. */
export const useSnackbar = () => show;

function Bar({text}: {text?: string}) {
  const palette = usePalette();
  return (
    <View role="status" style={[styles.bar, {backgroundColor: palette.text}]}>
      <Text aria-live="polite" variant="detail" style={{color: palette.card}}>
        {text}
      </Text>
    </View>
  );
}

const config: ToastConfig = {
  success: ({isVisible, text1}) => isVisible && <Bar text={text1} />,
};

export function Snackbar() {
  const above = useIsShort() ? ABOVE_FOOTER : ABOVE_BOTTOM_BAR;
  const offset = useSafeAreaInsets().bottom + above;
  return <Toast config={config} position="bottom" bottomOffset={offset} />;
}

const styles = StyleSheet.create({
  bar: {
    width: '94%',
    maxWidth: 560,
    padding: SPACE.l,
    borderRadius: 12,
    pointerEvents: 'none',
  },
});
