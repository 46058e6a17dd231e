import {createContext, useContext} from 'react';
import {textScale} from 'platform/textScale';
import type {Tone} from 'types';

export interface Palette {
  dark: boolean;
  page: string;
  card: string;
  /** Sheets, which lie above cards. */
  raised: string;
  text: string;
  subtle: string;
  primary: string;
  onPrimary: string;
  divider: string;
  outline: string;
  pressed: string;
  scrim: string;
  /** Text and marks for each state; all readable on page, card and their own tint. */
  tone: Record<Tone, string>;
  tint: Record<Tone, string>;
  /** Chart lines, in order. */
  series: string[];
}

export const LIGHT: Palette = {
  dark: false,
  page: '#F2F2F2',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  text: '#1C1C1E',
  subtle: '#6B6785',
  primary: '#0062CC',
  onPrimary: '#FFFFFF',
  divider: '#E0DFE6',
  outline: '#8A879E',
  pressed: '#1C1C1E14',
  scrim: '#00000080',
  tone: {
    good: '#14703C',
    info: '#0062CC',
    muted: '#625E7A',
    warning: '#8A5300',
    alarm: '#B8231A',
  },
  tint: {
    good: '#E1F3E7',
    info: '#E3EEFB',
    muted: '#E9E8EE',
    warning: '#FDF0D5',
    alarm: '#FCE7E5',
  },
  series: ['#0062CC', '#0B7F78', '#8347B9'],
};

export const DARK: Palette = {
  dark: true,
  page: '#010101',
  card: '#121212',
  raised: '#1E1E21',
  text: '#F2F2F4',
  subtle: '#A5A1BA',
  primary: '#6CB0FF',
  onPrimary: '#00203F',
  divider: '#2C2C31',
  outline: '#76738A',
  pressed: '#FFFFFF1F',
  scrim: '#000000B3',
  tone: {
    good: '#63D08F',
    info: '#6CB0FF',
    muted: '#A5A1BA',
    warning: '#F2B84B',
    alarm: '#FF8A80',
  },
  tint: {
    good: '#10291A',
    info: '#0F2238',
    muted: '#232329',
    warning: '#30240B',
    alarm: '#381513',
  },
  series: ['#6CB0FF', '#4FD1C5', '#C9A0F2'],
};

export const PaletteContext = createContext(LIGHT);
export const usePalette = () => useContext(PaletteContext);

export const FONT = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
};

const face = (fontFamily: string, size: number, line: number) => ({
  fontFamily,
  fontSize: size * textScale,
  lineHeight: line * textScale,
});

export const TYPE = {
  value: face(FONT.bold, 30, 36),
  heading: face(FONT.bold, 20, 26),
  title: face(FONT.bold, 16, 22),
  body: face(FONT.regular, 16, 22),
  label: face(FONT.medium, 14, 20),
  detail: face(FONT.regular, 14, 20),
  caption: face(FONT.regular, 12, 16),
};

export const SPACE = {none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24};
export const CARD = {radius: 20, padding: 20, gap: 12};
export const TOUCH = 48;
export const HEADER_HEIGHT = 56;
/** Material's window sizes: two panes from this width, and a turned phone below this height. */
export const WIDE_WINDOW = 840;
export const SHORT_WINDOW = 480;
/** Lines longer than this are hard to read. */
export const WIDEST_PAGE = 720;
