import {Card, Text} from 'components';
import {Platform, StyleSheet} from 'react-native';
import {CARD, SPACE} from 'theme';
import {RowList, type Paging} from './rowList';

const renderLine = ({item: [line]}: {item: string[]}) => (
  <Text selectable variant="detail" style={styles.line}>
    {line || ' '}
  </Text>
);

export const LinesView = (paging: Paging) => (
  <Card flush style={styles.card}>
    <RowList
      {...paging}
      renderItem={renderLine}
      contentContainerStyle={styles.page}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: {flex: 1, margin: CARD.gap},
  page: {padding: SPACE.l},
  line: {fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace'},
});
