import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { memo, type ReactElement } from 'react';
import { usePalette, type InkRole } from '../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: InkRole;
}

/** Decoration: the control or the text beside it carries the meaning. */
export const Icon = memo(function IconView({
  name,
  size = 22,
  color = 'ink',
}: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
});
