import {Banner, Button, Card, Page} from 'components';
import {devices} from 'devices/state';
import {useApp, useAppSelector} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import type {Refusal} from '../flow/types';
import {BackGuard} from './backGuard';
import {BoxBar} from './finishedList';
import type {ViewProps} from './props';
import {SecretField} from './secretField';
import {useCamera} from './useCamera';
import {Viewfinder} from './viewfinder';

const words = strings.setup.scan;

export function ScanView({setup, state, onlySerial}: ViewProps) {
  const {permissions} = useApp().platform;
  const {access, isActive, onUnavailable, retry} = useCamera();
  const [isTyping, setIsTyping] = useState(false);
  const [text, setText] = useState('');
  const [mistake, setMistake] = useState<Refusal>();
  const name = useAppSelector(
    root => onlySerial && (devices.one(root, onlySerial)?.name ?? onlySerial),
  );
  const whose = (serial: string) =>
    words.otherDeviceHelp(serial, name ?? '', onlySerial ?? '');
  const box = <BoxBar setup={setup} state={state} />;

  if (isTyping || access === 'denied' || access === 'unavailable') {
    const submit = () => setMistake(setup.type(text));
    const error =
      mistake?.kind === 'unsupported'
        ? words.unsupported
        : mistake && `${words.otherDevice}. ${whose(mistake.serial)}`;
    return (
      <Page footer={<Button title={words.connect} onPress={submit} />}>
        {access === 'denied' && (
          <Banner
            tone="warning"
            icon="camera-off-outline"
            title={words.deniedTitle}
            text={words.denied}>
            {permissions.canOpenSettings && (
              <Button
                kind="text"
                title={strings.common.openSettings}
                onPress={() => permissions.openSettings('app')}
              />
            )}
          </Banner>
        )}
        {access === 'unavailable' && (
          <Banner
            tone="warning"
            icon="camera-off-outline"
            title={words.noCameraTitle}
            text={words.noCamera}>
            <Button kind="text" title={strings.common.retry} onPress={retry} />
          </Banner>
        )}
        <Card>
          <SecretField
            autoFocus={isTyping}
            label={words.manual}
            placeholder={words.manualExample}
            hint={words.manualHint}
            error={error}
            value={text}
            onChangeText={typed => {
              setText(typed);
              setMistake(undefined);
            }}
            onSubmitEditing={submit}
            enterKeyHint="go"
          />
        </Card>
        {box}
        {access === 'allowed' && (
          <Button
            kind="text"
            icon="qrcode-scan"
            title={words.useCamera}
            onPress={() => setIsTyping(false)}
          />
        )}
        <BackGuard question={text === '' ? undefined : 'typed'} />
      </Page>
    );
  }

  const {refusal, finished} = state;
  const aim = finished.length > 0 ? words.aimNext : words.aim;
  // A device that is done may well stay in view while the next one is unpacked.
  const isDone =
    refusal?.kind === 'repeat' && finished.includes(refusal.serial);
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
        {refusal?.kind === 'unsupported' ? (
          <Banner
            tone="warning"
            title={words.unsupported}
            text={words.unsupportedHelp}
          />
        ) : refusal?.kind === 'otherDevice' ? (
          <Banner
            tone="warning"
            title={words.otherDevice}
            text={whose(refusal.serial)}
          />
        ) : (
          refusal &&
          !isDone && (
            <Banner tone="info" text={words.repeat(refusal.serial)}>
              <Button
                kind="text"
                title={words.repeatAction}
                onPress={setup.repeatLast}
              />
            </Banner>
          )
        )}
      </Viewfinder>
    </Page>
  );
}
