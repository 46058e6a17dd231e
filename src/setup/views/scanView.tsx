import {Banner, Button, Page} from 'components';
import {devices} from 'devices';
import {SettingsButton} from 'discovery/ui';
import {useAppSelector} from 'hooks';
import {useContext} from 'react';
import {strings} from 'strings';
import {explainError} from '../error';
import {BoxBar} from './finishedList';
import {ManualEntry} from './manualEntry';
import type {ViewProps} from './props';
import {SampleLabelList, SampleLabels} from './sampleLabels';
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

export function ScanView(props: Props) {
  const labels = useContext(SampleLabels);
  return labels ? (
    <SampleLabelList {...props} labels={labels} />
  ) : (
    <CodeReader {...props} />
  );
}

function CodeReader({
  setup,
  state,
  onlySerial = '',
  isTyping,
  setIsTyping,
}: Props) {
  const {error, finished} = state;
  const {access, isActive, onUnavailable, retry} = useCamera();
  const name = useAppSelector(
    root => devices.one(root, onlySerial)?.name ?? onlySerial,
  );
  const hasNoCamera = access === 'denied' || access === 'unavailable';
  const box = <BoxBar setup={setup} state={state} />;

  if (isTyping || hasNoCamera) {
    return (
      <ManualEntry
        setup={setup}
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
      wide
      footerBeside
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
        onCode={setup.scan}
        onStarted={setup.cameraStarted}
        onUnavailable={onUnavailable}>
        {error?.reason === 'repeatedLabel' ? (
          <Banner tone="info" text={explainError(error).text}>
            <Button
              kind="text"
              title={words.repeatAction}
              onPress={setup.repeatLast}
            />
          </Banner>
        ) : (
          error && <Banner tone="warning" {...explainError(error)} />
        )}
      </Viewfinder>
    </Page>
  );
}
