import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../../components/ui';
import { useStackNavigation } from '../../navigation/useStackNavigation';

interface CheckoutFrameProps {
  tripTitle?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function CheckoutFrame({ tripTitle, footer, children }: CheckoutFrameProps): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Screen title="Checkout" subtitle={tripTitle} onBack={navigation.goBack} footer={footer}>
      {children}
    </Screen>
  );
}
