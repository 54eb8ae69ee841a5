import { addDays, weekdayOf, type DayHours, type OpeningTable } from '@trip-planner/rules';
import type { DateSpan } from './daily-hours';

/** Seven days, Monday first, each the number of one distinct day's hours. */
type Week = readonly number[];

// A new season costs as much as 2.5 exceptions. Where several dates fit, it starts with a month.
const COST = { exception: 10, season: 25, seasonFromFirstOfMonth: 24 };

/** The weekly patterns that hold, or nearly, for more than a week. */
function recurringWeeks(days: readonly number[], firstWeekday: number): Week[] {
  const seen = new Map<string, { week: Week; times: number }>();
  const week = Array<number>(7).fill(0);
  let current: { week: Week; times: number } | undefined;
  days.forEach((hours, at) => {
    const weekday = (firstWeekday + at) % 7;
    const changed = week[weekday] !== hours;
    week[weekday] = hours;
    if (at >= 6) {
      if (changed || !current) {
        const key = week.join();
        current = seen.get(key) ?? { week: [...week], times: 0 };
        seen.set(key, current);
      }
      current.times++;
    }
  });
  const byUse = [...seen.values()].sort((a, b) => b.times - a.times);
  return byUse.filter(({ times }, rank) => rank === 0 || times > 7).map(each => each.week);
}

interface Season {
  firstDay: number;
  week: Week;
  previous: Season | null;
}

/** The run of seasons that leaves the smallest table (Viterbi's algorithm). */
function cheapestSeasons(days: readonly number[], from: string): Season[] {
  const firstWeekday = weekdayOf(from);
  const date = new Date(from);
  const paths = recurringWeeks(days, firstWeekday).map(week => ({
    cost: 0,
    last: { firstDay: 0, week, previous: null } as Season,
  }));
  const cheapest = (): (typeof paths)[number] =>
    paths.reduce((best, path) => (path.cost < best.cost ? path : best));
  days.forEach((hours, at) => {
    const { cost, last } = cheapest();
    const switched = cost + (date.getUTCDate() === 1 ? COST.seasonFromFirstOfMonth : COST.season);
    for (const path of paths) {
      if (switched < path.cost) {
        path.cost = switched;
        path.last = { firstDay: at, week: path.last.week, previous: last };
      }
      path.cost += path.last.week[(firstWeekday + at) % 7] === hours ? 0 : COST.exception;
    }
    date.setUTCDate(date.getUTCDate() + 1);
  });
  const seasons: Season[] = [];
  for (let season: Season | null = cheapest().last; season; season = season.previous) {
    seasons.unshift(season);
  }
  return seasons;
}

/** Folds the hours of each day of a span into weekly patterns, seasons and exceptions. */
export function toOpeningTable(daily: readonly DayHours[], span: DateSpan): OpeningTable {
  const firstDayWith = new Map<string | undefined, number>();
  const days = daily.map((hours, at) => {
    const key = hours?.join();
    firstDayWith.set(key, firstDayWith.get(key) ?? at);
    return firstDayWith.get(key) ?? at;
  });
  const hoursOf = (day: number): DayHours => daily[day] ?? null;
  const seasons = cheapestSeasons(days, span.from);
  const weeks = [...new Set(seasons.map(season => season.week))];
  const firstWeekday = weekdayOf(span.from);
  const exceptions: OpeningTable['exceptions'] = {};
  seasons.forEach(({ firstDay, week }, at) => {
    days.slice(firstDay, seasons[at + 1]?.firstDay).forEach((hours, offset) => {
      if (week[(firstWeekday + firstDay + offset) % 7] !== hours) {
        exceptions[addDays(span.from, firstDay + offset)] = hoursOf(hours);
      }
    });
  });
  return {
    weeks: weeks.map(week => week.map(hoursOf)),
    seasons: seasons.map(({ firstDay, week }) => ({
      from: addDays(span.from, firstDay),
      week: weeks.indexOf(week),
    })),
    exceptions,
    until: span.until,
  };
}
