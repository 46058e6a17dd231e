import {FlashList} from '@shopify/flash-list';
import {Card, Text} from 'components';
import {Platform, StyleSheet} from 'react-native';
import {CARD, SPACE} from 'theme';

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
  <Card flush style={styles.card}>
    <FlashList
      tabIndex={0}
      data={lines}
      renderItem={renderLine}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.page}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: {flex: 1, margin: CARD.gap},
  page: {padding: SPACE.l},
  line: {fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace'},
});
