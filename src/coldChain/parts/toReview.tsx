import type {Excursion} from 'analysis/coldChain';
import {Button} from 'components';
import {useAppNavigation} from 'hooks';
import {strings} from 'strings';
import {useZone} from '../useColdChain';
import {ExcursionRow} from './excursionRow';
import {ListCard} from './listCard';

const words = strings.coldChain.review;

interface Props {
  serial: string;
  probe: string;
  waiting: Excursion[];
}

/** Lists the alarms that wait for a review, where there are several. */
export function ToReview({serial, probe, waiting}: Props) {
  const navigation = useAppNavigation();
  const zone = useZone(serial);
  const review = (excursions: Excursion[]) =>
    navigation.navigate('ColdChainReview', {serial, probe, excursions});
  return (
    waiting.length > 1 && (
      <ListCard
        title={words.toReview}
        items={waiting}
        renderRow={(alarm, key) => (
          <ExcursionRow
            key={key}
            excursion={alarm}
            reviews={[]}
            zone={zone}
            onPress={() => review([alarm])}
          />
        )}>
        <Button
          kind="text"
          title={words.all(waiting.length)}
          onPress={() => review(waiting)}
        />
      </ListCard>
    )
  );
}
