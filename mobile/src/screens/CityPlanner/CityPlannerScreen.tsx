import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function CityPlannerScreen(): ReactElement {
  return <Screen title="CityPlanner">{null}</Screen>;
}
