import {MAX_LOG_BYTES, readLog} from 'analysis/logs/readLog';
import type {DateOrder, Log, LogFailure} from 'analysis/logs/types';
import {Button, EmptyState, Page, ProgressBar} from 'components';
import {devices} from 'devices/state';
import {explainFileFailure, readFile} from 'files/myFiles';
import {files, type LocalFile} from 'files/state';
import {useApp, useAppSelector, useJob} from 'hooks';
import {useCallback, useState, type ReactNode} from 'react';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {fail, ok} from 'tools/result';
import {runInSlices, type JobOptions} from 'tools/steps';
import type {Result, Zone} from 'types';
import {choose} from 'history/choices';
import {selectChoices, selectDeviceZone} from 'history/selectors';

const words = strings.charts.log;

export interface OpenLog {
  file: LocalFile;
  bytes: Uint8Array;
  log: Log;
  zone: Zone;
}

async function openLog(
  app: AppContext,
  file: LocalFile | undefined,
  zone: Zone,
  dateOrder: DateOrder | undefined,
  job: JobOptions,
): Promise<Result<OpenLog, Partial<LogFailure>>> {
  if (!file) {
    return fail({message: explainFileFailure('missing')});
  }
  if (file.sizeBytes > MAX_LOG_BYTES) {
    return fail({reason: 'tooLarge', message: strings.logs.tooLarge});
  }
  const bytes = await readFile(app, file);
  if (!bytes.ok) {
    return fail({message: explainFileFailure(bytes.failure)});
  }
  const log = await runInSlices(readLog(bytes.value, {zone, dateOrder}), job);
  return log.ok ? ok({file, bytes: bytes.value, log: log.value, zone}) : log;
}

interface Props {
  fileId: string;
  children(open: OpenLog): ReactNode;
}

/** Reads a file of My Files as a log, by its device's clock, and shows its child once that worked. */
export function LogGate({fileId, children}: Props) {
  const app = useApp();
  const file = useAppSelector(state => files.one(state, fileId));
  const serial = file?.deviceId ?? '';
  const zone = useAppSelector(state => selectDeviceZone(state, serial));
  const remembered = useAppSelector(
    state => selectChoices(state, serial).dateOrder,
  );
  const [answer, setAnswer] = useState<DateOrder>();
  const dateOrder = remembered ?? answer;
  // Only a saved device has History settings, where a wrong answer can be put right.
  const takeAnswer = (order: DateOrder) =>
    devices.one(app.getState(), serial)
      ? choose(app, serial, {dateOrder: order})
      : setAnswer(order);
  const {value, running, progress, rerun} = useJob(
    useCallback(
      job => openLog(app, file, zone, dateOrder, job),
      [app, file, zone, dateOrder],
    ),
  );

  if (value?.ok) {
    return children(value.value);
  }
  return (
    <Page>
      {running ? (
        <EmptyState icon="file-search-outline" title={words.reading}>
          <ProgressBar label={words.reading} fraction={progress} />
        </EmptyState>
      ) : value?.failure.reason === 'dateOrderUnknown' ? (
        <EmptyState
          icon="calendar-question"
          title={words.whichOrder}
          text={value.failure.message}>
          {value.failure.orders?.map(order => (
            <Button
              key={order}
              kind="tonal"
              title={words[order]}
              onPress={() => takeAnswer(order)}
            />
          ))}
        </EmptyState>
      ) : (
        <EmptyState
          icon="file-alert-outline"
          tone="warning"
          title={value?.failure.reason ? words.notALog : words.missing}
          text={value?.failure.message}>
          {!value?.failure.reason && (
            <Button kind="tonal" title={strings.common.retry} onPress={rerun} />
          )}
        </EmptyState>
      )}
    </Page>
  );
}
