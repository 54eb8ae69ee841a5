import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function ItineraryDetailScreen(): ReactElement {
  return <Screen title="ItineraryDetail">{null}</Screen>;
}
