import { useState, type ComponentProps, type ReactElement } from 'react';
import { TextInput } from 'react-native-paper';
import { size } from '../../theme';
import { Field } from './Field';

interface PasswordFieldProps extends ComponentProps<typeof Field> {
  /** Lets a password manager offer a new password in place of a stored one. */
  isNew?: boolean;
}

export function PasswordField({ isNew, ...rest }: PasswordFieldProps): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      right={
        <TextInput.Icon
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={shown ? 'Hide what I type' : 'Show what I type'}
          style={{ width: size.touch, height: size.touch }}
          onPress={() => setShown(!shown)}
        />
      }
      {...rest}
    />
  );
}
