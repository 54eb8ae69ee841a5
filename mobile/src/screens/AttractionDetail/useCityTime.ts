import { localTimeIn, type LocalTime } from '@trip-planner/rules';
import { useEffect, useMemo, useState } from 'react';

const MINUTE_MS = 60_000;

/** What the city's clocks show, kept up to the minute. */
export function useCityTime(timeZone: string): LocalTime {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), MINUTE_MS - (now % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  return useMemo(() => localTimeIn(timeZone, new Date(now)), [timeZone, now]);
}
