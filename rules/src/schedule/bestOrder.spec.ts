import fc from 'fast-check';
import { catalogWith, edited, idOf, namesByDay, place, planOf, weekly } from '../../testing/places';
import { bestVisitOrder, createScheduler, findBetterOrder, routeScore } from '.';
import { followRoute } from './route';

function best(plan, ...extras) {
  const catalog = catalogWith(...extras);
  const better = findBetterOrder(createScheduler(catalog).time(plan)[0]);
  return better && namesByDay(edited(plan, better.edit, catalog), catalog)[0];
}

it('straightens a zigzag, and leaves a best order alone', () => {
  expect(['A B C D', 'D C B A']).toContain(best(planOf({ rome: ['A C B D'] })));
  expect(best(planOf({ rome: ['D C B A'] }))).toBeNull();
});

it('takes a longer way to meet an open door', () => {
  const early = place('C', { lat: 41.906, openingTable: weekly('09:00-10:00') });
  expect(best(planOf({ rome: ['A C D'] }), early)).toBe('C D A');
});

it('case 10: keeps fixed times, lunch at midday and dinner in the evening', () => {
  const plan = planOf({ rome: ['Dinner Lunch D A C'] });
  expect(best(plan)).toMatch(/^(\w )+Lunch.* Dinner$/);
  const late = planOf({ rome: ['A C D B'] });
  expect(
    best(
      edited(late, {
        type: 'changeStop',
        stopId: idOf(late, 'B'),
        changes: { fixedTime: '20:00' },
      }),
    ),
  ).toBe('D C A B');
});

it('starts from a given point', () => {
  const hotel = { lat: 41.92, lon: 12.48 };
  const [day] = createScheduler(catalogWith(), () => hotel).time(planOf({ rome: ['A B C'] }));
  expect(findBetterOrder(day).route.steps.map(step => step.visit.attraction.name)).toEqual([
    'C',
    'B',
    'A',
  ]);
});

const THOROUGH = Boolean(process.env.THOROUGH);

function leastScore(chosen, left, start, origin) {
  return left.length === 0
    ? routeScore(followRoute(chosen, start, origin))
    : Math.min(
        ...left.map(next =>
          leastScore(
            [...chosen, next],
            left.filter(visit => visit !== next),
            start,
            origin,
          ),
        ),
      );
}

it(
  'equals brute force on 1,000 random days with opening hours',
  () => {
    const rarely = arbitrary =>
      fc.oneof({ weight: 6, arbitrary: fc.constant(null) }, { weight: 1, arbitrary });
    const between = (min, max, step) =>
      fc.integer({ min: min / step, max: max / step }).map(steps => steps * step);
    const point = fc.record({
      lat: between(0, 400, 1).map(n => 41.9 + n / 1e4),
      lon: between(0, 400, 1).map(n => 12.4 + n / 1e4),
    });
    const range = fc
      .tuple(between(420, 900, 30), between(120, 600, 30))
      .map(([open, length]) => [open, open + length]);
    const doors = fc.oneof(
      { weight: 6, arbitrary: range.map(each => [each]) },
      {
        weight: 2,
        arbitrary: fc.constantFrom(
          null,
          [],
          [
            [540, 750],
            [930, 1140],
          ],
          [[1080, 1560]],
        ),
      },
    );
    const visit = fc
      .record({
        point,
        doors,
        minutes: between(15, 120, 15),
        fixedTime: rarely(between(540, 1260, 30)),
        sort: rarely(fc.constantFrom('lunch', 'evening', 'nowhere')),
      })
      .map(({ sort, ...rest }) => ({
        ...rest,
        ...((sort === 'lunch' || sort === 'nowhere') && { point: undefined, doors: null }),
        lunch: sort === 'lunch' && rest.fixedTime === null,
        evening: rest.fixedTime === null ? sort === 'evening' : rest.fixedTime >= 1020,
      }));
    const days = fc.sample(
      fc.record({
        visits: fc.array(visit, { minLength: 8, maxLength: 8 }),
        origin: fc.option(point, { nil: undefined, freq: 2 }),
      }),
      { seed: 3, numRuns: 1000, unbiased: true },
    );

    days.forEach(({ visits: all, origin }, at) => {
      // Eight stops have 40,320 orders, so only a thorough run makes every day full.
      const visits = all.slice(
        0,
        THOROUGH || at % 200 === 0 ? 8 : at % 40 === 0 ? 7 : 3 + (at % 4),
      );
      const order = bestVisitOrder(visits, 540, origin);
      expect(new Set(order)).toEqual(new Set(visits));
      expect(routeScore(followRoute(order, 540, origin))).toBe(leastScore([], visits, 540, origin));
    });
  },
  THOROUGH ? 3_600_000 : 120_000,
);
