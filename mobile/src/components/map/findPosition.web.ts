import type { Point } from '@trip-planner/rules';
import { POSITION_WAIT_MS } from './engineContract';
import type { findPosition as onPhone } from './findPosition';

export const findPosition: typeof onPhone = () =>
  new Promise<Point | null>(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      () => resolve(null),
      { timeout: POSITION_WAIT_MS },
    );
  });
