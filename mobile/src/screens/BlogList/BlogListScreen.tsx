import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function BlogListScreen(): ReactElement {
  return <Screen title="BlogList">{null}</Screen>;
}
