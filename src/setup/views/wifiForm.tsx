import {
  Badge,
  Banner,
  Button,
  Card,
  FormField,
  IconButton,
  Page,
  Text,
} from 'components';
import {useEffect, useLayoutEffect, useState} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {strings} from 'strings';
import {
  hasEdgeSpace,
  hasSmartPunctuation,
  type Credentials,
} from '../credentials';
import {explainError, type SetupErrorReason} from '../error';
import {DeviceHead} from './deviceHead';
import {EditCode} from './footer';
import {NetworkList} from './networkList';
import {VERBATIM, type DeviceViewProps} from './props';
import {SecretField} from './secretField';

const {form: words, errors} = strings.setup;

/** The errors that mark a field. Any other stands above the form. */
const FIELD_ERRORS: Partial<
  Record<SetupErrorReason, [keyof Credentials, string]>
> = {
  wrong_password: ['password', errors.wrong_password.title],
  no_ap: ['ssid', errors.no_ap.text],
};

/** Points out characters that are easily typed by accident. It shows beside an error too. */
function TypingWarning({text}: {text: string}) {
  const warnings = [
    hasEdgeSpace(text) && words.edgeSpace,
    hasSmartPunctuation(text) && words.smartPunctuation,
  ].filter(Boolean);
  return (
    warnings.length > 0 && (
      <Text variant="detail" tone="warning" aria-live="polite">
        {warnings.join(' ')}
      </Text>
    )
  );
}

interface Props extends DeviceViewProps {
  form: UseFormReturn<Credentials>;
  /** For a form in which no network has been chosen yet. */
  suggestedSsid: string;
}

export function WifiForm({form, suggestedSsid, ...props}: Props) {
  const {setup, state, label} = props;
  const {error} = state;
  const {control, setValue, getValues, setError, clearErrors, setFocus} = form;
  const [ssid, password] = useWatch({control, name: ['ssid', 'password']});
  const [isShown, setIsShown] = useState(false);
  const listed = state.networks.find(network => network.ssid === ssid);
  const isOpen = listed?.secure === false;
  const marked = error && FIELD_ERRORS[error.reason];
  const send = () => form.handleSubmit(setup.send)();

  const [firstSsid] = useState(() => getValues('ssid') || suggestedSsid);
  useLayoutEffect(() => setValue('ssid', firstSsid), [setValue, firstSsid]);
  useLayoutEffect(() => {
    if (marked) {
      setError(marked[0], {message: marked[1]});
    }
  }, [marked, setError]);

  // After the render, since an open network has no password field.
  const [next, setNext] = useState<keyof Credentials>();
  useEffect(() => {
    if (next && !isOpen) {
      setFocus(next);
    }
    setNext(undefined);
  }, [next, isOpen, setFocus]);

  const hint =
    ssid === state.keptSsid
      ? words.keptPassword
      : listed || ssid === ''
        ? words.privacy
        : words.maybeOpen;
  const isRefused = !!form.formState.errors.password;

  return (
    <Page footer={<Button title={words.send} onPress={send} />}>
      {error?.reason === 'inService' ? (
        <Banner tone="warning" {...explainError(error)} />
      ) : (
        error &&
        !marked && (
          <Banner tone="alarm" {...explainError(error)}>
            <Button kind="text" title={strings.common.retry} onPress={send} />
          </Banner>
        )
      )}
      <Card>
        <DeviceHead label={label}>
          {!error && (
            <Badge tone="good" text={strings.setup.connect.stages.ready} />
          )}
        </DeviceHead>
        <FormField
          {...VERBATIM}
          control={control}
          name="ssid"
          label={words.name}
          placeholder={words.namePlaceholder}
          onChangeText={() => clearErrors()}
          onSubmitEditing={() => setNext('password')}
          enterKeyHint="next"
        />
        {!listed && <TypingWarning text={ssid} />}
        {isOpen ? (
          <Text variant="detail" tone={isRefused ? 'alarm' : 'muted'}>
            {isRefused ? words.notOpen : words.open}
          </Text>
        ) : (
          <>
            <FormField
              as={SecretField}
              control={control}
              name="password"
              secureTextEntry={!isShown}
              label={words.password}
              hint={hint}
              onChangeText={() => clearErrors('password')}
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
            <TypingWarning text={password} />
          </>
        )}
      </Card>
      <NetworkList
        state={state}
        chosen={ssid}
        onRescan={setup.rescan}
        onChoose={choice => {
          setValue('ssid', choice);
          clearErrors();
          setNext(choice === '' ? 'ssid' : 'password');
        }}
      />
      {error && <EditCode {...props} />}
    </Page>
  );
}
