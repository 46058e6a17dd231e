import {Icon, Line, Stack, Text} from 'components';
import {useAppSelector} from 'hooks';
import {strings} from 'strings';

/** Says plainly whether the app is watching a device now. */
export function WatchingNote({serial}: {serial: string}) {
  const online = useAppSelector(state => state.presence[serial]);
  const {yes, offline} = strings.alerts.watching;
  return (
    <Line gap="s" style={PADDED}>
      <Icon name={online ? 'eye-outline' : 'eye-off-outline'} size={20} />
      <Stack fill>
        <Text variant="caption" tone="muted">
          {online ? yes : offline}
        </Text>
      </Stack>
    </Line>
  );
}

const PADDED = {paddingHorizontal: 8};
