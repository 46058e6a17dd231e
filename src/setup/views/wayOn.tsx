import {Button, Cluster, EmptyState, Page} from 'components';
import type {ComponentProps} from 'react';
import {strings} from 'strings';

type ButtonProps = ComponentProps<typeof Button>;

/** A footer: the way on, beside a lesser choice that is Cancel unless named. */
export const WayOn = ({
  other = strings.common.cancel,
  onOther,
  ...main
}: ButtonProps & {other?: string; onOther(): void}) => (
  <Cluster>
    <Button grow kind="tonal" title={other} onPress={onOther} />
    <Button grow {...main} />
  </Cluster>
);

interface StoppedProps extends ComponentProps<typeof EmptyState> {
  wayOn: ButtonProps;
  onCancel(): void;
}

/** A page that says why setup has stopped, and how to go on. */
export const Stopped = ({wayOn, onCancel, ...cause}: StoppedProps) => (
  <Page footer={<WayOn {...wayOn} onOther={onCancel} />}>
    <EmptyState tone="warning" {...cause} />
  </Page>
);
