import {Badge, Button, Row} from 'components';
import {selectCurrentSite} from 'devices';
import {useAppNavigation, useNow} from 'hooks';
import {useThrottledSelector} from 'hooks/useThrottledSelector';
import {useCallback} from 'react';
import type {RootState} from 'runtime/context';
import {strings} from 'strings';
import {MINUTE} from 'tools/time';
import {selectRoundCheck} from './reminders';
import {selectCheckedSerials} from './selectors';
import {selectHasReports} from './siteReport';

const words = strings.coldChain.today;

const selectHasReportsHere = (state: RootState) =>
  selectHasReports(state, selectCurrentSite(state));

function useReports() {
  const navigation = useAppNavigation();
  return {
    hasReports: useThrottledSelector(selectHasReportsHere),
    reports: {
      title: strings.siteReport.row,
      onPress: () => navigation.navigate('SiteReports'),
    },
  };
}

/** On Devices: how much of the round is signed, and the ways to it and to the site's reports. */
export function TodayRows() {
  const navigation = useAppNavigation();
  const {hasReports, reports} = useReports();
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
    <>
      {all > 0 && (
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
      )}
      {hasReports && (
        <Row opens icon="file-document-multiple-outline" {...reports} />
      )}
    </>
  );
}

/** For a list with no device left, where the records of removed units are kept. */
export function ReportsButton() {
  const {hasReports, reports} = useReports();
  return hasReports && <Button kind="text" {...reports} />;
}
