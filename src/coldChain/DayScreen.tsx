import {findVerdict} from 'analysis/coldChain';
import {Banner, Page, Waiting} from 'components';
import {useAppSelector} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {Evidence} from './parts/evidence';
import {VerdictCard} from './parts/verdictCard';
import {selectProbeName} from './selectors';
import {useProbe, useZone} from './useColdChain';
import {describeDays, verdictWords} from './wording';

const words = strings.coldChain;

export function DayScreen({route}: ScreenProps<'ColdChainDay'>) {
  const {serial, day} = route.params;
  const {probe, record, circumstances} = useProbe(serial, route.params.probe);
  const zone = useZone(serial);
  const name = useAppSelector(state =>
    selectProbeName(state, serial, route.params.probe),
  );
  return (
    <Page>
      {record && probe && (
        <>
          <VerdictCard
            subject={[describeDays(day, zone), name]
              .filter(Boolean)
              .join(' · ')}
            {...verdictWords(findVerdict(record, day, circumstances))}
          />
          <Evidence {...{serial, probe, record, circumstances}} period={day} />
        </>
      )}
      {record === undefined && <Waiting text={words.reading} />}
      {record === null && (
        <Banner tone="warning" {...words.headline.unreadable} />
      )}
    </Page>
  );
}
