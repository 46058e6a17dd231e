import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACE} from 'theme';
import {Text} from './text';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
}

/** Both sides by name, so that a style can change one of them in a browser too. */
const spaced = (gap: keyof typeof SPACE) => ({
  rowGap: SPACE[gap],
  columnGap: SPACE[gap],
});

/** Children one below the other. With `fill` it takes the rest of a `Line`. */
export const Stack = ({
  gap = 'm',
  fill,
  style,
  ...rest
}: Props & {fill?: boolean}) => (
  <View {...rest} style={[spaced(gap), fill && styles.fill, style]} />
);

/** Children side by side on one line. */
export const Line = ({gap = 'm', style, ...rest}: Props) => (
  <View {...rest} style={[styles.line, spaced(gap), style]} />
);

/** Children side by side, wrapping when they need to. */
export const Cluster = ({gap = 's', style, ...rest}: Props) => (
  <Line {...rest} gap={gap} style={[styles.wrap, style]} />
);

/** A heading on the page, above a card or list. */
export const SectionTitle = ({children}: {children: ReactNode}) => (
  <Text role="heading" variant="label" tone="muted" style={styles.section}>
    {children}
  </Text>
);

/** A name with its value, as in a table of facts. */
export const Fact = ({name, value}: {name: string; value: string}) => (
  <Cluster accessible gap="xs" style={styles.fact}>
    <Text variant="detail" tone="muted" style={styles.shrink}>
      {name}
    </Text>
    <Text variant="label" selectable style={styles.shrink}>
      {value}
    </Text>
  </Cluster>
);

const styles = StyleSheet.create({
  fill: {flex: 1, minWidth: 0},
  line: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  section: {marginTop: SPACE.s, marginHorizontal: SPACE.s},
  fact: {justifyContent: 'space-between', columnGap: SPACE.l},
  shrink: {flexShrink: 1},
});
