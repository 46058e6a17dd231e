import {useZodForm} from 'hooks';
import {useState} from 'react';
import {credentialsRule} from '../credentials';
import {BackGuard} from './backGuard';
import {ByHandView} from './byHandView';
import {BlockedView, ConnectView, KnownView} from './connectViews';
import type {DeviceViewProps} from './props';
import {ResultView} from './resultView';
import {TimedOutView, WaitView} from './waitViews';
import {WifiForm} from './wifiForm';

/** The steps of one device. What was typed outlasts a failure or a rejoin, and goes with the result. */
export function DeviceSteps(props: DeviceViewProps) {
  const {step} = props.state;
  return step.name === 'done' ? (
    <ResultView {...props} {...step} />
  ) : (
    <Unfinished {...props} />
  );
}

function Unfinished(props: DeviceViewProps) {
  const {setup, state} = props;
  const {step} = state;
  const form = useZodForm(credentialsRule(state), {ssid: '', password: ''});
  const [firstKept] = useState(state.keptSsid);

  function view() {
    switch (step.name) {
      case 'known':
        return <KnownView {...props} answer={step.answer} />;
      case 'connecting':
        return <ConnectView {...props} stage={step.stage} />;
      case 'blocked':
        return state.error && <BlockedView {...props} error={state.error} />;
      case 'byHand':
        return <ByHandView {...props} isChecking={step.isChecking} />;
      case 'waiting':
        return <WaitView {...props} stage={step.stage} ssid={step.ssid} />;
      case 'timedOut':
        return <TimedOutView {...props} ssid={step.ssid} />;
      default: {
        const phones = state.networks.find(one => one.ssid === state.phoneSsid);
        const ssid = firstKept ?? phones?.ssid ?? '';
        return <WifiForm {...props} form={form} suggestedSsid={ssid} />;
      }
    }
  }

  const hasPassword = form.watch('password') !== '';
  const typed = step.name === 'form' && hasPassword ? 'typed' : undefined;
  const isUndecided = step.name === 'waiting' && step.stage !== 'locating';
  const question = isUndecided ? 'waiting' : typed;
  return (
    <>
      {view()}
      <BackGuard key={question} question={question} onBack={setup.scanAgain} />
    </>
  );
}
