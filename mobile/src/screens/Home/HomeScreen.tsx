import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function HomeScreen(): ReactElement {
  return <Screen title="Home">{null}</Screen>;
}
