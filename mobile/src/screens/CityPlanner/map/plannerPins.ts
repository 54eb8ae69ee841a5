import {
  dayNumber,
  distanceMeters,
  stopName,
  type Catalog,
  type City,
  type Point,
  type TimedDay,
} from '@trip-planner/rules';
import type { Pin } from '../../../components/map/pin';
import { attractionPin, cityPin } from '../../../components/map/placePins';

const CENTRE_METERS = 4000;
const OVERVIEW_SIGHTS = 12;

/** The hotel, then the stops, numbered as in the list. A stop with no place keeps its number. */
export function dayPins(day: TimedDay, catalog: Catalog): Pin[] {
  const stops = day.visits.flatMap(({ stop, point }, at): Pin[] => {
    const name = stopName(stop, catalog);
    const text = String(at + 1);
    const label = `Stop ${text} on the map: ${name}`;
    return point ? [{ id: stop.id, kind: 'stop', point, text, name, label }] : [];
  });
  const name = 'Your hotel';
  return day.origin
    ? [{ id: 'hotel', kind: 'hotel', point: day.origin, name, label: name }, ...stops]
    : stops;
}

/** The city's other days, then the attractions that no day has. */
export function surroundingPins(
  days: readonly TimedDay[],
  shown: TimedDay,
  catalog: Catalog,
): Pin[] {
  const inCity = days.filter(day => day.cityId === shown.cityId);
  const planned = new Set(inCity.flatMap(day => day.visits.map(({ stop }) => stop.attractionId)));
  const otherStops = inCity
    .filter(day => day !== shown)
    .flatMap(({ visits, dayIndex }) =>
      visits.flatMap(({ stop, point }): Pin[] => {
        const name = stopName(stop, catalog);
        const text = `D${dayIndex + 1}`;
        const label = `${dayNumber(dayIndex)} on the map: ${name}, pin ${text}`;
        return point ? [{ id: stop.id, kind: 'otherDay', point, text, name, label }] : [];
      }),
    );
  const unplanned = catalog.attractionsIn(shown.cityId).filter(({ id }) => !planned.has(id));
  return [...otherStops, ...unplanned.map(attractionPin)];
}

export function stayPins(days: readonly TimedDay[], catalog: Catalog): Pin[] {
  return days
    .filter((day, at) => day.stayId !== days[at - 1]?.stayId)
    .flatMap(({ stayId, cityId }, at) => {
      const city = catalog.city(cityId);
      return city ? [cityPin(stayId, city, at)] : [];
    });
}

/** A selected attraction that is planned has no pin of its own, so its stop stands for it. */
export function selectedPinId(selectedId: string, day: TimedDay): string {
  return day.day.stops.find(stop => stop.attractionId === selectedId)?.id ?? selectedId;
}

/** What to show of a city on an empty day: its best-known central sights. */
export function overviewPoints(city: City, catalog: Catalog): Point[] {
  const central = catalog
    .attractionsIn(city.id)
    .filter(sight => distanceMeters(sight, city) < CENTRE_METERS);
  return [city, ...central.slice(0, OVERVIEW_SIGHTS)];
}
