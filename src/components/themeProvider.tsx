import {createTheme, ThemeProvider as KitThemeProvider} from '@rneui/themed';
import {useMemo, type ReactNode} from 'react';
import {PaletteContext, type Palette} from 'theme';

/** Gives the palette to our own parts and to the kit's. */
export function ThemeProvider({
  palette,
  children,
}: {
  palette: Palette;
  children: ReactNode;
}) {
  const theme = useMemo(() => {
    const colors = {
      primary: palette.primary,
      background: 'transparent',
      black: palette.text,
      grey3: palette.subtle,
      disabled: palette.outline,
    };
    const mode = palette.dark ? 'dark' : 'light';
    return createTheme({mode, lightColors: colors, darkColors: colors});
  }, [palette]);
  return (
    <PaletteContext value={palette}>
      <KitThemeProvider theme={theme}>{children}</KitThemeProvider>
    </PaletteContext>
  );
}
