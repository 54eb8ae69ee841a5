import type { Attraction } from '@trip-planner/rules';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../theme';

interface PlacePictureProps {
  attraction: Attraction;
  style?: StyleProp<ViewStyle>;
}

export function PlacePicture({ style }: PlacePictureProps): ReactElement {
  return <View style={[{ backgroundColor: usePalette().line }, style]} />;
}
