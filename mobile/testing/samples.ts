import type { Attraction, City, Plan, RateTable, SignUpRequest } from '@trip-planner/rules';
import { countingIds } from './memoryDevice';

export const ROME: City = {
  id: 'rome',
  name: 'Rome',
  countryCode: 'IT',
  countryName: 'Italy',
  currency: 'EUR',
  timeZone: 'Europe/Rome',
  lat: 41.9,
  lon: 12.48,
  summary: 'A sample city.',
  signatureId: 'rome-colosseum',
  roomPrices: { backpacker: 50, comfort: 120, luxury: 300 },
  districts: [],
};

export const ROME_ATTRACTIONS = ['Colosseum', 'Pantheon', 'Trevi Fountain'].map(
  (name, at): Attraction => ({
    id: `rome-${name.toLowerCase().replace(' ', '-')}`,
    cityId: ROME.id,
    name,
    aliases: [],
    category: 'history',
    kind: 'monument',
    lat: ROME.lat + at / 1000,
    lon: ROME.lon,
    address: 'Rome',
    description: 'A sample attraction.',
    highlights: [],
    tips: [],
    hours: null,
    openingTable: null,
    visitMinutes: 60,
    popularity: 90 - at,
    paid: false,
    price: null,
    currency: 'EUR',
    photos: [],
    osmRef: null,
  }),
);

export const SAMPLE_RATES: RateTable = {
  base: 'EUR',
  date: '2027-03-01',
  rates: { EUR: 1, NOK: 11.5, JPY: 160 },
};

export function sampleTraveller(name: string): SignUpRequest {
  return { displayName: name, email: `${name}@example.com`, password: 'correct horse battery' };
}

/** One day in Rome, with the Colosseum and the Pantheon. */
export function samplePlan(title = 'A day in Rome'): Plan {
  const newId = countingIds(800);
  const stops = ROME_ATTRACTIONS.slice(0, 2).map(({ id }) => ({ id: newId(), attractionId: id }));
  return {
    title,
    startDate: '2027-05-03',
    stays: [{ id: newId(), cityId: ROME.id, days: [{ stops }] }],
    setAside: [],
  };
}
