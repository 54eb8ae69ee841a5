import { sceneOfPlace } from '@trip-planner/data/artwork';
import type { Attraction } from '@trip-planner/rules';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Picture } from './Picture';

interface PlacePictureProps {
  attraction: Attraction;
  /** Loads the full photo, for a picture wider than a thumbnail. */
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PlacePicture({ attraction, large, style }: PlacePictureProps): ReactElement {
  const photoPath = attraction.photos[0]?.[large ? 'url' : 'thumbnailUrl'];
  return <Picture scene={sceneOfPlace(attraction)} photoPath={photoPath} style={style} />;
}
