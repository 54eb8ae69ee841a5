import { describeDoors, type Attraction, type City, type LocalTime } from '@trip-planner/rules';
import type { ReactElement } from 'react';
import { clockFormat } from '../../lib/clockFormat';
import { StatusCard } from './StatusCard';

const LOOKS = {
  open: { headline: 'Open now', icon: 'checkmark-circle-outline', color: 'accent' },
  closed: { headline: 'Closed now', icon: 'moon-outline', color: 'body' },
  unknown: { headline: 'Hours unknown', icon: 'help-circle-outline', color: 'body' },
} as const;

interface OpenNowProps {
  attraction: Attraction;
  city: City;
  now: LocalTime;
}

export function OpenNow({ attraction, city, now }: OpenNowProps): ReactElement {
  const { state, next } = describeDoors(attraction.openingTable, now, clockFormat);
  const localTime = `It is ${clockFormat(now.minutes)} in ${city.name}.`;
  return <StatusCard {...LOOKS[state]} detail={next ? `${next}. ${localTime}` : localTime} />;
}
