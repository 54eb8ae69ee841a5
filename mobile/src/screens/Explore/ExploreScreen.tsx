import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function ExploreScreen(): ReactElement {
  return <Screen title="Explore">{null}</Screen>;
}
