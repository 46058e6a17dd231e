import {Line, Stack, Text} from 'components';
import {DeviceName, FamilyMark} from 'devices/ui';
import {devices, familyOf} from 'devices';
import {useAppSelector} from 'hooks';
import type {ReactNode} from 'react';
import type {Label} from '../code';

/** Which device this is: its name once it has one, and the serial on its label. */
export function DeviceHead({
  label: {family, serial},
  children,
}: {
  label: Label;
  children?: ReactNode;
}) {
  const name = useAppSelector(state => devices.one(state, serial)?.name);
  return (
    <Line>
      <FamilyMark family={family} tone="info" />
      <Stack fill gap="xs">
        <DeviceName>{name ?? familyOf(family).label}</DeviceName>
        <Text variant="detail" tone="muted">
          {serial}
        </Text>
      </Stack>
      {children}
    </Line>
  );
}
