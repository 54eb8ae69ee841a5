import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function RecommendationsScreen(): ReactElement {
  return <Screen title="Recommendations">{null}</Screen>;
}
