import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radius, size, space } from '../../theme';
import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  return message ? (
    <Text variant="caption" color="danger" role="alert">
      {message}
    </Text>
  ) : null;
}

interface FieldProps extends Omit<ComponentProps<typeof TextInput>, 'label' | 'error'> {
  label: string;
  error?: string;
  hint?: string;
}

/** A labelled text input with its error beside it. */
export function Field({ label, error, hint, style, ...rest }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        contentStyle={rest.multiline && styles.lines}
        style={[styles.input, style]}
        {...rest}
      />
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: { minHeight: size.control },
  lines: { minHeight: 96, paddingVertical: space.md },
  outline: { borderRadius: radius.control },
});
