import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function PreferencesScreen(): ReactElement {
  return <Screen title="Preferences">{null}</Screen>;
}
