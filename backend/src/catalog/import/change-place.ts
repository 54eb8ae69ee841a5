import { isDeepStrictEqual } from 'node:util';
import { distanceMeters, formatDistance, type City } from '@trip-planner/rules';
import { refuse, validated } from '../../tables/data-faults';
import { attractionEntrySchema } from '../bundled/file-schemas';
import { CITY_REACH_METERS } from '../cities';
import { applyPatch, type Place, type PlacePatch } from '../place';
import type { ImportRow, RowFields } from './import-row';

export type Source = NonNullable<NonNullable<Place['sources']>['hours']>;

const SOURCED_FIELDS = ['hours', 'price', 'address'] as const;
const FLAGS: readonly string[] = ['evening', 'wide', 'withdrawn'];

function checkCurrency({ currencies = [] }: ImportRow, { name, currency }: City): void {
  const sign = (): string | undefined =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
      .formatToParts(0)
      .find(part => part.type === 'currency')?.value;
  const foreign = currencies.find(mark => mark.toUpperCase() !== currency && mark !== sign());
  if (foreign) {
    refuse(`Prices in ${name} are in ${currency}, not ${foreign}.`);
  }
}

/** A price says whether entry is paid, and free entry has no price. */
function withAdmission(fields: RowFields): RowFields {
  const { paid, price } = fields;
  if (typeof price !== 'number') {
    return paid === false ? { ...fields, price: null } : fields;
  }
  if (paid === (price === 0)) {
    refuse(
      `paid is ${paid ? 'yes' : 'no'}, but the price is ${price}. Change or empty one of them.`,
    );
  }
  return { ...fields, paid: price !== 0, price: price || null };
}

function checkPlace({ cityId: _cityId, sources: _sources, ...entry }: Place, city: City): void {
  validated(attractionEntrySchema, entry);
  const meters = distanceMeters(entry, city);
  if (meters > CITY_REACH_METERS) {
    refuse(`${entry.name} would lie ${formatDistance(meters)} from ${city.name}.`);
  }
}

/** Those of `fields` that differ from the place, checked, with the source of each. */
export function changesTo(
  place: Place,
  fields: RowFields,
  row: ImportRow,
  city: City,
  source: Source,
): PlacePatch {
  checkCurrency(row, city);
  const differing = Object.entries(withAdmission(fields)).filter(([field, value]) => {
    const unset = FLAGS.includes(field) ? false : null;
    return !isDeepStrictEqual(value ?? unset, place[field as keyof RowFields] ?? unset);
  });
  const patch: PlacePatch = Object.fromEntries(differing);
  const sources = { ...place.sources };
  for (const field of SOURCED_FIELDS) {
    const confirmed = row.fromOsm && fields[field] && !sources[field];
    if (patch[field] === null) {
      delete sources[field];
    } else if (patch[field] !== undefined || confirmed) {
      sources[field] = source;
    }
  }
  if (!isDeepStrictEqual(sources, place.sources ?? {})) {
    patch.sources = sources;
  }
  checkPlace(applyPatch(place, patch), city);
  return patch;
}
