import { createContext } from 'react';
import { PixelRatio, StyleSheet, type TextStyle } from 'react-native';

export const typeScale = StyleSheet.create({
  display: { fontSize: 40, lineHeight: 44, fontWeight: '900', letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '900', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '900', letterSpacing: -0.2 },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 23, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>);

export type TypeVariant = keyof typeof typeScale;

/** How far the phone's text size setting enlarges text. As in the system, big type grows less. */
export const textGrowth = {
  full: 2,
  headline: 1.5,
  /** In bars that stay on screen, so that they leave room for the content. */
  bar: 1.3,
} as const;

/** Limits the growth of all the text inside it. */
export const TextGrowthContext = createContext<number>(textGrowth.full);

/** From this text size on, controls that stand beside words make way for them. */
export function isTextLarge(): boolean {
  return PixelRatio.getFontScale() > textGrowth.bar;
}
