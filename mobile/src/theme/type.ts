import type { TextStyle } from 'react-native';

export const typeScale = {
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
} as const satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof typeScale;
