import {Button, EmptyState, Page, ProgressBar, Row} from 'components';
import {explainFileFailure} from 'files/myFiles';
import {files, type LocalFile} from 'files/state';
import {useApp, useAppNavigation, useAppSelector, useJob} from 'hooks';
import {type ReactNode, useCallback} from 'react';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import type {JobOptions} from 'tools/steps';

const words = strings.charts.log;

export interface OpenLog {
  file: LocalFile;
  source: string;
}

interface Props {
  fileId: string;
  /** Makes the file a source, and gives its id. */
  open(app: AppContext, file: LocalFile, job: JobOptions): Promise<string>;
  children(log: OpenLog): ReactNode;
}

/** Shows its child once a file of My Files is in the record. */
export function LogGate({fileId, open, children}: Props) {
  const app = useApp();
  const file = useAppSelector(state => files.one(state, fileId));
  const {value, running, progress, rerun} = useJob(
    useCallback(async job => file && open(app, file, job), [app, file, open]),
    'Opening a log',
  );
  if (file && value) {
    return children({file, source: value});
  }
  return (
    <Page>
      {running ? (
        <EmptyState icon="file-search-outline" title={words.reading}>
          <ProgressBar label={words.reading} fraction={progress} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="file-alert-outline"
          tone="warning"
          title={words.missing}
          text={file ? words.failed : explainFileFailure('missing')}>
          {file && (
            <Button kind="tonal" title={strings.common.retry} onPress={rerun} />
          )}
        </EmptyState>
      )}
    </Page>
  );
}

/** Leads to where a file's clock, dates and columns are corrected. */
export function LogSettingsRow({source}: {source: string}) {
  const navigation = useAppNavigation();
  return (
    <Row
      opens
      icon="table-cog"
      title={words.settings}
      onPress={() => navigation.navigate('HistorySettings', {serial: source})}
    />
  );
}
