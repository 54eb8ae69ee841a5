import type { OpeningTable } from '@trip-planner/rules';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { DateSpan } from './daily-hours';

/** Written by the build, so that a server seldom has to load the hours library. */
export const PREBUILT_FILE = join(__dirname, 'prebuilt-tables.json');

export interface PrebuiltTables extends DateSpan {
  tables: [key: string, table: OpeningTable][];
}

/** The same table, for fewer dates. */
function trimTable(table: OpeningTable, { from, until }: DateSpan): OpeningTable {
  const seasons = table.seasons.filter(
    (season, at) => season.from <= until && (table.seasons[at + 1]?.from ?? '9999') > from,
  );
  const exceptions = Object.entries(table.exceptions).filter(
    ([date]) => date >= from && date <= until,
  );
  return {
    weeks: table.weeks,
    seasons: seasons.map((season, at) => (at === 0 ? { ...season, from } : season)),
    exceptions: Object.fromEntries(exceptions),
    until,
  };
}

/** None once the build is too old to cover the span, and none when running from source. */
export function readPrebuiltTables(span: DateSpan, file = PREBUILT_FILE): PrebuiltTables['tables'] {
  if (!existsSync(file)) {
    return [];
  }
  const { from, until, tables } = JSON.parse(readFileSync(file, 'utf8')) as PrebuiltTables;
  const covers = from <= span.from && until >= span.until;
  return covers ? tables.map(([key, table]) => [key, trimTable(table, span)]) : [];
}
