import {IconButton, Line, Logo, Text} from 'components';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {strings} from 'strings';
import {HEADER_HEIGHT, SPACE, TOUCH, usePalette} from 'theme';

interface Props {
  title: string;
  /** Without it the logo shows, as on the tabs. */
  onBack?(): void;
  actions?: ReactNode;
}

export function Header({title, onBack, actions}: Props) {
  const palette = usePalette();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={{paddingTop, backgroundColor: palette.card}}>
      <Line gap="xs" style={styles.bar}>
        {onBack ? (
          <IconButton
            icon="arrow-left"
            label={strings.common.back}
            onPress={onBack}
          />
        ) : (
          <View style={styles.logo}>
            <Logo size={30} />
          </View>
        )}
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}>
          {title}
        </Text>
        {actions}
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {minHeight: HEADER_HEIGHT, paddingHorizontal: SPACE.xs},
  logo: {width: TOUCH, alignItems: 'center'},
  title: {flex: 1},
});
