import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {useState} from 'react';
import type {Edge} from './pages';

export interface Paging {
  rows: string[][];
  /** Where the list opens. It grows away from there. */
  from: Edge;
  onMore(): void;
}

type Props = Paging &
  Pick<
    FlashListProps<string[]>,
    'renderItem' | 'role' | 'contentContainerStyle'
  >;

const SCREENS_AHEAD = 2;

/** A file's rows, which asks for more before they run out. */
export function RowList({rows, from, onMore, ...look}: Props) {
  const [lastRow] = useState(rows.length - 1);
  // Counted from the end, a row keeps its key while earlier ones arrive.
  const paging =
    from === 'start'
      ? {
          onEndReached: onMore,
          onEndReachedThreshold: SCREENS_AHEAD,
          maintainVisibleContentPosition: {disabled: true},
        }
      : {
          initialScrollIndex: lastRow,
          keyExtractor: (_: string[], at: number) => `${rows.length - at}`,
          onStartReached: onMore,
          onStartReachedThreshold: SCREENS_AHEAD,
        };
  return <FlashList tabIndex={0} data={rows} {...look} {...paging} />;
}
