import { addDays } from '@trip-planner/rules';
import { writeFileSync } from 'node:fs';
import { readBundledPlaces } from '../bundled/bundled-places';
import { OpeningTables, tableSpan } from './opening-tables';
import { PREBUILT_FILE, type PrebuiltTables } from './prebuilt-tables';

const SHELF_LIFE_DAYS = 366;

const { from, until } = tableSpan(new Date());
const span = { from, until: addDays(until, SHELF_LIFE_DAYS) };
const compiler = new OpeningTables(span);
const { cities, places } = readBundledPlaces();
for (const city of cities) {
  places
    .filter(({ cityId }) => cityId === city.id)
    .forEach(({ hours }) => compiler.of(hours, city.countryCode));
}
const prebuilt: PrebuiltTables = { ...span, tables: compiler.readable() };
writeFileSync(PREBUILT_FILE, JSON.stringify(prebuilt));
