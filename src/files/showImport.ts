import type {NavigationProp} from '@react-navigation/native';
import type {IncomingFile} from 'platform/contracts';
import type {AppContext} from 'runtime/context';
import type {Routes} from 'runtime/routes';
import {importFile} from './importFile';
import {mayHoldReadings} from './names';

/** Imports a file, and opens what was read in it, its preview, or why it failed. */
export async function importAndShow(
  app: AppContext,
  navigation: Pick<NavigationProp<Routes>, 'navigate'>,
  incoming: IncomingFile,
): Promise<void> {
  const result = await importFile(app, incoming);
  if (!result.ok) {
    navigation.navigate('ImportFailed', {failure: result.failure});
  } else if (result.value) {
    const {id: fileId, fileName} = result.value;
    navigation.navigate(
      mayHoldReadings(fileName) ? 'LogSummary' : 'FilePreview',
      {fileId},
    );
  }
}
