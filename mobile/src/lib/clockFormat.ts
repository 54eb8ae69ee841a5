import { type ClockFormat, formatClock, formatClock12 } from '@trip-planner/rules';
import { uses24HourClock } from 'react-native-localize';

export const clockFormat: ClockFormat = uses24HourClock() ? formatClock : formatClock12;
