import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function AttractionDetailScreen(): ReactElement {
  return <Screen title="AttractionDetail">{null}</Screen>;
}
