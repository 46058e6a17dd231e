import {Button, Card, Row, SectionTitle} from 'components';
import {useState, type ReactNode} from 'react';
import {strings} from 'strings';

const AT_FIRST = 4;
const AT_A_TIME = 25;

interface Props<Item> {
  title: string;
  /** Oldest first. The newest are shown first. */
  items: readonly Item[];
  renderRow(item: Item, key: number): ReactNode;
  /** Without it, an empty list is left out. */
  empty?: string;
  children?: ReactNode;
}

export function ListCard<Item>({
  title,
  items,
  renderRow,
  empty,
  children,
}: Props<Item>) {
  const [count, setCount] = useState(AT_FIRST);
  const left = items.length - count;
  return (
    (items.length > 0 || !!empty) && (
      <>
        <SectionTitle>{title}</SectionTitle>
        <Card flush>
          {items.slice(-count).reverse().map(renderRow)}
          {items.length === 0 && empty && <Row disabled title={empty} />}
          {left > 0 && (
            <Button
              kind="text"
              title={strings.coldChain.excursion.showMore(left)}
              onPress={() => setCount(count + AT_A_TIME)}
            />
          )}
          {children}
        </Card>
      </>
    )
  );
}
