import { distanceMeters, type TimedDay } from '@trip-planner/rules';
import { memo, type ReactElement } from 'react';
import { showToast } from '../../components/ui';
import { usePlannerTools } from './plannerContext';
import { PlannerMap } from './PlannerMap';
import type { PlannerLayout } from './usePlannerLayout';

const DAY_TRIP_METERS = 100_000;

interface MapBehindProps {
  days: readonly TimedDay[];
  dayInView: number;
  wholeTrip: boolean;
  selectedId: string | null;
  insets: PlannerLayout['mapInsets'];
  onSelect: (id: string | null) => void;
  onLeaveWholeTrip: () => void;
}

/** Turns touches on the map into the planner's commands. */
export const MapBehind = memo(function MapBehindView({
  days,
  dayInView,
  onSelect,
  onLeaveWholeTrip,
  ...shown
}: MapBehindProps): ReactElement | null {
  const { catalog, openSheet, showStay } = usePlannerTools();
  const day = days[dayInView];
  const city = day && catalog.city(day.cityId);
  if (!day || !city) {
    return null;
  }
  const { dayIndex, cityId } = day;
  return (
    <PlannerMap
      {...{ ...shown, city, catalog, days, dayIndex }}
      onPressStop={onSelect}
      onPressAttraction={onSelect}
      onPressEmpty={() => onSelect(null)}
      onLongPress={point =>
        distanceMeters(city, point) <= DAY_TRIP_METERS
          ? openSheet({ type: 'ownStop', cityId, dayIndex, point })
          : showToast({ message: `That is too far from ${city.name} for a stop on this day.` })
      }
      onPressCity={stayId => {
        showStay(stayId);
        onLeaveWholeTrip();
      }}
    />
  );
});
