import {Row} from 'components';
import {useAppNavigation, useAppSelector} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {selectPlan} from './selectors';

const words = strings.history;
/** A weather station logs dozens of columns, which would bury the rest of the screen. */
const SHOWN_AT_FIRST = 3;

/** The series that have no live reading and so no card, the most recently logged first. */
export function LogOnlyRows({serial}: {serial: string}) {
  const navigation = useAppNavigation();
  const {list, readings} = useAppSelector(state => selectPlan(state, serial));
  const [showsAll, setShowsAll] = useState(false);
  const all = list
    .filter(series => !readings.some(({key}) => key === series.key))
    .sort((a, b) => b.last - a.last);
  const isLong = all.length > SHOWN_AT_FIRST + 1;
  return (
    <>
      {(isLong && !showsAll ? all.slice(0, SHOWN_AT_FIRST) : all).map(
        ({key, label}) => (
          <Row
            key={key}
            opens
            icon="chart-line"
            title={label}
            detail={words.logOnly}
            onPress={() =>
              navigation.navigate('ReadingChart', {serial, seriesKey: key})
            }
          />
        ),
      )}
      {isLong && (
        <Row
          icon={showsAll ? 'chevron-up' : 'chevron-down'}
          title={showsAll ? words.showFewer : words.showAll(all.length)}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </>
  );
}
