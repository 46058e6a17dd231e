import {Row, Sheet, Text} from 'components';
import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {strings} from 'strings';
import {SPACE, TYPE, usePalette} from 'theme';
import {MAX_COLUMNS, type Column, type Grid} from './grid';
import {RowList, type Paging} from './rowList';

const words = strings.files.preview;

const MAX_CELL_LENGTH = 500;

const clipped = (cell = '') =>
  cell.length > MAX_CELL_LENGTH
    ? `${cell.slice(0, MAX_CELL_LENGTH)}…`
    : cell.trim();

interface Props extends Paging {
  name: string;
  grid: Grid;
}

/** Scrolls both ways under a header row that stays. */
export function TableView({name, grid, ...paging}: Props) {
  const palette = usePalette();
  const {fontScale} = useWindowDimensions();
  const [showsPreamble, setShowsPreamble] = useState(false);
  const {columns, preamble} = grid;
  const widthOf = ({ems}: Column) =>
    Math.ceil(ems * TYPE.detail.fontSize * fontScale) + 2 * SPACE.s;
  const looks = columns.map(column => [
    styles.cell,
    column.isNumeric && styles.number,
    {width: widthOf(column)},
  ]);
  const width = columns.reduce((sum, one) => sum + widthOf(one), 2 * SPACE.s);

  return (
    <View
      style={[
        styles.frame,
        {backgroundColor: palette.card, borderColor: palette.divider},
      ]}>
      {preamble.length > 0 && (
        <Row
          opens
          icon="information-outline"
          title={words.preamble}
          onPress={() => setShowsPreamble(true)}
        />
      )}
      {grid.hasMoreColumns && (
        <Text variant="detail" tone="muted" style={styles.note}>
          {words.moreColumns(MAX_COLUMNS)}
        </Text>
      )}
      <ScrollView
        horizontal
        bounces={false}
        contentContainerStyle={styles.grow}>
        <View
          role="table"
          aria-label={words.table(name)}
          style={[styles.grow, {width}]}>
          {grid.hasHeader && (
            <View
              role="row"
              style={[
                styles.row,
                styles.header,
                {backgroundColor: palette.tint.muted},
              ]}>
              {columns.map(({title}, place) => (
                <Text
                  key={place}
                  role={title ? 'columnheader' : 'cell'}
                  variant="label"
                  numberOfLines={5}
                  style={looks[place]}>
                  {clipped(title)}
                </Text>
              ))}
            </View>
          )}
          <RowList
            {...paging}
            role="rowgroup"
            renderItem={({item}) => (
              <View
                role="row"
                style={[styles.row, {borderColor: palette.divider}]}>
                {looks.map((look, place) => (
                  <Text key={place} role="cell" variant="detail" style={look}>
                    {clipped(item[place])}
                  </Text>
                ))}
              </View>
            )}
          />
        </View>
      </ScrollView>
      {showsPreamble && (
        <Sheet title={words.preamble} onClose={() => setShowsPreamble(false)}>
          <Text selectable variant="detail">
            {preamble.map(clipped).join('\n')}
          </Text>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  grow: {flexGrow: 1},
  note: {paddingHorizontal: SPACE.l, paddingVertical: SPACE.s},
  row: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  header: {alignItems: 'flex-end', borderBottomWidth: 0},
  cell: {flexGrow: 1, padding: SPACE.s},
  number: {textAlign: 'right'},
});
