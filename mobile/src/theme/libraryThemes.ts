import { DarkTheme, type Theme } from '@react-navigation/native';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors } from './colors';
import { typeScale } from './type';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.white,
    background: colors.black,
    card: colors.raised,
    text: colors.white,
    border: colors.lineOnDark,
    notification: colors.dangerOnDark,
  },
};

// Every role is set, so that none of Paper's purple can show.
export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  // The calendar writes its days and its month in these.
  fonts: {
    ...MD3LightTheme.fonts,
    bodySmall: { ...MD3LightTheme.fonts.bodySmall, ...typeScale.body },
    titleSmall: { ...MD3LightTheme.fonts.titleSmall, ...typeScale.body, fontWeight: '700' },
  },
  colors: {
    primary: colors.black,
    onPrimary: colors.white,
    primaryContainer: colors.line,
    onPrimaryContainer: colors.ink,
    secondary: colors.ink,
    onSecondary: colors.white,
    secondaryContainer: colors.fill,
    onSecondaryContainer: colors.ink,
    tertiary: colors.ink,
    onTertiary: colors.white,
    tertiaryContainer: colors.fill,
    onTertiaryContainer: colors.ink,
    error: colors.danger,
    onError: colors.white,
    errorContainer: colors.dangerFill,
    onErrorContainer: colors.danger,
    background: colors.white,
    onBackground: colors.ink,
    surface: colors.white,
    onSurface: colors.ink,
    surfaceVariant: colors.fill,
    onSurfaceVariant: colors.body,
    surfaceDisabled: colors.line,
    onSurfaceDisabled: colors.muted,
    outline: colors.inputBorder,
    outlineVariant: colors.line,
    inverseSurface: colors.raised,
    inverseOnSurface: colors.white,
    inversePrimary: colors.white,
    shadow: colors.black,
    scrim: colors.black,
    backdrop: colors.scrim,
    elevation: {
      level0: colors.transparent,
      level1: colors.white,
      level2: colors.white,
      level3: colors.white,
      level4: colors.white,
      level5: colors.white,
    },
  },
};
