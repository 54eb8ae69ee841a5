import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { colors } from './colors';

/** Content sits on the black ground or on a white sheet, and takes its colours from which. */
export type Tone = 'light' | 'dark';

export type InkRole = 'ink' | 'body' | 'muted' | 'accent' | 'warning' | 'danger' | 'inverse';
export type Palette = Record<InkRole | 'ground' | 'card' | 'fill' | 'line', string>;

const palettes: Record<Tone, Palette> = {
  light: {
    ground: colors.white,
    card: colors.card,
    fill: colors.fill,
    line: colors.line,
    ink: colors.ink,
    body: colors.body,
    muted: colors.muted,
    accent: colors.accent,
    warning: colors.warning,
    danger: colors.danger,
    inverse: colors.white,
  },
  dark: {
    ground: colors.black,
    card: colors.raised,
    fill: colors.raised,
    line: colors.lineOnDark,
    ink: colors.white,
    body: colors.bodyOnDark,
    muted: colors.mutedOnDark,
    accent: colors.accentOnDark,
    warning: colors.warningOnDark,
    danger: colors.dangerOnDark,
    inverse: colors.black,
  },
};

type InkStyles = Record<InkRole, TextStyle>;

// Registered styles become classes in a browser, which cost far less than styles set on each text.
function inkStylesOf(palette: Palette): InkStyles {
  const styles = Object.entries(palette).map(([role, color]) => [role, { color }]);
  return StyleSheet.create<InkStyles>(Object.fromEntries(styles));
}

const inkStyles = { light: inkStylesOf(palettes.light), dark: inkStylesOf(palettes.dark) };

export const ToneContext = createContext<Tone>('dark');

export function usePalette(): Palette {
  return palettes[useContext(ToneContext)];
}

export function useInkStyle(role: InkRole): TextStyle {
  return inkStyles[useContext(ToneContext)][role];
}
