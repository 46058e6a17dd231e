import {Button, EmptyState, Waiting} from 'components';
import {useApp, useJob} from 'hooks';
import {useCallback, useState} from 'react';
import {strings} from 'strings';
import type {JobOptions} from 'tools/steps';
import {LinesView} from './linesView';
import {
  hasMore,
  openPreview,
  readMore,
  type Preview,
  type TextFile,
} from './load';
import type {Edge} from './pages';
import {TableView} from './tableView';

const words = strings.files.preview;

interface Props {
  file: TextFile & {fileName: string};
  from: Edge;
}

/** A table or text that opens at one end of its file, and reads on as it is scrolled. */
export function FileContent({file, from}: Props) {
  const {disk} = useApp().platform;
  const [toExtend, setToExtend] = useState<Preview>();
  const {value, failed, rerun} = useJob(
    useCallback(
      (job: JobOptions) =>
        toExtend ? readMore(toExtend, job) : openPreview(disk, file, from, job),
      [disk, file, from, toExtend],
    ),
  );
  if (failed) {
    return (
      <EmptyState
        icon="file-alert-outline"
        tone="warning"
        title={words.unreadable}>
        <Button kind="tonal" title={strings.common.retry} onPress={rerun} />
      </EmptyState>
    );
  }
  if (!value) {
    return <Waiting />;
  }

  const {grid, rows} = value;
  const isBlank = grid
    ? !grid.columns.length
    : !rows.some(([line]) => line.trim());
  if (isBlank && !hasMore(value)) {
    return <EmptyState icon="file-hidden" tone="muted" title={words.empty} />;
  }
  const onMore = () => hasMore(value) && setToExtend(value);
  const paging = {rows, from, onMore};
  return grid ? (
    <TableView name={file.fileName} grid={grid} {...paging} />
  ) : (
    <LinesView {...paging} />
  );
}
