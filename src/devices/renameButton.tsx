import {IconButton, Prompt} from 'components';
import {useApp} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {renameDevice} from './saved';

const words = strings.devices.name;

export function RenameButton({serial, name}: {serial: string; name: string}) {
  const app = useApp();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={words.rename}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Prompt
          title={words.title}
          label={words.label}
          hint={words.hint}
          initial={name}
          onClose={() => setAsking(false)}
          onSave={text => {
            const renamed = renameDevice(app, serial, text);
            return renamed.ok ? undefined : renamed.failure;
          }}
        />
      )}
    </>
  );
}
