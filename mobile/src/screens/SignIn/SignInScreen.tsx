import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function SignInScreen(): ReactElement {
  return <Screen title="SignIn">{null}</Screen>;
}
