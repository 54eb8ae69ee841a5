import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors, size, space } from '../../theme';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, detail, value, disabled, onChange }: ToggleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      <Switch
        accessibilityLabel={label}
        color={colors.black}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
});
