import type { OpeningTable } from '@trip-planner/rules';
import { dailyHours, type DateSpan } from './daily-hours';
import type { PrebuiltTables } from './prebuilt-tables';
import { toOpeningTable } from './seasons';

const MONTHS_AHEAD = 24;

/** Holidays differ by country, and so do other words: "Do" is a Thursday or a Sunday. */
const SAME_EVERYWHERE =
  /^(\P{L}|Mo|Tu|We|Th|Fr|Sa|Su|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|off)*$/u;

/** From the start of last month to the end of the month two years on. */
export function tableSpan(now: Date): DateSpan {
  const date = (months: number, day: number): string =>
    new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + months, day))
      .toISOString()
      .slice(0, 10);
  return { from: date(-1, 1), until: date(MONTHS_AHEAD + 1, 0) };
}

export function compileHours(
  hours: string,
  countryCode: string,
  span: DateSpan,
): OpeningTable | null {
  const daily = dailyHours(hours, countryCode, span);
  return daily && toOpeningTable(daily, span);
}

/** The tables of one span, each compiled when it is first asked for. */
export class OpeningTables {
  private readonly compiled: Map<string, OpeningTable | null>;

  constructor(
    readonly span: DateSpan,
    known: PrebuiltTables['tables'] = [],
  ) {
    this.compiled = new Map(known);
  }

  readable(): PrebuiltTables['tables'] {
    return [...this.compiled].flatMap(([key, table]) => (table ? [[key, table]] : []));
  }

  of(hours: string | undefined, countryCode: string): OpeningTable | null {
    if (!hours) {
      return null;
    }
    const key = SAME_EVERYWHERE.test(hours) ? hours : `${countryCode} ${hours}`;
    let table = this.compiled.get(key);
    if (table === undefined) {
      table = compileHours(hours, countryCode, this.span);
      this.compiled.set(key, table);
    }
    return table;
  }
}
