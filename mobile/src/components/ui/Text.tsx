import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, usePalette, type InkRole, type TypeVariant } from '../../theme';

const USUAL_INK: Partial<Record<TypeVariant, InkRole>> = {
  body: 'body',
  caption: 'muted',
  label: 'muted',
};

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: InkRole;
}

export function Text({ variant = 'body', color, style, ...rest }: TextProps): ReactElement {
  const ink = usePalette()[color ?? USUAL_INK[variant] ?? 'ink'];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[typeScale[variant], { color: ink }, style]}
    />
  );
}
