import { useEffect } from 'react';
import { useAccount } from '../context';
import { useStackNavigation } from './useStackNavigation';

/** Draws nothing. Brings up sign-in over the open screen when the server ends the session. */
export function SignInPrompt(): null {
  const { expired } = useAccount();
  const navigation = useStackNavigation();
  useEffect(() => {
    if (expired) {
      navigation.navigate('SignIn');
    }
  }, [expired, navigation]);
  return null;
}
