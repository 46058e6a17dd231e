import {Badge, Card, Row} from 'components';
import {selectFamily} from 'devices';
import {useAppNavigation, useAppSelector} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {selectAwaitsAdvice} from './headline';
import {ProfileSheet} from './parts/profileSheet';
import {VerdictCard} from './parts/verdictCard';
import {selectProbes} from './selectors';
import {profiles} from './state';
import {useHeadline} from './useColdChain';

const words = strings.coldChain;

/** Device Detail's verdict, or the way to get one where there is a temperature. */
export function ColdChainPanel({serial}: {serial: string}) {
  const [picking, setPicking] = useState(false);
  const navigation = useAppNavigation();
  const headline = useHeadline(serial);
  const hasHistory = useAppSelector(state => !!profiles.one(state, serial));
  const awaitsAdvice = useAppSelector(state =>
    selectAwaitsAdvice(state, serial),
  );
  const offered = useAppSelector(
    state =>
      selectProbes(state, serial).length > 0 &&
      (selectFamily(state, serial).useCase === 'coldChain' || hasHistory),
  );
  if (headline) {
    return (
      <VerdictCard
        {...headline}
        subject={words.title}
        onPress={() => navigation.navigate('ColdChain', {serial})}>
        {awaitsAdvice && (
          <Badge tone="warning" text={strings.report.record.outcomes.waiting} />
        )}
      </VerdictCard>
    );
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
          onPress={() =>
            hasHistory
              ? navigation.navigate('ColdChain', {serial})
              : setPicking(true)
          }
        />
        {picking && (
          <ProfileSheet source={serial} onClose={() => setPicking(false)} />
        )}
      </Card>
    )
  );
}
