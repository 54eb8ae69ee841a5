import { useState, type ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useCities, useCityAttractions } from '../../../api/catalog';
import { photoCredit } from '../../../components/place/photoCredit';
import { LoadState, showToast, Text, useTabBarClearance } from '../../../components/ui';
import { useIsOnline } from '../../../context';
import { SERVER_URL } from '../../../lib/serverAddress';
import { radius, size, space } from '../../../theme';
import { ChoiceField } from '../ChoiceField';
import { UploadButton } from './UploadButton';

export function AttractionPhotos(): ReactElement {
  const online = useIsOnline();
  const paddingBottom = useTabBarClearance();
  const { data: cities } = useCities();
  const [cityId, setCityId] = useState<string>();
  const [attractionId, setAttractionId] = useState<string>();
  const attractions = useCityAttractions(cityId);
  const attraction = attractions.data?.find(({ id }) => id === attractionId);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}>
      <Text>An attraction's first photo replaces its drawing everywhere in the app.</Text>
      <ChoiceField label="City" choices={cities} value={cityId} onChange={setCityId} />
      {cityId && !attractions.data && <LoadState query={attractions} online={online} rows={1} />}
      {attractions.data && (
        <ChoiceField
          label="Attraction"
          choices={attractions.data}
          value={attractionId}
          onChange={setAttractionId}
        />
      )}
      {attraction && (
        <UploadButton
          attractionId={attraction.id}
          onUploaded={() => showToast({ message: `Added to ${attraction.name}` })}
        />
      )}
      {attraction?.photos.map(photo => (
        <View key={photo.id} style={styles.figure}>
          <Image aria-hidden source={{ uri: SERVER_URL + photo.url }} style={styles.photo} />
          <Text variant="caption">{photoCredit(photo)}</Text>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xl, padding: space.xl },
  figure: { gap: space.xs },
  photo: { height: size.picture, borderRadius: radius.sheet },
});
