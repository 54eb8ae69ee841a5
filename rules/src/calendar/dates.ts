import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Dates are YYYY-MM-DD with no zone. Sums run in UTC, where every day has 24 hours.
const DAY_MS = 86_400_000;

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Monday is 0. */
export function weekdayOf(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** "Tue 4 May", or another date-fns pattern. */
export function formatDate(date: string, pattern = 'EEE d MMM'): string {
  return format(parseISO(date), pattern);
}

/** "3 – 5 May 2027" */
export function formatTripDates(startDate: string, days: number): string {
  const endDate = addDays(startDate, days - 1);
  const end = formatDate(endDate, 'd MMM yyyy');
  if (days === 1) {
    return end;
  }
  const sameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return `${formatDate(startDate, sameMonth ? 'd' : 'd MMM')} – ${end}`;
}

/** The calendar day that the device's own clock shows at this moment. */
export function dateOnDevice(moment: Date): string {
  return format(moment, 'yyyy-MM-dd');
}
