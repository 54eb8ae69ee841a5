import { sceneOfCity } from '@trip-planner/data/artwork';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Picture } from './Picture';

interface CityPictureProps {
  cityId: string;
  style?: StyleProp<ViewStyle>;
}

export function CityPicture({ cityId, style }: CityPictureProps): ReactElement {
  return <Picture scene={sceneOfCity(cityId)} style={style} />;
}
