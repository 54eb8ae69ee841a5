import { countOf, formatTripDates, type City } from '@trip-planner/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isTextLarge, radius, space } from '../../theme';
import { CityPicture } from '../place/CityPicture';
import { Card, Text } from '../ui';
import type { TripOutline } from './tripOutline';

const POSTER_WIDTH = 236;

interface TripCardProps {
  trip: TripOutline;
  cities: readonly City[] | undefined;
  /** A poster belongs in a sideways strip, and a row in a list. */
  layout?: 'poster' | 'row';
  onPress: () => void;
  /** Badges, under the words. */
  children?: ReactNode;
}

export function TripCard({
  trip,
  cities,
  layout = 'row',
  onPress,
  children,
}: TripCardProps): ReactElement {
  const route = trip.cityIds.flatMap(id => cities?.find(city => city.id === id)?.name ?? []);
  const facts = [
    trip.startDate && formatTripDates(trip.startDate, trip.days),
    countOf(trip.days, 'day'),
    countOf(trip.stopCount, 'stop'),
    trip.authorName && `by ${trip.authorName}`,
  ];
  // Large text needs the card's whole width, so the picture goes above it.
  const poster = layout === 'poster' || isTextLarge();
  const lines = isTextLarge() ? undefined : 2;
  return (
    <Card
      onPress={onPress}
      style={[poster ? styles.poster : styles.row, layout === 'poster' && styles.inStrip]}>
      <CityPicture
        cityId={trip.cityIds[0] ?? ''}
        style={poster ? styles.posterPicture : styles.rowPicture}
      />
      <View style={poster ? styles.posterWords : styles.rowWords}>
        <Text variant="strong" numberOfLines={lines}>
          {trip.title}
        </Text>
        <Text variant="caption" color="body" numberOfLines={lines}>
          {route.join(' → ')}
        </Text>
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  inStrip: { width: POSTER_WIDTH },
  poster: { padding: space.xs, borderRadius: radius.sheet },
  posterPicture: { height: 156, borderRadius: radius.sheet - 6 },
  posterWords: { gap: space.xxs, padding: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
  rowPicture: { width: 84, height: 84, borderRadius: radius.control },
  rowWords: { flex: 1, gap: space.xxs },
});
