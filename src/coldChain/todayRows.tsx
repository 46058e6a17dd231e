import {Badge, Row} from 'components';
import {useAppNavigation, useNow} from 'hooks';
import {useThrottledSelector} from 'hooks/useThrottledSelector';
import {useCallback} from 'react';
import {strings} from 'strings';
import {MINUTE} from 'tools/time';
import {selectRoundCheck} from './reminders';
import {selectCheckedSerials} from './selectors';

const words = strings.coldChain.today;

/** On Devices: how much of the round is signed, and the ways to it and to the site's reports. */
export function TodayRows() {
  const navigation = useAppNavigation();
  const now = useNow(MINUTE);
  const {done, all} = useThrottledSelector(
    useCallback(
      state => {
        const serials = selectCheckedSerials(state);
        return {
          done: serials.filter(serial => selectRoundCheck(state, serial, now))
            .length,
          all: serials.length,
        };
      },
      [now],
    ),
  );
  return (
    all > 0 && (
      <>
        <Row
          opens
          icon="clipboard-check-outline"
          title={words.title}
          // Never green, which would read as a verdict.
          trailing={
            <Badge
              tone={done < all ? 'info' : 'muted'}
              icon={done < all ? 'clock-outline' : 'check'}
              text={words.count(done, all)}
            />
          }
          onPress={() => navigation.navigate('TodaysCheck')}
        />
        <Row
          opens
          icon="file-document-multiple-outline"
          title={strings.siteReport.row}
          onPress={() => navigation.navigate('SiteReports')}
        />
      </>
    )
  );
}
