import {Banner, Button, Page} from 'components';
import {devices} from 'devices/state';
import {SettingsButton} from 'discovery/notices';
import {useAppSelector} from 'hooks';
import {strings} from 'strings';
import {BoxBar} from './finishedList';
import {ManualEntry} from './manualEntry';
import type {ViewProps} from './props';
import {useCamera} from './useCamera';
import {Viewfinder} from './viewfinder';

const words = strings.setup.scan;

function NoCamera({isDenied, onRetry}: {isDenied: boolean; onRetry(): void}) {
  return (
    <Banner
      tone="warning"
      icon="camera-off-outline"
      title={isDenied ? words.deniedTitle : words.noCameraTitle}
      text={isDenied ? words.denied : words.noCamera}>
      {isDenied ? (
        <SettingsButton page="app" />
      ) : (
        <Button kind="text" title={strings.common.retry} onPress={onRetry} />
      )}
    </Banner>
  );
}

interface Props extends ViewProps {
  /** The person's choice, which lasts from one device to the next. */
  isTyping: boolean;
  setIsTyping(isTyping: boolean): void;
}

export function ScanView({
  setup,
  state,
  onlySerial = '',
  isTyping,
  setIsTyping,
}: Props) {
  const {refusal, finished} = state;
  const {access, isActive, onUnavailable, retry} = useCamera();
  const name = useAppSelector(
    root => devices.one(root, onlySerial)?.name ?? onlySerial,
  );
  const whose = (read: string) => words.otherDeviceHelp(read, name, onlySerial);
  const hasNoCamera = access === 'denied' || access === 'unavailable';
  const box = <BoxBar setup={setup} state={state} />;

  function submit(text: string) {
    const mistake = setup.type(text);
    return mistake?.kind === 'unsupported'
      ? words.unsupported
      : mistake && `${words.otherDevice}. ${whose(mistake.serial)}`;
  }

  function message() {
    switch (refusal?.kind) {
      case 'unsupported':
        return (
          <Banner
            tone="warning"
            title={words.unsupported}
            text={words.unsupportedHelp}
          />
        );
      case 'otherDevice':
        return (
          <Banner
            tone="warning"
            title={words.otherDevice}
            text={whose(refusal.serial)}
          />
        );
      case 'repeat':
        return (
          <Banner tone="info" text={words.repeat(refusal.serial)}>
            <Button
              kind="text"
              title={words.repeatAction}
              onPress={setup.repeatLast}
            />
          </Banner>
        );
    }
  }

  if (isTyping || hasNoCamera) {
    return (
      <ManualEntry
        onSubmit={submit}
        notice={
          hasNoCamera && (
            <NoCamera isDenied={access === 'denied'} onRetry={retry} />
          )
        }>
        {box}
        {!hasNoCamera && (
          <Button
            kind="text"
            icon="qrcode-scan"
            title={words.useCamera}
            onPress={() => setIsTyping(false)}
          />
        )}
      </ManualEntry>
    );
  }

  const aim = finished.length > 0 ? words.aimNext : words.aim;
  return (
    <Page
      list
      footer={
        <>
          {box}
          <Button
            kind="tonal"
            icon="keyboard-outline"
            title={words.manual}
            onPress={() => setIsTyping(true)}
          />
        </>
      }>
      <Viewfinder
        isAllowed={access === 'allowed'}
        active={isActive}
        hint={name ? words.aimAt(name) : aim}
        onCode={setup.see}
        onStarted={setup.cameraStarted}
        onUnavailable={onUnavailable}>
        {message()}
      </Viewfinder>
    </Page>
  );
}
