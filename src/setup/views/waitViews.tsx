import {Banner, Button} from 'components';
import {useAppNavigation, useAppSelector} from 'hooks';
import {strings} from 'strings';
import type {WaitStage} from '../flow/types';
import {Progress} from './progress';
import type {DeviceViewProps} from './props';
import {EditCode, ErrorPage} from './footer';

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

export function TimedOutView({
  ssid,
  ...props
}: DeviceViewProps & {ssid: string}) {
  const {setup} = props;
  const isOffWifi = useAppSelector(state => state.onWifi === false);
  return (
    <ErrorPage
      icon="timer-sand-complete"
      title={words.timedOut}
      text={isOffWifi ? words.offWifi : words.timedOutText(ssid)}
      action={{title: words.checkAgain, onPress: setup.checkAgain}}
      onCancel={setup.scanAgain}>
      <Button kind="text" title={words.edit} onPress={setup.connect} />
      <EditCode {...props} />
    </ErrorPage>
  );
}
