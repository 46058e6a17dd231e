import {FlashList} from '@shopify/flash-list';
import {Text} from 'components';
import {Platform, StyleSheet, View} from 'react-native';
import {SPACE, usePalette} from 'theme';

interface Props {
  lines: string[];
  onEndReached(): void;
}

const renderLine = ({item}: {item: string}) => (
  <Text selectable variant="detail" style={styles.line}>
    {item || ' '}
  </Text>
);

export const LinesView = ({lines, onEndReached}: Props) => (
  <View style={[styles.fill, {backgroundColor: usePalette().card}]}>
    <FlashList
      tabIndex={0}
      data={lines}
      renderItem={renderLine}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.page}
    />
  </View>
);

const styles = StyleSheet.create({
  fill: {flex: 1},
  page: {padding: SPACE.l},
  line: {fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace'},
});
