/** Long work on many devices. Each gets its own result, and one that fails stops no other. */
import {makeBackup, noteShared} from 'backup';
import {periodCsv} from 'charts';
import {devices} from 'devices';
import {cancelSync, selectPlan, syncNow} from 'history';
import PQueue from 'p-queue';
import {explain} from 'protocol/failure';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {throwIfCancelled} from 'tools/steps';
import {dayText, localZone} from 'tools/zone';
import {type Batch, type BatchJob, SYNCS_AT_ONCE} from './batch';
import {writeHandover} from './handover';
import {auditPack, siteReport} from './reports';
import {writeZip} from './zipFile';

const words = strings.sites.batch;
const ALL_TIME = {start: -Infinity, end: Infinity};

const today = () => dayText(Date.now(), localZone());

const sync: Batch = async (app, serials, {signal, onResult, onProgress}) => {
  let done = 0;
  async function syncOne(serial: string) {
    if (signal.aborted) {
      return;
    }
    const cancel = () => cancelSync(app, serial);
    signal.addEventListener('abort', cancel);
    const reply = await syncNow(app, serial);
    signal.removeEventListener('abort', cancel);
    onResult(serial, {
      ok: reply.ok,
      text: reply.ok ? words.synced : explain(reply.failure),
    });
    onProgress(++done, serials.length);
  }
  await new PQueue({concurrency: SYNCS_AT_ONCE}).addAll(
    serials.map(serial => () => syncOne(serial)),
  );
  return undefined;
};

/** Nothing counts as done until the file is whole. */
const exportAll: Batch = async (app, serials, job) => {
  const {signal, onResult} = job;
  const added: string[] = [];
  const file = await writeZip(
    app,
    words.exportName(today()),
    signal,
    async zip => {
      for (const [index, serial] of serials.entries()) {
        job.onProgress(index, serials.length);
        const state = app.getState();
        const {list} = selectPlan(state, serial);
        const csv = await periodCsv(app, serial, list, ALL_TIME, {
          signal,
        }).catch(error => app.log.failure('Exporting', serial)(error) ?? null);
        throwIfCancelled(signal);
        if (csv) {
          await zip.addBytes(
            `${devices.one(state, serial)?.name ?? ''} ${serial}.csv`,
            csv,
          );
          added.push(serial);
        } else {
          onResult(serial, {
            ok: false,
            text: csv === null ? words.failed : words.noReadings,
          });
        }
      }
    },
  );
  added.forEach(serial => onResult(serial, {ok: true, text: words.exported}));
  return added.length > 0 ? file : undefined;
};

async function backupOf(app: AppContext, serials: string[], job: BatchJob) {
  const made = await makeBackup(app, serials, job);
  if (!made.ok && !job.signal.aborted) {
    throw new Error('The backup was not saved.');
  }
  return made.ok ? made.value : undefined;
}

const backup: Batch = async (app, serials, job) => {
  const file = await backupOf(app, serials, job);
  if (file) {
    serials.forEach(serial =>
      job.onResult(serial, {ok: true, text: words.backedUp}),
    );
  }
  return (
    file && {
      path: file.path,
      mimeType: 'application/octet-stream',
      onShared: () => noteShared(app, file),
    }
  );
};

/** `serials` are those of one site. */
const handover: Batch = async (app, serials, job) => {
  const {signal} = job;
  const {site, bytes} = await writeHandover(app, serials, {signal});
  const file = await backupOf(app, serials, job);
  if (!file) {
    return undefined;
  }
  const name = strings.sites.handover.fileName(site, today());
  const made = await writeZip(app, `${name}.zip`, signal, async zip => {
    await zip.addBytes(`${name}.pdf`, bytes);
    await zip.addFile(strings.backup.fileName(today()), file);
  });
  serials.forEach(serial =>
    job.onResult(serial, {ok: true, text: words.handedOver}),
  );
  return made;
};

export const BATCHES = {
  sync,
  export: exportAll,
  backup,
  handover,
  siteReport,
  auditPack,
};
