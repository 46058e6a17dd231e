import type {AmountUnit, Inflow} from 'analysis/tanks';
import {Button, Card, Fact, Text} from 'components';
import {useState} from 'react';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import type {Zone} from 'types';
import {refillText} from '../wording';

const words = strings.tanks.refills;
const SHOWN_AT_FIRST = 5;
const SHOWN_A_TAP = 25;

interface Props {
  /** Oldest first. */
  refills: Inflow[];
  unit: AmountUnit;
  zone: Zone;
}

export function RefillsCard({refills, unit, zone}: Props) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const more = Math.min(SHOWN_A_TAP, refills.length - shown);
  return (
    <Card title={words.title}>
      {refills.length === 0 && <Text tone="muted">{words.none}</Text>}
      {refills
        .slice(-shown)
        .reverse()
        .map(refill => (
          <Fact
            key={refill.start}
            name={formatDateTime(refill.end, zone)}
            value={refillText(refill, unit)}
          />
        ))}
      {more > 0 && (
        <Button
          kind="text"
          title={words.more(more)}
          onPress={() => setShown(shown + more)}
        />
      )}
    </Card>
  );
}
