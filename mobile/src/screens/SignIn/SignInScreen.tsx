import { signInSchema, signUpSchema, type SignInRequest } from '@trip-planner/rules';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { failureMessage } from '../../api/client';
import { Button, Field, Notice, PasswordField, Screen, Text } from '../../components/ui';
import { useAccount, useDrafts } from '../../context';
import { useSchemaForm } from '../../lib/useSchemaForm';
import type { StackScreenProps } from '../../navigation/routes';

function reasonToSignIn(expired: boolean, waitingTitle: string | undefined): string {
  if (expired) {
    return 'Your session has ended. Your trips and edits are safe on this phone, and are sent once you sign in again.';
  }
  return waitingTitle
    ? `“${waitingTitle}” will be saved to your account as soon as you are in.`
    : 'An account lets you save, share and book your trips.';
}

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { user, expired, signIn, signUp } = useAccount();
  const waitingTitle = useDrafts().find(draft => draft.pendingPlan)?.pendingPlan?.title;
  const [isNew, setIsNew] = useState(false);
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);

  const form = useSchemaForm(
    isNew ? signUpSchema : signInSchema,
    { displayName: '', email: expired ? (user?.email ?? '') : '', password: '' },
    async (values: SignInRequest) => {
      await (isNew ? signUp(signUpSchema.parse(values)) : signIn(values));
      // The screen underneath may already have moved on.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  );

  return (
    <Screen title={isNew ? 'Create your account' : 'Your account'} onBack={navigation.goBack}>
      <Text>{reasonToSignIn(expired, waitingTitle)}</Text>
      {isNew && (
        <Field
          label="Name"
          hint="Shown on the trips that you make public."
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => emailInput.current?.focus()}
          {...form.field('displayName')}
        />
      )}
      <Field
        ref={emailInput}
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...form.field('email')}
      />
      <PasswordField
        ref={passwordInput}
        label="Password"
        isNew={isNew}
        hint={isNew ? 'At least 8 characters.' : undefined}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      {form.failure ? <Notice color="danger" message={failureMessage(form.failure)} /> : null}
      <Button
        label={isNew ? 'Create account' : 'Sign in'}
        busy={form.submitting}
        onPress={form.submit}
      />
      <Button
        variant="secondary"
        label={isNew ? 'I already have an account' : 'Create an account'}
        onPress={() => {
          form.clearErrors();
          setIsNew(!isNew);
        }}
      />
      {!isNew && (
        <Text variant="caption">
          Forgot your password? Whoever runs your Trip Planner server can reset it.
        </Text>
      )}
    </Screen>
  );
}
