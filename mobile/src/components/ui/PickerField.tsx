import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { FieldError } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  value: string;
  icon: IconName;
  onPress: () => void;
  error?: string;
}

/** Looks like an input, and opens a picker. */
export function PickerField({
  label,
  value,
  icon,
  onPress,
  error,
}: PickerFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.box}>
        <Text color="ink" style={styles.value}>
          {value}
        </Text>
        <Icon name={icon} size={20} />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
  },
  value: { flex: 1, fontSize: 16 },
});
