import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function BlogPostScreen(): ReactElement {
  return <Screen title="BlogPost">{null}</Screen>;
}
