import {Button, FormField, Sheet} from 'components';
import {useApp, useTask, useZodForm} from 'hooks';
import {strings} from 'strings';
import {z} from 'zod';
import {addDeviceAt} from './add';
import {parseAddress} from './typedAddress';

const words = strings.discovery.byAddress;
const FORM = z.object({address: z.string()});

interface Props {
  onAdded(serial: string): void;
  onClose(): void;
}

export function AddressSheet({onAdded, onClose}: Props) {
  const app = useApp();
  const {control, handleSubmit, setError, formState} = useZodForm(FORM, {
    address: '',
  });
  const task = useTask('Adding a device', async ({signal}, text: string) => {
    const address = parseAddress(text);
    const added = address.ok
      ? await addDeviceAt(app, {address: address.value}, signal)
      : address;
    if (added.ok) {
      onClose();
      onAdded(added.value.id);
    } else {
      setError('address', {message: added.failure});
    }
  });
  const add = () => handleSubmit(({address}) => task.start(address))();

  return (
    <Sheet
      title={words.action}
      onClose={onClose}
      holdsInput={formState.isDirty}>
      <FormField
        autoFocus
        label={words.label}
        hint={words.hint}
        control={control}
        name="address"
        onSubmitEditing={add}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <Button title={strings.common.add} busy={task.running} onPress={add} />
    </Sheet>
  );
}
