import {Button, EmptyState, Page, ProgressBar, Row} from 'components';
import {explainFileFailure, files, type LocalFile} from 'files';
import {fileIdsOf, selectFileSource} from 'history';
import {useApp, useAppNavigation, useAppSelector, useJob} from 'hooks';
import {type ReactNode, useCallback} from 'react';
import {shallowEqual} from 'react-redux';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import type {JobOptions} from 'tools/steps';

const words = strings.charts.log;

/** A file of My Files, which opens with any that it is joined with. */
export type LogFiles = {fileId: string};

export interface OpenLog {
  /** The one of its files that was opened. */
  file: LocalFile;
  /** The names of them all. */
  name: string;
  source: string;
}

interface Props extends LogFiles {
  /** Makes the files a source, and gives its id. */
  open(app: AppContext, all: LocalFile[], job: JobOptions): Promise<string>;
  children(log: OpenLog): ReactNode;
}

/** Shows its child once a file of My Files is in the record. */
export function LogGate({fileId, open, children}: Props) {
  const app = useApp();
  const source = useAppSelector(state => selectFileSource(state, fileId));
  const all = useAppSelector(
    state =>
      fileIdsOf(source)
        .flatMap(id => files.one(state, id) ?? [])
        .sort((one, other) => one.downloadedAt - other.downloadedAt),
    shallowEqual,
  );
  const file =
    all.length === fileIdsOf(source).length
      ? all.find(({id}) => id === fileId)
      : undefined;
  const {value, running, failed, progress, rerun} = useJob(
    useCallback(
      async job => file && open(app, all, job),
      [app, file, all, open],
    ),
    'Opening a log',
  );
  if (file && value === source) {
    const name = all.map(({fileName}) => fileName).join(', ');
    return children({file, name, source});
  }
  return (
    <Page>
      {running || (file && value && !failed) ? (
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
