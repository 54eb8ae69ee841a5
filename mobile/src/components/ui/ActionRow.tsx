import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionRowProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  detail?: string;
  /** Outlined rows stand on a page, and plain ones make up a menu. */
  variant?: 'outlined' | 'menu';
  danger?: boolean;
  disabled?: boolean;
}

export function ActionRow({
  label,
  icon,
  onPress,
  detail,
  variant = 'outlined',
  danger,
  disabled,
}: ActionRowProps): ReactElement {
  const ink = danger ? 'danger' : 'ink';
  const borderColor = usePalette()[ink];
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, variant === 'outlined' && [styles.outlined, { borderColor }]]}>
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        <Text variant="strong" color={ink}>
          {label}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.search,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.xs,
  },
  outlined: {
    minHeight: size.control,
    flexDirection: 'row-reverse',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
