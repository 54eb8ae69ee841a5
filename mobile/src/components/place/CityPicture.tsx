import { sceneOfCity } from '@trip-planner/data/artwork';
import type { Photo } from '@trip-planner/rules';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Picture } from './Picture';

interface CityPictureProps {
  cityId: string;
  photo?: Photo;
  style?: StyleProp<ViewStyle>;
}

export function CityPicture({ cityId, photo, style }: CityPictureProps): ReactElement {
  return <Picture scene={sceneOfCity(cityId)} photoPath={photo?.url} style={style} />;
}
