import {Banner, Page, Waiting} from 'components';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {Evidence} from './parts/evidence';
import {useProbe} from './useColdChain';

const words = strings.coldChain;

export function DayScreen({route}: ScreenProps<'ColdChainDay'>) {
  const {serial, day} = route.params;
  const {probe, record, circumstances} = useProbe(serial, route.params.probe);
  return (
    <Page>
      {record && probe && (
        <Evidence {...{serial, probe, record, circumstances, day}} />
      )}
      {record === undefined && <Waiting text={words.reading} />}
      {record === null && (
        <Banner tone="warning" {...words.headline.blocked.unreadable} />
      )}
    </Page>
  );
}
