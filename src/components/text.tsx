import {Text as NativeText, type TextProps} from 'react-native';
import {TYPE, usePalette} from 'theme';
import type {Tone} from 'types';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centered?: boolean;
}

const CENTERED = {textAlign: 'center'} as const;

export function Text({
  variant = 'body',
  tone,
  centered,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  const color = tone ? palette.tone[tone] : palette.text;
  return (
    <NativeText
      {...rest}
      style={[TYPE[variant], {color}, centered && CENTERED, style]}
    />
  );
}
