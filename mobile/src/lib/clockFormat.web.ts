import { formatClock, formatClock12 } from '@trip-planner/rules';
import type * as Phone from './clockFormat';

const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

export const clockFormat: typeof Phone.clockFormat = hour12 ? formatClock12 : formatClock;
