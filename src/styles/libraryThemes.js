import {DefaultTheme} from '@react-navigation/native';
import {MD3DarkTheme, MD3LightTheme, configureFonts} from 'react-native-paper';
import {fonts, themed} from './theme';

export const usePaperTheme = themed(colors => {
  const base = colors.isDark ? MD3DarkTheme : MD3LightTheme;
  const config = {
    fontFamily: fonts.regular,
    fontWeight: 'normal',
    letterSpacing: 0,
  };
  return {
    ...base,
    fonts: configureFonts({config}),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.card,
      surface: colors.card,
      surfaceVariant: colors.hairline,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      error: colors.danger,
    },
  };
});

export const useNavigationTheme = themed(colors => ({
  ...DefaultTheme,
  dark: colors.isDark,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.hairline,
    notification: colors.danger,
  },
}));
