import { formatDate } from '@trip-planner/rules';

/** Only imported values have a source. */
export function describeSource(
  source: { name: string; date: string } | undefined,
  otherwise: string,
): string {
  return source ? `From ${source.name}, ${formatDate(source.date, 'd MMM yyyy')}.` : otherwise;
}
