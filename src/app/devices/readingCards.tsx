import {Text} from 'components';
import {useAppNavigation, useAppSelector, useNow} from 'hooks';
import {selectCalibrations, selectReadings} from 'history';
import {strings} from 'strings';
import {selectDrawnReading} from 'tanks';
import {SECOND} from 'tools/time';
import deepEqual from 'fast-deep-equal';
import {ReadingCard, ReadingGrid} from 'devices/ui';
import {selectVerdict} from 'monitors';

/** A card for every reading that the device last reported, except a tank's level while it is drawn. */
export function ReadingCards({serial}: {serial: string}) {
  const navigation = useAppNavigation();
  const now = useNow(5 * SECOND);
  const hasReported = useAppSelector(state => !!state.statuses[serial]);
  const cards = useAppSelector(
    state =>
      selectReadings(state, serial).map(reading => ({
        reading,
        calibrated: !!selectCalibrations(state, serial, reading.key).slice(
          -1,
        )[0]?.offset,
        ...selectVerdict(state, serial, reading, now),
      })),
    deepEqual,
  );
  const drawn = useAppSelector(state => selectDrawnReading(state, serial));
  const shown = cards.filter(({reading}) => reading.key !== drawn);
  if (shown.length === 0) {
    return (
      hasReported &&
      !drawn && (
        <Text tone="muted" centered>
          {strings.devices.reading.none}
        </Text>
      )
    );
  }
  return (
    <ReadingGrid>
      {shown.map(card => {
        const seriesKey = card.reading.key;
        return (
          <ReadingCard
            key={seriesKey}
            {...card}
            onPress={() =>
              navigation.navigate('ReadingChart', {serial, seriesKey})
            }
          />
        );
      })}
    </ReadingGrid>
  );
}
