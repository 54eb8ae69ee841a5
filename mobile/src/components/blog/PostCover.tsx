import { sceneOfCity } from '@trip-planner/data/artwork';
import type { PostSummary } from '@trip-planner/rules';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Picture } from '../place/Picture';

interface PostCoverProps {
  post: Pick<PostSummary, 'cityId' | 'coverUrl'>;
  style?: StyleProp<ViewStyle>;
}

export function PostCover({ post, style }: PostCoverProps): ReactElement {
  const scene = sceneOfCity(post.cityId ?? '');
  return <Picture scene={scene} photoPath={post.coverUrl ?? undefined} style={style} />;
}
