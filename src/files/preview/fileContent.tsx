import {
  Banner,
  Button,
  EmptyState,
  PAGE_PADDING,
  Stack,
  Waiting,
} from 'components';
import {useApp, useJob} from 'hooks';
import {useCallback, useState} from 'react';
import {strings} from 'strings';
import type {JobOptions} from 'tools/steps';
import type {LocalFile} from '../state';
import {LinesView} from './linesView';
import {loadPreview} from './load';
import {TableView} from './tableView';

const words = strings.files.preview;

/** A table or text that loads more of its file as the end comes into view. */
export function FileContent({file}: {file: LocalFile}) {
  const {disk} = useApp().platform;
  const [page, setPage] = useState(0);
  const [isAtLimit, setAtLimit] = useState(false);
  const {value, failed, rerun} = useJob(
    useCallback(
      ({signal}: JobOptions) => loadPreview(disk, file, page, {signal}),
      [disk, file, page],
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

  const {content, rest} = value;
  const onEndReached = () => {
    setAtLimit(rest === 'tooLong');
    setPage(rest === 'nextPage' ? value.page + 1 : value.page);
  };
  if (('grid' in content ? content.grid.columns : content.lines).length === 0) {
    return <EmptyState icon="file-hidden" tone="muted" title={words.empty} />;
  }
  return (
    <>
      {'grid' in content ? (
        <TableView
          name={file.fileName}
          grid={content.grid}
          onEndReached={onEndReached}
        />
      ) : (
        <LinesView lines={content.lines} onEndReached={onEndReached} />
      )}
      {isAtLimit && (
        <Stack style={PAGE_PADDING}>
          <Banner tone="info" text={words.partOnly} />
        </Stack>
      )}
    </>
  );
}
