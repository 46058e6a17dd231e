import {Button, EmptyState, Page} from 'components';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {explainFileFailure} from './myFiles';

export const ImportFailedScreen = ({
  navigation,
  route,
}: ScreenProps<'ImportFailed'>) => (
  <Page>
    <EmptyState
      icon="file-alert-outline"
      tone="warning"
      title={strings.files.import.failed}
      text={explainFileFailure(route.params.failure)}>
      <Button
        kind="tonal"
        title={strings.common.close}
        onPress={navigation.goBack}
      />
    </EmptyState>
  </Page>
);
