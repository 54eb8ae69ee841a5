import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../components/ui';
import { useAccount } from '../../context';
import { useStackNavigation } from '../../navigation/useStackNavigation';

interface EditorsOnlyProps {
  children: ReactElement;
}

/** Anyone can follow a link to the Editor's screens. */
export function EditorsOnly({ children }: EditorsOnlyProps): ReactElement {
  const navigation = useStackNavigation();
  return useAccount().user?.role === 'editor' ? (
    children
  ) : (
    <Screen onBack={navigation.goBack}>
      <EmptyState
        icon="lock-closed-outline"
        title="For editors only"
        message="Sign in with an editor's account to publish trips and posts."
      />
    </Screen>
  );
}
