import {Button, Field, Sheet} from 'components';
import {useApp} from 'hooks';
import {useEffect, useRef, useState} from 'react';
import {strings} from 'strings';
import {addDeviceAt} from './add';
import {parseAddress} from './typedAddress';

const words = strings.discovery.byAddress;

interface Props {
  onAdded(serial: string): void;
  onClose(): void;
}

export function AddressSheet({onAdded, onClose}: Props) {
  const app = useApp();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const attempt = useRef<AbortController>(undefined);
  useEffect(() => () => attempt.current?.abort(), []);

  async function add() {
    attempt.current?.abort();
    const {signal} = (attempt.current = new AbortController());
    const address = parseAddress(text);
    setError(undefined);
    setBusy(address.ok);
    const added = address.ok
      ? await addDeviceAt(app, {address: address.value}, signal)
      : address;
    if (signal.aborted) {
      return;
    }
    setBusy(false);
    if (added.ok) {
      onClose();
      onAdded(added.value.id);
    } else {
      setError(added.failure);
    }
  }

  return (
    <Sheet title={words.action} onClose={onClose} holdsInput={text !== ''}>
      <Field
        autoFocus
        label={words.label}
        hint={words.hint}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={add}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <Button title={strings.common.add} busy={busy} onPress={add} />
    </Sheet>
  );
}
