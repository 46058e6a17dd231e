/** What the rest of the app can do with My Files. Nothing here throws. */
import type {AppContext} from 'runtime/context';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {strings} from 'strings';
import {fail, ok} from 'tools/result';
import type {Result} from 'types';
import {
  addFile,
  FILES_FOLDER,
  folderOf,
  inTurn,
  moveIntoPlace,
  freeNameIn,
  isTaken,
  type NewFile,
} from './folder';
import {fold, mimeTypeOf, nameProblem, splitName} from './names';
import {files, filesReplaced, type LocalFile} from './state';

export type FileFailure = keyof typeof strings.files.failures;
type Outcome<Value = void> = Promise<Result<Value, FileFailure>>;

export const explainFileFailure = (failure: FileFailure) =>
  strings.files.failures[failure];

export const isMissing = async (app: AppContext, file: LocalFile) =>
  (await app.platform.disk.size(file.path)) === null;

/** A handler for `catch`: the screen gets the failure, and the log its cause. */
export const failAs =
  (app: AppContext, failure: FileFailure) => (error: unknown) =>
    app.log.failure('My Files')(error) ?? fail(failure);

async function withFile<Value>(
  app: AppContext,
  file: LocalFile,
  ifItThrows: FileFailure,
  job: () => Promise<Value>,
): Outcome<Value> {
  try {
    return (await isMissing(app, file)) ? fail('missing') : ok(await job());
  } catch (error) {
    return failAs(app, ifItThrows)(error);
  }
}

/** Saves bytes as a new file of this device. It never replaces an earlier one. */
export const saveToMyFiles = (
  app: AppContext,
  {bytes, ...file}: NewFile & {bytes: Uint8Array},
): Outcome<LocalFile> =>
  withTemporaryFile<Result<LocalFile, FileFailure>>(app, async path => {
    const {disk} = app.platform;
    if ((await disk.freeBytes()) < bytes.length) {
      return fail('noSpace');
    }
    await disk.write(path, bytes);
    return ok(await addFile(app, path, {...file, sizeBytes: bytes.length}));
  }).catch(failAs(app, 'notSaved'));

export const readFile = (app: AppContext, file: LocalFile) =>
  withFile(app, file, 'unreadable', () => app.platform.disk.read(file.path));

export const shareFile = (app: AppContext, file: LocalFile) =>
  withFile(app, file, 'notShared', async () => {
    await app.platform.sharing.share(file.path, mimeTypeOf(file));
  });

export const openInViewer = (app: AppContext, file: LocalFile) =>
  withFile(app, file, 'noViewer', () =>
    app.platform.sharing.view(file.path, mimeTypeOf(file)),
  );

/** The name keeps its ending, which tells other apps what the file is. */
function withExtensionOf(file: LocalFile, typed: string) {
  const {extension} = splitName(file.fileName);
  return fold(typed).endsWith(fold(extension)) ? typed : typed + extension;
}

/** Never overwrites. */
export const renameFile = (app: AppContext, id: string, typed: string) =>
  inTurn(app, async (): Outcome<LocalFile> => {
    const file = files.one(app.getState(), id);
    if (!file || (await isMissing(app, file))) {
      return fail('missing');
    }
    const name = withExtensionOf(file, typed.trim());
    if (name === file.fileName) {
      return ok(file);
    }
    const problem = nameProblem(name);
    if (problem) {
      return fail(problem);
    }
    const folder = folderOf(file);
    const moveTo = (from: LocalFile, fileName: string) =>
      moveIntoPlace(app, from.path, {
        ...file,
        fileName,
        path: `${folder}/${fileName}`,
      });
    if (fold(name) === fold(file.fileName)) {
      // A disk that ignores case takes the new name for the old one.
      return ok(
        await moveTo(
          await moveTo(file, await freeNameIn(app, folder, name)),
          name,
        ),
      );
    }
    return (await isTaken(app, `${folder}/${name}`))
      ? fail('taken')
      : ok(await moveTo(file, name));
  }).catch(failAs(app, 'notRenamed'));

export const deleteFile = (app: AppContext, id: string): Outcome =>
  inTurn(app, async () => {
    const file = files.one(app.getState(), id);
    if (file) {
      await app.platform.disk.remove(file.path);
      app.dispatch(files.drop(id));
    }
    return ok(undefined);
  }).catch(failAs(app, 'notDeleted'));

/** Empties My Files. History and alarm records are kept elsewhere, and stay. */
export const clearAllFiles = (app: AppContext): Outcome =>
  inTurn(app, async () => {
    await app.platform.disk.remove(FILES_FOLDER);
    app.dispatch(filesReplaced({}));
    return ok(undefined);
  }).catch(failAs(app, 'notCleared'));
