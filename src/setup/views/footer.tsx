import {Button, Cluster, EmptyState, Page} from 'components';
import type {ComponentProps} from 'react';
import {strings} from 'strings';
import type {ViewProps} from './props';

type ButtonProps = ComponentProps<typeof Button>;

/** A footer: the main button, beside a lesser choice that is Cancel unless named. */
export const FooterButtons = ({
  other = strings.common.cancel,
  onOther,
  ...main
}: ButtonProps & {other?: string; onOther(): void}) => (
  <Cluster>
    <Button grow kind="tonal" title={other} onPress={onOther} />
    <Button grow {...main} />
  </Cluster>
);

interface ErrorPageProps extends ComponentProps<typeof EmptyState> {
  action: ButtonProps;
  onCancel(): void;
}

/** A page that says why setup has stopped, and how to go on. */
export const ErrorPage = ({action, onCancel, ...cause}: ErrorPageProps) => (
  <Page footer={<FooterButtons {...action} onOther={onCancel} />}>
    <EmptyState tone="warning" {...cause} />
  </Page>
);

/** After a failure, leads back to the field that still holds a typed code. */
export const EditCode = ({setup, state}: ViewProps) =>
  state.isTyped && (
    <Button
      kind="tonal"
      icon="pencil-outline"
      title={strings.setup.scan.editCode}
      onPress={setup.scanAgain}
    />
  );
