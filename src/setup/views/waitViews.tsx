import {Banner, Button, EmptyState, Page} from 'components';
import {useAppNavigation} from 'hooks';
import {strings} from 'strings';
import type {WaitStage} from '../flow/types';
import {WayOn} from './buttons';
import {Progress} from './progress';
import type {DeviceViewProps} from './props';

const words = strings.setup.wait;

const PLACES: Record<WaitStage, number> = {
  sending: 0,
  waiting: 1,
  searching: 1,
  locating: 2,
};

export function WaitView({
  state,
  label,
  stage,
  ssid,
}: DeviceViewProps & {stage: WaitStage; ssid: string}) {
  const navigation = useAppNavigation();
  const isLooking = stage === 'searching' || stage === 'locating';
  return (
    <Progress
      label={label}
      stages={[
        {title: words.sending, detail: words.sendingDetail},
        {
          title: words.joining(ssid),
          detail: isLooking ? words.searchingDetail : words.joiningDetail,
        },
        {title: words.locating, detail: words.locatingDetail},
      ]}
      current={PLACES[stage]}
      onCancel={navigation.goBack}>
      {state.isByHand && isLooking && (
        <Banner tone="info" text={strings.setup.byHand.goBack} />
      )}
    </Progress>
  );
}

export const TimedOutView = ({
  setup,
  ssid,
}: DeviceViewProps & {ssid: string}) => (
  <Page
    footer={
      <WayOn
        title={words.checkAgain}
        onPress={setup.checkAgain}
        onOther={setup.scanAgain}
      />
    }>
    <EmptyState
      tone="warning"
      icon="timer-sand-complete"
      title={words.timedOut}
      text={words.timedOutText(ssid)}>
      <Button kind="text" title={words.edit} onPress={setup.edit} />
    </EmptyState>
  </Page>
);
