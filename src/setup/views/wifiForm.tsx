import {
  Badge,
  Banner,
  Button,
  Card,
  Field,
  IconButton,
  Page,
  Text,
} from 'components';
import {explain} from 'protocol/failure';
import {useState} from 'react';
import {strings} from 'strings';
import {hasEdgeSpace, type Credentials, type FieldErrors} from '../credentials';
import type {Setback} from '../flow/types';
import {DeviceHead} from './deviceHead';
import {NetworkList} from './networkList';
import {VERBATIM, type DeviceViewProps} from './props';
import {SecretField} from './secretField';

const words = strings.setup.form;

/** A setback marks the field that caused it, or else stands above the form. */
function inWords(
  setback: Setback | null,
): FieldErrors & {banner?: {title: string; text: string}} {
  switch (setback?.kind) {
    case undefined:
      return {};
    case 'wrong_password':
      return {password: words.wrongPassword};
    case 'no_ap':
      return {ssid: words.noAp};
    case 'failed':
      return {banner: {title: words.failedTitle, text: words.failed}};
    case 'notReceived':
      return {banner: {title: words.notSentTitle, text: words.notReceived}};
    case 'refused':
      return {
        banner: {title: words.notSentTitle, text: explain(setback.failure)},
      };
  }
}

interface Props extends DeviceViewProps {
  draft: Credentials;
  onChange(draft: Credentials): void;
}

export function WifiForm({setup, state, label, draft, onChange}: Props) {
  const {ssid, password} = draft;
  const {banner, ...marked} = inWords(state.setback);
  const [errors, setErrors] = useState<FieldErrors>(marked);
  const [isShown, setIsShown] = useState(false);
  // A field takes the focus, and so scrolls into view, by being mounted again.
  const [focus, setFocus] = useState<{on?: keyof Credentials; turn: number}>({
    turn: 0,
  });
  const focusOn = (on: keyof Credentials) =>
    setFocus({on, turn: focus.turn + 1});
  const listed = state.networks.find(network => network.ssid === ssid);
  const isOpen = listed?.secure === false;

  function change(next: Partial<Credentials>) {
    onChange({...draft, ...next});
    setErrors(next.ssid === undefined ? {ssid: errors.ssid} : {});
  }

  function send() {
    onChange(draft);
    const found = setup.send(draft);
    setErrors(found);
    if (found.ssid ?? found.password) {
      focusOn(found.ssid ? 'ssid' : 'password');
    }
  }

  const usualHint =
    ssid === state.keptSsid
      ? words.keptPassword
      : listed || ssid === ''
        ? words.privacy
        : words.maybeOpen;

  return (
    <Page footer={<Button title={words.send} onPress={send} />}>
      {banner && (
        <Banner tone="alarm" {...banner}>
          <Button kind="text" title={strings.common.retry} onPress={send} />
        </Banner>
      )}
      <Card>
        <DeviceHead label={label}>
          <Badge tone="good" text={strings.setup.connect.stages.ready} />
        </DeviceHead>
        <Field
          {...VERBATIM}
          key={`name ${focus.turn}`}
          autoFocus={focus.on === 'ssid'}
          label={words.name}
          placeholder={words.namePlaceholder}
          hint={hasEdgeSpace(ssid) ? words.edgeSpace : undefined}
          error={errors.ssid}
          value={ssid}
          onChangeText={typed => change({ssid: typed})}
          onSubmitEditing={() => focusOn('password')}
          enterKeyHint="next"
        />
        {isOpen ? (
          <Text variant="detail" tone={errors.password ? 'alarm' : 'muted'}>
            {errors.password ? words.notOpen : words.open}
          </Text>
        ) : (
          <SecretField
            key={`password ${focus.turn}`}
            autoFocus={focus.on === 'password'}
            secureTextEntry={!isShown}
            label={words.password}
            hint={hasEdgeSpace(password) ? words.edgeSpace : usualHint}
            error={errors.password}
            value={password}
            onChangeText={typed => change({password: typed})}
            onSubmitEditing={send}
            enterKeyHint="send"
            suffix={
              <IconButton
                icon={isShown ? 'eye-off-outline' : 'eye-outline'}
                label={isShown ? words.hide : words.show}
                onPress={() => setIsShown(!isShown)}
              />
            }
          />
        )}
      </Card>
      <NetworkList
        state={state}
        chosen={ssid}
        onRescan={setup.rescan}
        onChoose={choice => {
          change({ssid: choice});
          focusOn(choice === '' ? 'ssid' : 'password');
        }}
      />
    </Page>
  );
}
