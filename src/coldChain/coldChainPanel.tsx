import {Card, Row} from 'components';
import {devices} from 'devices/state';
import {useAppNavigation, useAppSelector} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {DeviceProfileSheet} from './parts/deviceProfileSheet';
import {VerdictCard} from './parts/verdictCard';
import {selectProbes, selectSetup} from './selectors';
import {setups} from './state';
import {useHeadline} from './useColdChain';

const words = strings.coldChain;

function Standing({serial}: {serial: string}) {
  const navigation = useAppNavigation();
  return (
    <VerdictCard
      {...useHeadline(serial)}
      subject={words.title}
      onPress={() => navigation.navigate('ColdChain', {serial})}
    />
  );
}

/** Device Detail's verdict, or the way to get one where there is a temperature. */
export function ColdChainPanel({serial}: {serial: string}) {
  const [picking, setPicking] = useState(false);
  const watched = useAppSelector(state => !!selectSetup(state, serial));
  const offered = useAppSelector(
    state =>
      selectProbes(state, serial).length > 0 &&
      (devices.one(state, serial)?.family !== 'tank' ||
        !!setups.one(state, serial)),
  );
  if (watched) {
    return <Standing serial={serial} />;
  }
  return (
    offered && (
      <Card flush>
        <Row
          opens
          icon="snowflake"
          tone="info"
          title={words.title}
          detail={words.start}
          onPress={() => setPicking(true)}
        />
        {picking && (
          <DeviceProfileSheet
            serial={serial}
            onClose={() => setPicking(false)}
          />
        )}
      </Card>
    )
  );
}
