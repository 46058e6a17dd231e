import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {usePalette} from 'theme';
import type {Tone} from 'types';

export type IconName = MaterialDesignIconsIconName;

export const TONE_ICON: Record<Tone, IconName> = {
  good: 'check-circle',
  info: 'information',
  muted: 'minus-circle-outline',
  warning: 'alert',
  alarm: 'alert-octagon',
};

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Hidden from screen readers: a word beside it says the same. */
export function Icon({name, size = 24, tone, color}: Props) {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? (tone ? palette.tone[tone] : palette.subtle)}
    />
  );
}
