/** Files that belong to a stored row, such as a certificate's. They are kept apart from My Files, and by content, so that two phones agree. */
import type {AppContext, RootState} from 'runtime/context';
import {type Attachment, rowOf, rowsOf} from 'storage/table';
import {TEMPORARY_FOLDER} from 'storage/temporaryFiles';
import {fail, ok} from 'tools/result';
import {v4 as uuid} from 'uuid';
import {safeName} from './names';

const FOLDER = 'Attachments';
export const MAX_ATTACHMENT_BYTES = 25_000_000;

/** One that was chosen for a form. If that is never saved, the next start removes it. */
export type PickedAttachment = Attachment & {path: string};

export const pathOfAttachment = ({sha256, name}: Attachment) =>
  `${FOLDER}/${sha256}/${safeName(name)}`;

/** Gives null if the person chose none. Rejects if it cannot be copied. */
export async function pickAttachment(app: AppContext) {
  const {disk, sharing} = app.platform;
  await app.services.temporaryFiles.cleared;
  const path = `${TEMPORARY_FOLDER}/${uuid()}`;
  const name = await sharing.pick(path);
  if (name === null) {
    return ok(null);
  }
  const size = await disk.size(path);
  if (!size || size > MAX_ATTACHMENT_BYTES) {
    await disk.remove(path);
    return fail(size ? 'tooLarge' : 'emptyFile');
  }
  const sha256 = await disk.sha256(path);
  return ok<PickedAttachment>({name: safeName(name), sha256, path});
}

/** Moves the bytes at `from` into place, unless they are there already. */
export async function keepAttachment(
  {platform: {disk}}: AppContext,
  attachment: Attachment,
  from: string,
) {
  const path = pathOfAttachment(attachment);
  if (
    (await disk.size(path)) === null ||
    (await disk.sha256(path)) !== attachment.sha256
  ) {
    await disk.remove(path);
    await disk.move(from, path);
  }
}

/** Those of one device's rows, or of every row. */
const attachmentsIn = (app: AppContext, state: RootState, serial?: string) =>
  app.services.storage.tables.flatMap(table =>
    (serial
      ? [rowOf(state, table, serial)]
      : Object.values(rowsOf(state, table))
    ).flatMap(row => (row ? (table.attachments?.(row) ?? []) : [])),
  );

/** For a backup: each of a device's attachments that is on this phone, once. */
export async function listAttachments(app: AppContext, serial: string) {
  const {disk} = app.platform;
  const names = new Map(
    attachmentsIn(app, app.getState(), serial).map(one => [
      pathOfAttachment(one),
      one.name,
    ]),
  );
  const found = [];
  for (const [path, name] of names) {
    const size = await disk.size(path);
    if (size) {
      found.push({path, name, size, sha256: await disk.sha256(path)});
    }
  }
  return found;
}

/** An attachment goes with the last row that has it. */
export function forgetDroppedAttachments(app: AppContext): void {
  const drops = app.services.storage.tables.flatMap(table =>
    table.attachments ? table.drop('').type : [],
  );
  const hashesIn = (state: RootState) =>
    new Set(attachmentsIn(app, state).map(({sha256}) => sha256));
  app.listen({
    predicate: ({type}) => drops.includes(type),
    async effect(_, {getOriginalState}) {
      for (const sha256 of hashesIn(getOriginalState())) {
        if (!hashesIn(app.getState()).has(sha256)) {
          await app.platform.disk.remove(`${FOLDER}/${sha256}`);
        }
      }
    },
  });
}
