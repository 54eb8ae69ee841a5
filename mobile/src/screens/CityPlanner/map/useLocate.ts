import type { City, Point } from '@trip-planner/rules';
import { useState } from 'react';
import { findPosition } from '../../../components/map/findPosition';
import type { Pin } from '../../../components/map/pin';
import { showToast } from '../../../components/ui';

interface Locate {
  /** Where the traveller was found. It is never stored or sent. */
  pin: Pin | undefined;
  busy: boolean;
  locate(): Promise<void>;
}

/** Asks for the location only when `locate` is called, and falls back on the city. */
export function useLocate(city: City, centre: (point: Point) => void): Locate {
  const [pin, setPin] = useState<Pin>();
  const [busy, setBusy] = useState(false);

  async function locate(): Promise<void> {
    setBusy(true);
    const point = await findPosition().catch(() => null);
    setBusy(false);
    setPin(point ? { id: 'you', kind: 'you', point, label: 'You are here' } : undefined);
    centre(point ?? city);
    if (!point) {
      showToast({ message: `Your location isn’t available, so the map shows ${city.name}.` });
    }
  }

  return { pin, busy, locate };
}
