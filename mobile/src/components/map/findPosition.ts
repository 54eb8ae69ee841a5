import { LocationManager, type GeolocationPosition } from '@maplibre/maplibre-react-native';
import type { Point } from '@trip-planner/rules';
import { POSITION_WAIT_MS } from './engineContract';

/** Asks for permission, then for one fix. Null if it is denied or none comes in time. */
export async function findPosition(): Promise<Point | null> {
  if (!(await LocationManager.requestPermissions())) {
    return null;
  }
  // `getCurrentPosition` gives only the last known fix, which a first launch does not have.
  return new Promise(resolve => {
    const finish = (position?: GeolocationPosition): void => {
      clearTimeout(timer);
      LocationManager.removeListener(finish);
      resolve(position ? { lat: position.coords.latitude, lon: position.coords.longitude } : null);
    };
    const timer = setTimeout(() => finish(), POSITION_WAIT_MS);
    LocationManager.addListener(finish);
  });
}
