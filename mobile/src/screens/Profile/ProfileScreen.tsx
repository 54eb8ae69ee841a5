import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../components/ui';
import { useAccount } from '../../context';
import type { TabScreenProps } from '../../navigation/routes';
import { AccountDetails } from './AccountDetails';
import { CurrencySetting } from './CurrencySetting';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { user } = useAccount();
  const openSignIn = (): void => navigation.navigate('SignIn');
  return (
    <Screen title="Profile">
      {user ? (
        <AccountDetails
          key={user.id}
          user={user}
          onSignIn={openSignIn}
          onOpenEditor={() => navigation.navigate('Editor')}
        />
      ) : (
        <>
          <EmptyState
            icon="person-outline"
            title="Travelling as a guest"
            message="Browse and plan freely. Saving, sharing and booking need an account."
            action={{ label: 'Sign in', onPress: openSignIn }}
          />
          <CurrencySetting />
        </>
      )}
    </Screen>
  );
}
