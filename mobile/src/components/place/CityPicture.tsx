import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../theme';

interface CityPictureProps {
  cityId: string;
  style?: StyleProp<ViewStyle>;
}

export function CityPicture({ style }: CityPictureProps): ReactElement {
  return <View style={[{ backgroundColor: usePalette().line }, style]} />;
}
