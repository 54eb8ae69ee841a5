import { hasOwnDrawing, sceneOfPlace } from '@trip-planner/data/artwork';
import type { Attraction, Photo } from '@trip-planner/rules';
import { useState, type ReactElement, type Ref } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Picture } from '../../components/place/Picture';
import { Text, Touchable } from '../../components/ui';
import { SERVER_URL } from '../../lib/serverAddress';
import { colors, radius, size, space } from '../../theme';
import { photoCredit } from '../../components/place/photoCredit';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

interface GalleryProps {
  attraction: Attraction;
  frameRef: Ref<View>;
}

/** The place's photos, or its illustration, which is always labelled as one. */
export function Gallery({ attraction, frameRef }: GalleryProps): ReactElement {
  const { id, name, photos } = attraction;
  const scene = sceneOfPlace(attraction);
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * space.xl;
  const [index, setIndex] = useState(0);
  const [loadedIds, setLoadedIds] = useState<readonly string[]>([]);
  const [viewing, setViewing] = useState(false);
  const current = photos[index];
  const shownPhoto = current && loadedIds.includes(current.id) ? current : undefined;

  function renderPhoto(photo: Photo, position: number): ReactElement {
    const onLoad = (): void =>
      setLoadedIds(ids => (ids.includes(photo.id) ? ids : [...ids, photo.id]));
    return (
      <Touchable
        aria-label={`Open photo ${position + 1} of ${photos.length}`}
        onPress={() => setViewing(true)}
        style={styles.fill}>
        <Picture
          scene={scene}
          photoPath={photo.thumbnailUrl}
          onPhotoLoad={onLoad}
          style={styles.fill}
        />
        <Image
          aria-hidden
          source={{ uri: SERVER_URL + photo.url }}
          onLoad={onLoad}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
    );
  }

  const tags = [
    !shownPhoto && 'Illustration',
    photos.length > 1 && `${index + 1} / ${photos.length}`,
  ];
  return (
    <View style={styles.gallery}>
      <View ref={frameRef} testID="gallery" style={styles.frame}>
        {current ? (
          <PhotoPager
            photos={photos}
            width={width}
            height={size.picture}
            renderPhoto={renderPhoto}
            onTurn={setIndex}
          />
        ) : (
          <View
            accessible
            role="img"
            aria-label={`Illustration of ${hasOwnDrawing(id) ? name : 'this kind of place'}`}
            style={styles.fill}>
            <Picture scene={scene} style={styles.fill} />
          </View>
        )}
        {tags.some(Boolean) && (
          <Text variant="caption" color="inverse" style={styles.tag}>
            {tags.filter(Boolean).join(' · ')}
          </Text>
        )}
      </View>
      {current && (
        <Text variant="caption" numberOfLines={1}>
          {shownPhoto ? photoCredit(shownPhoto) : 'The photo has not loaded.'}
        </Text>
      )}
      {viewing && (
        <PhotoViewer
          name={name}
          photos={photos}
          startAt={index}
          onClose={() => setViewing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: space.xs },
  frame: { height: size.picture, overflow: 'hidden', borderRadius: radius.sheet },
  fill: { flex: 1 },
  tag: {
    position: 'absolute',
    right: space.md,
    bottom: space.xs,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.badge,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
