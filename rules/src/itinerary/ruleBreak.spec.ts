import { CATALOG, planOf } from '../../testing/places';
import { findRuleBreak, toContent } from '.';

it.each([
  ['The nights add up to 3, but the trip has 4 days.', trip => (trip.days = 4)],
  ['Each city needs at least 1 night.', trip => (trip.cities[1].nights = 0)],
  ['A trip lasts from 1 to 30 days.', trip => (trip.days = 31)],
  ['A trip needs at least one city.', trip => (trip.cities = [])],
  ['There is no city "atlantis".', trip => (trip.cities[0].cityId = 'atlantis')],
  ['Two cities have the same order.', trip => (trip.cities[1].order = 0)],
  ['There is no attraction "rome-z".', trip => (trip.cities[0].stops[0].attractionId = 'rome-z')],
  ['A is not in Rome.', trip => (trip.cities[0].stops[0].attractionId = 'venice-a')],
  ['A is on day 3, which is not a day in Rome.', trip => (trip.cities[0].stops[0].dayIndex = 2)],
  ['Two stops on day 1 have the same order.', trip => (trip.cities[0].stops[1].order = 0)],
  [
    'Two cities or two stops have the same id.',
    ({ cities }) => (cities[1].stops[0].id = cities[0].stops[0].id),
  ],
  [
    'A stop is either an attraction or a place of your own.',
    trip => (trip.cities[0].stops[0].attractionId = null),
  ],
  [
    'Day 1 would hold 660 minutes of visits, and the limit is 600.',
    trip => (trip.cities[0].stops[0].visitMinutes = 600),
  ],
  [
    'Day details must each name a different day of the trip.',
    trip => (trip.dayDetails = [{ dayIndex: 3 }]),
  ],
])('says: %s', (message, spoil) => {
  const trip = toContent(planOf({ rome: ['A B', 'C'], florence: ['D'] }));
  expect(findRuleBreak(trip, CATALOG)).toBeNull();
  spoil(trip);
  expect(findRuleBreak(trip, CATALOG)).toBe(message);
});
