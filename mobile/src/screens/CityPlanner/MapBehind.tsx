import type { TimedDay } from '@trip-planner/rules';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { usePlannerTools } from './plannerContext';
import { PlannerMap } from './PlannerMap';
import type { PlannerLayout } from './usePlannerLayout';

interface MapBehindProps {
  days: readonly TimedDay[];
  dayInView: number;
  wholeTrip: boolean;
  selectedId: string | null;
  insets: PlannerLayout['mapInsets'];
  onSelect: (id: string | null) => void;
  onLeaveWholeTrip: () => void;
}

const ConnectedMap = memo(function ConnectedMapView({
  days,
  dayInView,
  onSelect,
  onLeaveWholeTrip,
  ...shown
}: MapBehindProps): ReactElement | null {
  const { catalog, openSheet, showStay } = usePlannerTools();
  const day = days[Math.min(dayInView, days.length - 1)];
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
      onLongPress={point => openSheet({ type: 'ownStop', cityId, dayIndex, point })}
      onPressCity={stayId => {
        showStay(stayId);
        onLeaveWholeTrip();
      }}
    />
  );
});

/** The map follows an edit a moment after the list, so that it never holds the list up. */
export function MapBehind({ days, ...rest }: MapBehindProps): ReactElement {
  return <ConnectedMap {...rest} days={useDeferredValue(days)} />;
}
