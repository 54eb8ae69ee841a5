import { CATALOG, edited, idOf, namesByDay, planOf, stopAt } from '../../testing/places';
import { createScheduler, restoreStop } from '../schedule';
import { comparePlans, stopName } from '.';

const original = planOf({ rome: ['A B C D', 'E F'], florence: ['G H'] });
const after = (...edits) => edited(original, { type: 'batch', name: 'several', edits });
const remove = name => ({ type: 'removeStop', stopId: idOf(original, name) });

function summary(plan) {
  const { added, removed, moved } = comparePlans(original, plan);
  return [added, removed, moved.map(({ to }) => to)].map(places =>
    places.map(({ stop }) => stopName(stop, CATALOG)).join(''),
  );
}

it('lists what was added, removed and moved, and not the stops that only made way', () => {
  const plan = after(
    { type: 'addStop', stop: stopAt('P'), dayIndex: 0, position: 0 },
    remove('F'),
    { type: 'moveStop', stopId: idOf(original, 'D'), dayIndex: 0, position: 0 },
    { type: 'moveStop', stopId: idOf(original, 'A'), dayIndex: 1 },
  );
  expect(summary(plan)).toEqual(['P', 'F', 'DA']);
});

it('sees no change in a longer stay, or in a stop that was removed and added again', () => {
  const plan = after({ type: 'setNights', stayId: original.stays[0].id, nights: 3 }, remove('B'), {
    type: 'addStop',
    stop: stopAt('B'),
    dayIndex: 0,
    position: 1,
  });
  expect(summary(plan)).toEqual(['', '', '']);
});

it('brings a stop back among its old neighbours, from "Set aside" too', () => {
  const start = after(
    remove('B'),
    { type: 'setAside', stopId: idOf(original, 'C') },
    { type: 'swapDays', dayIndex: 0, otherDayIndex: 1 },
  );
  const restored = comparePlans(original, start)
    .removed.reverse()
    .reduce(
      (plan, place) => edited(plan, restoreStop(original, place, plan, createScheduler(CATALOG))),
      start,
    );
  expect(namesByDay(restored)).toEqual(['E F', 'A B C D', 'G H']);
  expect(restored.setAside).toEqual([]);
});
