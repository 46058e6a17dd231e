import {Row} from 'components';
import {useAppNavigation, useAppSelector} from 'hooks';
import {strings} from 'strings';

const words = strings.files.device;

/** Opens a device's files, and says how their downloads stand. */
export function FilesRow({serial}: {serial: string}) {
  const navigation = useAppNavigation();
  const left = useAppSelector(({downloads}) => downloads[serial]?.left);
  const failed = useAppSelector(({downloads}) => downloads[serial]?.failed);
  return (
    <Row
      opens
      icon="folder-download-outline"
      title={strings.devices.detail.files}
      tone={failed ? 'alarm' : left ? 'info' : undefined}
      detail={[left && words.left(left), failed && words.failed(failed)]
        .filter(Boolean)
        .join('. ')}
      onPress={() => navigation.navigate('DeviceFiles', {serial})}
    />
  );
}
