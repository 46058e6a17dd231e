import {BackupOffer} from 'backup/ui';
import {Button, Sheet, Text} from 'components';
import {InitialsField, SIGNED} from 'components/signature';
import {useZodForm} from 'hooks';
import {strings} from 'strings';

const words = strings.records.deletion;

interface Props {
  names: string[];
  onSigned(initials: string): void;
  onClose(): void;
}

/** The second step of deleting cold chain records: a backup is offered, and someone signs. */
export function DeleteRecordsSheet({names, onSigned, onClose}: Props) {
  const {control, handleSubmit} = useZodForm(SIGNED, {initials: ''});
  return (
    <Sheet holdsInput title={words.title(names)} onClose={onClose}>
      <Text>{words.text}</Text>
      <BackupOffer text={words.offer}>
        <InitialsField control={control} />
        <Button
          danger
          title={words.confirm}
          onPress={handleSubmit(({initials}) => onSigned(initials))}
        />
      </BackupOffer>
      <Button kind="text" title={strings.common.cancel} onPress={onClose} />
    </Sheet>
  );
}
