import {Text} from 'components';

/** A right-to-left name would otherwise stand apart from the lines below it. */
const BESIDE_ICON = {textAlign: 'left'} as const;

export const DeviceName = ({children}: {children: string}) => (
  <Text variant="title" style={BESIDE_ICON}>
    {children}
  </Text>
);
