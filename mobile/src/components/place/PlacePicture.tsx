import { sceneOfPlace } from '@trip-planner/data/artwork';
import type { Attraction } from '@trip-planner/rules';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Picture } from './Picture';

interface PlacePictureProps {
  attraction: Attraction;
  style?: StyleProp<ViewStyle>;
}

export function PlacePicture({ attraction, style }: PlacePictureProps): ReactElement {
  const photoPath = attraction.photos[0]?.thumbnailUrl;
  return <Picture scene={sceneOfPlace(attraction)} photoPath={photoPath} style={style} />;
}
