import {useFocusEffect} from '@react-navigation/native';
import {IconButton} from 'components';
import {useApp, useAppNavigation} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {
  useEffect,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {strings} from 'strings';
import type {Setup} from './flow/session';
import type {Step} from './flow/types';
import {DeviceSteps} from './views/deviceSteps';
import {ScanView} from './views/scanView';

const {titles} = strings.setup;

const TITLES: Record<Step['name'], string> = {
  scanning: titles.scan,
  known: titles.connect,
  connecting: titles.connect,
  blocked: titles.connect,
  byHand: titles.connect,
  form: titles.wifi,
  waiting: titles.wifi,
  timedOut: titles.wifi,
  done: titles.wifi,
};

function LogButton() {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="text-box-outline"
      label={titles.log}
      onPress={() => navigation.navigate('Log')}
    />
  );
}

const headerRight = () => <LogButton />;

function Steps({setup, onlySerial}: {setup: Setup; onlySerial?: string}) {
  const navigation = useAppNavigation();
  const state = useSyncExternalStore(setup.subscribe, setup.get);
  const title = TITLES[state.step.name];
  useLayoutEffect(() => {
    navigation.setOptions({title, headerRight});
    AccessibilityInfo.announceForAccessibility(title);
  }, [navigation, title]);
  const [isTyping, setIsTyping] = useState(false);
  const props = {setup, state, onlySerial};
  return state.label ? (
    <DeviceSteps {...props} label={state.label} />
  ) : (
    <ScanView {...props} isTyping={isTyping} setIsTyping={setIsTyping} />
  );
}

/**
 * Scan QR, Connect and Wi-Fi Setup share one route. So however the person
 * leaves, setup closes with it, and Back never leads into a finished step.
 */
export function SetupScreen({route}: ScreenProps<'Scan'>) {
  const app = useApp();
  const onlySerial = route.params?.serial;
  const [setup, setSetup] = useState<Setup>();
  useEffect(() => {
    const session = app.services.setup.open(onlySerial);
    setSetup(session);
    return session.close;
  }, [app, onlySerial]);
  useFocusEffect(app.platform.feedback.keepAwake);
  return setup && <Steps setup={setup} onlySerial={onlySerial} />;
}
