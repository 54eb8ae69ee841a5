import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function DashboardScreen(): ReactElement {
  return <Screen title="Dashboard">{null}</Screen>;
}
