import {Button, Sheet, Text} from 'components';
import {useState} from 'react';
import {strings} from 'strings';
import {formatDate} from 'tools/format';
import type {Period, Zone} from 'types';
import {monthOf} from './calendar';
import {MonthGrid} from './monthGrid';
import {overlaps} from './plotGeometry';

const words = strings.charts;

interface Props {
  zone: Zone;
  latest: number;
  /** The verb on the button. */
  confirm?: string;
  onChoose(period: Period): void;
  onClose(): void;
}

/** Picks a run of whole days. One that takes in today ends at `latest`. */
export function DatesSheet({
  zone,
  latest,
  confirm = words.show,
  onChoose,
  onClose,
}: Props) {
  const [month, setMonth] = useState(() => monthOf(latest, zone));
  const [days, setDays] = useState<Period[]>([]);
  const chosen = days.length
    ? {
        start: Math.min(...days.map(({start}) => start)),
        end: Math.max(...days.map(({end}) => end)),
      }
    : undefined;
  return (
    <Sheet title={words.datesTitle} onClose={onClose}>
      <Text tone="muted">
        {chosen
          ? words.range(
              formatDate(chosen.start, zone),
              formatDate(chosen.end - 1, zone),
            )
          : words.datesHint}
      </Text>
      <MonthGrid
        month={month}
        zone={zone}
        latest={latest}
        lookOf={day => (chosen && overlaps(chosen, day) ? {tone: 'info'} : {})}
        onMonth={setMonth}
        onDay={day => setDays(days.length === 1 ? [...days, day] : [day])}
      />
      <Button
        title={confirm}
        disabled={!chosen}
        onPress={() => {
          onClose();
          if (chosen) {
            onChoose({
              start: chosen.start,
              end: Math.min(chosen.end, latest + 1),
            });
          }
        }}
      />
    </Sheet>
  );
}
