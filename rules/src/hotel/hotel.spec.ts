import { hotelSchema, type City, type Hotel, type Point } from '../contract';
import { distanceMeters } from '../geo';
import { emptyDays, type Plan } from '../itinerary';
import { filterHotels, findHotelAnchor, hotelFiltersOf, liftFilters, sampleHotels } from '.';

/** A point so many kilometres east along the equator. */
const at = (kilometres: number): Point => ({ lat: 0, lon: kilometres / 111.195 });

const city = {
  ...at(100),
  id: 'town',
  currency: 'EUR',
  roomPrices: { backpacker: 50, comfort: 120, luxury: 300 },
  districts: ['Kraków Old Town', 'Beyoğlu', 'Hoàn Kiếm'].map((name, km) => ({ name, ...at(km) })),
} as City;

describe('the point that hotels are ranked from', () => {
  it.each([
    ['no stop', [], 'centre', 100],
    ['one stop', [5], 'centre', 100],
    ['a majority, ignoring the far stops', [0, 0.5, 1, 30, 60], 'cluster', 0.5],
    ['the tighter of two majorities', [0, 1.9, 3.8, 4], 'cluster', 3.233],
    ['a cluster just short of a majority', [0, 0.5, 1, 10, 20, 30, 40], 'medoid', 10],
    ['stops that are all far apart', [0, 10, 50], 'medoid', 10],
  ])('%s', (_, stops, basis, kilometres) => {
    const anchor = findHotelAnchor(stops.map(at), city);
    expect(anchor.basis).toBe(basis);
    expect(distanceMeters(anchor, at(kilometres))).toBeLessThan(5);
  });

  it('exactly half is no majority', () => {
    expect(findHotelAnchor([0, 1, 10, 30].map(at), city).basis).toBe('medoid');
  });
});

describe('sample hotels', () => {
  const hotels = sampleHotels(city);

  it('are valid, named as samples, and offer every style in every district', () => {
    expect(hotels.map(hotel => hotelSchema.parse(hotel).id).slice(0, 4)).toEqual([
      'town-krakow-old-town-backpacker',
      'town-krakow-old-town-comfort',
      'town-krakow-old-town-luxury',
      'town-beyoglu-backpacker',
    ]);
    expect(new Set(hotels.map(hotel => hotel.id)).size).toBe(9);
    expect(hotels.every(hotel => hotel.sample && hotel.name.startsWith('Sample '))).toBe(true);
  });

  it('stay as they are when another district goes', () => {
    expect(sampleHotels({ ...city, districts: city.districts.slice(1) })).toEqual(hotels.slice(3));
  });
});

describe('filters', () => {
  const rates = { base: 'EUR', date: '2027-03-01', rates: { NOK: 10 } };
  const rooms = [
    { id: 'single', name: 'Single', sleeps: 1, nightlyPrice: 90 },
    { id: 'double', name: 'Double', sleeps: 2, nightlyPrice: 120 },
    { id: 'family', name: 'Family', sleeps: 4, nightlyPrice: 180 },
  ];
  const hotel = { style: 'comfort', currency: 'EUR', rooms } as Hotel;

  function roomsFor(settings: Partial<Plan>, lifted = {}) {
    const stays = [{ id: 'stay', cityId: 'town', days: emptyDays(10) }];
    const plan = { title: 'Trip', startDate: null, stays, setAside: [], ...settings };
    const filters = liftFilters(hotelFiltersOf(plan, 'EUR'), lifted);
    return filterHotels([hotel], filters, rates).flatMap(kept => kept.rooms.map(room => room.id));
  }

  it('keep a room whose share is at most 60% of the daily budget', () => {
    expect(roomsFor({ budgetPerPerson: 1000 })).toEqual(['double']);
    expect(roomsFor({ budgetPerPerson: 999 })).toEqual([]);
    expect(roomsFor({ budgetPerPerson: 10_000, currency: 'NOK' })).toEqual(['double']);
  });

  it('share whole rooms among the party', () => {
    expect(roomsFor({ budgetPerPerson: 1000, travellers: 3 })).toEqual(['family']);
    expect(roomsFor({ travellers: 1 })).toEqual(['single', 'double', 'family']);
  });

  it('can each be lifted', () => {
    const picky = { style: 'luxury', budgetPerPerson: 1000 } as const;
    expect(roomsFor(picky, { anyPrice: true })).toEqual([]);
    expect(roomsFor(picky, { anyStyle: true })).toEqual(['double']);
  });
});
