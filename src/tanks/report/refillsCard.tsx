import type {AmountUnit, Refill} from 'analysis/tanks';
import {Button, Card, Row, Text} from 'components';
import {useAppSelector, useDisplay} from 'hooks';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {CARD} from 'theme';
import {formatDateTime} from 'tools/format';
import type {Zone} from 'types';
import {tankBills} from '../state';
import {billedFor} from './bills';
import {RefillSheet} from './refillSheet';

const words = strings.tanks.refills;
const SHOWN_AT_FIRST = 5;
const SHOWN_A_TAP = 25;

interface Props {
  serial: string;
  /** Oldest first. */
  refills: Refill[];
  unit: AmountUnit;
  zone: Zone;
}

export function RefillsCard({serial, refills, unit, zone}: Props) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [opened, setOpened] = useState<Refill>();
  const {rounded} = useDisplay(unit);
  const bills = useAppSelector(state => tankBills.of(state, serial));
  const billed = (refill: Refill) =>
    unit === 'L' ? billedFor(bills, refill) : null;
  const more = Math.min(SHOWN_A_TAP, refills.length - shown);
  return (
    <Card title={words.title}>
      {refills.length === 0 ? (
        <Text tone="muted">{words.none}</Text>
      ) : (
        <View style={styles.rows}>
          {refills
            .slice(-shown)
            .reverse()
            .map(refill => {
              const litres = billed(refill);
              return (
                <Row
                  opens
                  key={refill.start}
                  title={words.added(rounded(refill.amount))}
                  detail={[
                    formatDateTime(refill.end, zone),
                    litres !== null && words.billedRow(rounded(litres)),
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                  onPress={() => setOpened(refill)}
                />
              );
            })}
        </View>
      )}
      {more > 0 && (
        <Button
          kind="text"
          title={words.more(more)}
          onPress={() => setShown(shown + more)}
        />
      )}
      {opened && (
        <RefillSheet
          serial={serial}
          refill={opened}
          unit={unit}
          billed={billed(opened)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({rows: {marginHorizontal: -CARD.padding}});
