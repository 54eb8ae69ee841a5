import {
  capitalise,
  countOf,
  formatDistance,
  formatPriceIn,
  nightlyShare,
  type RankedHotel,
  type ShownMoney,
} from '@trip-planner/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, Text } from '../../components/ui';
import { space } from '../../theme';

interface HotelCardProps {
  hotel: RankedHotel;
  /** What its distance is measured from. */
  from: string;
  travellers: number;
  money: ShownMoney;
  onPress: () => void;
}

export function HotelCard({
  hotel,
  from,
  travellers,
  money,
  onPress,
}: HotelCardProps): ReactElement {
  const cheapest = Math.min(...hotel.rooms.map(room => nightlyShare(room, travellers)));
  return (
    <Card testID="hotel" onPress={onPress} style={styles.card}>
      <Text variant="strong">{hotel.name}</Text>
      <Text variant="caption">
        {countOf(hotel.stars, 'star')} · {capitalise(hotel.style)} · {hotel.district}
      </Text>
      <Text variant="caption">
        <Text variant="strong">{formatPriceIn(cheapest, hotel.currency, money)}</Text>
        {travellers > 1 ? ' per person, per night' : ' per night'}
      </Text>
      <Badge label={`${formatDistance(hotel.distanceMeters)} from ${from}`} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
});
