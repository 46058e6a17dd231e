import {textScale} from 'platform/textScale';
import {Text as NativeText, type TextProps} from 'react-native';
import {TYPE, usePalette} from 'theme';
import type {Tone} from 'types';
import {useAnnouncement} from './useAnnouncement';

interface Props extends TextProps {
  'aria-live'?: 'polite';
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
  // On a phone, neither of these makes a text speak.
  const isLive = rest.role === 'alert' || !!rest['aria-live'];
  useAnnouncement(
    isLive && typeof rest.children === 'string' ? rest.children : '',
  );
  // A browser does not know `maxFontSizeMultiplier`.
  const share = (rest.maxFontSizeMultiplier ?? Infinity) / textScale;
  const capped = share < 1 && {
    fontSize: TYPE[variant].fontSize * share,
    lineHeight: TYPE[variant].lineHeight * share,
  };
  return (
    <NativeText
      {...rest}
      style={[TYPE[variant], capped, {color}, centered && CENTERED, style]}
    />
  );
}
