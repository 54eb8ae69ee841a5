import { addDays } from '../calendar';
import type { Plan } from '../itinerary';
import { countWarnings, type Scheduler } from './timeline';

const DAYS_OF_NOTICE = 28;

/** A start in the week that follows the notice, on the weekday that meets the fewest closed doors. */
export function suggestStartDate(
  plan: Plan,
  today: string,
  scheduler: Scheduler,
  daysOfNotice = DAYS_OF_NOTICE,
): string {
  const options = Array.from({ length: 7 }, (_, offset) => {
    const startDate = addDays(today, daysOfNotice + offset);
    return { startDate, warnings: countWarnings(scheduler.time({ ...plan, startDate })) };
  });
  return options.reduce((best, option) => (option.warnings < best.warnings ? option : best))
    .startDate;
}
