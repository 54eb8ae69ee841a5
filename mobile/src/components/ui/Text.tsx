import { useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  textGrowth,
  TextGrowthContext,
  typeScale,
  useInkStyle,
  type InkRole,
  type TypeVariant,
} from '../../theme';

const USUAL_INK: Partial<Record<TypeVariant, InkRole>> = {
  body: 'body',
  caption: 'muted',
  label: 'muted',
};

const HEADLINES: readonly TypeVariant[] = ['display', 'title', 'heading'];

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: InkRole;
}

export function Text({ variant = 'body', color, style, ...rest }: TextProps): ReactElement {
  const ink = useInkStyle(color ?? USUAL_INK[variant] ?? 'ink');
  const limit = useContext(TextGrowthContext);
  return (
    <NativeText
      maxFontSizeMultiplier={
        HEADLINES.includes(variant) ? Math.min(limit, textGrowth.headline) : limit
      }
      {...rest}
      style={[typeScale[variant], ink, style]}
    />
  );
}
