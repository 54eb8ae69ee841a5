import { randomUUID } from 'node:crypto';
import { addDays, weekdayOf, type Plan, type TripSettings } from '@trip-planner/rules';

/** The id of a bundled ready-made trip. */
export const ROME_IN_3_DAYS = 'b1832713-b310-439f-b221-b775d6d94e1f';

const midSeptember = `${new Date().getFullYear() + 1}-09-13`;
/** A Monday that is always ahead, and far from any holiday. */
export const MONDAY = addDays(midSeptember, -weekdayOf(midSeptember));
export const TUESDAY = addDays(MONDAY, 1);
export const WEDNESDAY = addDays(MONDAY, 2);

/** Days by city. A day lists attraction ids without their city: "pantheon trevi-fountain". */
type TripOutline = Record<string, string[]>;

export function planFrom(outline: TripOutline, settings: Partial<TripSettings> = {}): Plan {
  const stays = Object.entries(outline).map(([cityId, days]) => ({
    id: randomUUID(),
    cityId,
    days: days.map(day => ({
      stops: (day.match(/\S+/g) ?? []).map(name => ({
        id: randomUUID(),
        attractionId: `${cityId}-${name}`,
      })),
    })),
  }));
  return { title: 'A trip to edit', startDate: MONDAY, stays, setAside: [], ...settings };
}

/** Two days in Rome with seven stops, the last of them Castel Sant'Angelo. */
export function romanHoliday(title = 'Roman holiday'): Plan {
  const rome = [
    'pantheon trevi-fountain spanish-steps piazza-navona',
    'colosseum roman-forum castel-sant-angelo',
  ];
  return planFrom({ rome }, { title, startDate: TUESDAY });
}
