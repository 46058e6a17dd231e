import {EmptyState, Page} from 'components';
import {strings} from 'strings';

export const MyFilesScreen = () => (
  <Page>
    <EmptyState
      icon="folder-open-outline"
      title={strings.files.mine.empty}
      text={strings.files.mine.emptyHint}
    />
  </Page>
);
