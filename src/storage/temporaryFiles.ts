import {v4 as uuid} from 'uuid';
import type {AppContext} from 'runtime/context';

export const TEMPORARY_FOLDER = 'Temporary';

declare module 'runtime/context' {
  interface Services {
    temporaryFiles: ReturnType<typeof createTemporaryFilesService>;
  }
}

const remove = ({platform, log}: AppContext, path: string): Promise<void> =>
  platform.disk.remove(path).catch(log.failure('Removing a temporary file'));

/** Removes what an earlier run left half done. */
export const createTemporaryFilesService = (app: AppContext) => ({
  cleared: remove(app, TEMPORARY_FOLDER),
});

/** Lends a free path for bytes that are not whole yet. What is left there is removed. */
export async function withTemporaryFile<Value>(
  app: AppContext,
  job: (path: string) => Promise<Value>,
): Promise<Value> {
  await app.services.temporaryFiles.cleared;
  const path = `${TEMPORARY_FOLDER}/${uuid()}`;
  try {
    return await job(path);
  } finally {
    await remove(app, path);
  }
}
