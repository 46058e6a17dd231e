import {Button, Icon, Line, Text, type IconName} from 'components';
import {useState, type ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import {SPACE} from 'theme';
import type {Tone} from 'types';
import type {ViewProps} from './props';

const words = strings.setup.kept;

interface NoteProps {
  icon: IconName;
  tone?: Tone;
  text: string;
  action?: Pick<ComponentProps<typeof Button>, 'title' | 'label' | 'onPress'>;
}

/** A line that is short enough for a footer, at any text size. */
export const FooterNote = ({icon, tone, text, action}: NoteProps) => (
  <Line gap="s" style={styles.note}>
    <Icon name={icon} tone={tone} />
    <Text variant="detail" numberOfLines={3} style={styles.fill}>
      {text}
    </Text>
    {action && <Button kind="text" {...action} />}
  </Line>
);

/** The network that a device will be given unasked, with the way to stop that. */
export function KeptNetwork({
  setup,
  state: {keptSsid},
  device,
}: ViewProps & {device: 'next' | 'current'}) {
  const [wasKept] = useState(keptSsid !== null);
  if (keptSsid === null) {
    return wasKept && <FooterNote icon="wifi" text={words.dropped} />;
  }
  const {change: title, changeLabel: label} = words;
  return (
    <FooterNote
      icon="wifi"
      text={words[device](keptSsid)}
      action={{title, label, onPress: setup.forgetNetwork}}
    />
  );
}

const styles = StyleSheet.create({
  note: {minHeight: 40, paddingLeft: SPACE.s},
  fill: {flex: 1},
});
