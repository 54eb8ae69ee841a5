import { MOST_COUNTRIES, type City } from '../../contract';
import { distanceMeters } from '../../geo';
import { journeysOf, travelOrder } from '../planning/travelOrder';
import { sum } from './statistics';

const SHORT_HOP_METERS = 900_000;
/** A country's very nearest neighbour may be a three-hour flight away, as in South America. */
const LONGEST_HOP_METERS = 2_100_000;
/** Keeps the number of groups in step with the number of countries. */
const MOST_NEIGHBOURS = 4;
export const LEAST_DAYS_PER_COUNTRY = 2;
const JOURNEY_MINUTES_PER_DAY = 50;

type CitiesByCountry = ReadonlyMap<string, readonly City[]>;

export interface Group {
  /** In an order of travel. */
  countryCodes: readonly string[];
  /** The shortest trip that is not mostly spent getting from one country to the next. */
  leastDays: number;
}

function gapMeters(these: readonly City[], those: readonly City[]): number {
  return Math.min(...these.map(from => Math.min(...those.map(to => distanceMeters(from, to)))));
}

function neighbouringCountries(countries: CitiesByCountry): Map<string, string[]> {
  return new Map(
    [...countries].map(([code, cities]) => [
      code,
      [...countries]
        .filter(([other]) => other !== code)
        .map(([other, theirs]) => ({ other, gap: gapMeters(cities, theirs) }))
        .sort((a, b) => a.gap - b.gap)
        .slice(0, MOST_NEIGHBOURS)
        .filter(({ gap }, rank) => gap <= (rank === 0 ? LONGEST_HOP_METERS : SHORT_HOP_METERS))
        .map(({ other }) => other),
    ]),
  );
}

function toGroup(codes: readonly string[], countries: CitiesByCountry): Group {
  const mainCities = travelOrder(codes.flatMap(code => countries.get(code)?.[0] ?? []));
  const travel = sum(journeysOf(mainCities));
  return {
    countryCodes: mainCities.map(city => city.countryCode),
    leastDays: Math.max(
      codes.length * LEAST_DAYS_PER_COUNTRY,
      Math.ceil(travel / JOURNEY_MINUTES_PER_DAY),
    ),
  };
}

/** Every set of 2 to 4 countries that can be travelled as a chain, each a short hop from the last. */
export function findGroups(countries: CitiesByCountry): Group[] {
  const neighbours = neighbouringCountries(countries);
  const groups = new Map<string, Group>();
  function extend(chain: readonly string[], last: string): void {
    const key = [...chain].sort().join();
    if (chain.length > 1 && !groups.has(key)) {
      groups.set(key, toGroup(chain, countries));
    }
    for (const next of chain.length < MOST_COUNTRIES ? (neighbours.get(last) ?? []) : []) {
      if (!chain.includes(next)) {
        extend([...chain, next], next);
      }
    }
  }
  neighbours.forEach((_, code) => extend([code], code));
  return [...groups.values()];
}
