import { readBundledRates } from '../../rates/bundledRates';
import { readPlaces, type Places } from '../bundled/bundledPlaces';
import { readBundledTrips, type BundledTrip } from '../bundled/bundledTrips';
import { OpeningTables, tableSpan } from '../hours/openingTables';
import { createSnapshot } from '../snapshot';
import { placeFaults } from './placeFaults';
import { tripAdvice, tripFaults } from './tripFaults';

export interface CheckResult extends Places {
  trips: BundledTrip[];
  faults: string[];
  /** It turns on the calendar, so it never fails the check. */
  advice: string[];
}

/** Checks a data folder. A file that cannot be read at all throws `DataFaults`. */
export function checkCatalog(root: string, now: Date): CheckResult {
  const places = readPlaces(root);
  const trips = readBundledTrips(root);
  const tables = new OpeningTables(tableSpan(now));
  const { catalog } = createSnapshot(places, tables);
  const faults = [...placeFaults(places, readBundledRates(root), tables), ...tripFaults(trips, catalog)];
  const nextYear = now.getUTCFullYear() + 1;
  const advice = faults.length > 0 ? [] : trips.flatMap(trip => tripAdvice(trip, catalog, nextYear));
  return { ...places, trips, faults, advice };
}
