import type { Photo } from '@trip-planner/rules';
import { useState, type ReactElement, type Ref } from 'react';
import { FlatList, View } from 'react-native';

interface PhotoPagerProps {
  photos: readonly Photo[];
  width: number;
  height: number;
  startAt?: number;
  renderPhoto: (photo: Photo, index: number) => ReactElement;
  onTurn: (index: number) => void;
  ref?: Ref<FlatList<Photo>>;
}

export function PhotoPager({
  photos,
  width,
  height,
  startAt = 0,
  renderPhoto,
  onTurn,
  ref,
}: PhotoPagerProps): ReactElement {
  const [firstIndex] = useState(startAt);
  return (
    <FlatList
      ref={ref}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={photos}
      initialScrollIndex={firstIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
      renderItem={({ item, index }) => (
        <View style={{ width, height }}>{renderPhoto(item, index)}</View>
      )}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) =>
        onTurn(
          Math.max(0, Math.min(photos.length - 1, Math.round(nativeEvent.contentOffset.x / width))),
        )
      }
    />
  );
}
