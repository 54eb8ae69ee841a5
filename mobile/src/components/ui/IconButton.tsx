import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'onPress'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'soft' | 'solid';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = { plain: undefined, soft: palette.fill, solid: palette.ink }[variant];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, style]}>
      <Icon name={icon} color={variant === 'solid' ? 'inverse' : 'ink'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
