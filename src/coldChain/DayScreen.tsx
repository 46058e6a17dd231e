import {Banner, Page, Waiting} from 'components';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {Evidence} from './parts/evidence';
import {useLedger} from './useColdChain';

const words = strings.coldChain;

export function DayScreen({route}: ScreenProps<'ColdChainDay'>) {
  const {serial, day} = route.params;
  const {ledger, now} = useLedger(serial);
  return (
    <Page>
      {ledger && <Evidence {...{serial, ledger, now, day}} />}
      {ledger === undefined && <Waiting text={words.reading} />}
      {ledger === null && (
        <Banner tone="warning" {...words.headline.blocked.unreadable} />
      )}
    </Page>
  );
}
