import fc from 'fast-check';
import { CATALOG, CITIES, nextId, planOf, stopAt } from '../../testing/places';
import { itineraryContentSchema } from '../contract';
import {
  applyEdit,
  daysOf,
  findRuleBreak,
  recordStep,
  redo,
  startHistory,
  stopsOf,
  toContent,
  toPlan,
  undo,
} from '.';

const pick = (items, roll) => items[roll % items.length];

/** Each makes an edit, valid or not, for the plan as it stands, from three random numbers. */
const MAKERS = [
  (plan, a, b, c) => {
    const { dayIndex, stay } = pick(daysOf(plan), a);
    return {
      type: 'addStop',
      stop: stopAt(pick([...'ABCDEFGH', 'Lunch'], b), stay.cityId),
      dayIndex,
      position: c % 9,
    };
  },
  (plan, a, b) => ({
    type: 'addAside',
    stop: stopAt('A', pick(CITIES, a).id),
    cityId: pick(CITIES, a + (b % 5 ? 0 : 1)).id,
  }),
  (plan, a) => ({ type: 'removeStop', stopId: pick(stopsOf(plan), a)?.stop.id }),
  (plan, a) => ({ type: 'setAside', stopId: pick(stopsOf(plan), a)?.stop.id }),
  (plan, a, b, c) => ({
    type: 'moveStop',
    stopId: pick(stopsOf(plan), a)?.stop.id,
    dayIndex: b % (daysOf(plan).length + 1),
    position: c % 9,
  }),
  (plan, a, b) => ({
    type: 'replaceStop',
    stopId: pick(stopsOf(plan), a)?.stop.id,
    stop: { ...stopAt('P'), visitMinutes: b % 400 },
  }),
  (plan, a, b, c) => ({
    type: 'changeStop',
    stopId: pick(stopsOf(plan), a)?.stop.id,
    changes: { visitMinutes: b % 700, fixedTime: pick(['10:00', '25:00', undefined], c) },
  }),
  (plan, a, b) => ({ type: 'swapDays', dayIndex: a % 8, otherDayIndex: b % 8 }),
  (plan, a, b) => {
    const { dayIndex, day } = pick(daysOf(plan), a);
    return {
      type: 'reorderDay',
      dayIndex,
      stopIds: day.stops
        .map(stop => stop.id)
        .reverse()
        .slice(b % 2),
    };
  },
  (plan, a, b) => ({
    type: 'changeDay',
    dayIndex: a % 8,
    changes: { startTime: pick(['08:00', 'soon', undefined], b) },
  }),
  (plan, a, b, c) => ({
    type: 'addCity',
    stayId: nextId(),
    cityId: pick(CITIES, a).id,
    nights: b % 6,
    nightsFrom: pick(['longestStay', 'longerTrip'], c),
    position: c % 4,
  }),
  (plan, a) => ({ type: 'removeCity', stayId: pick(plan.stays, a).id }),
  (plan, a, b) => ({ type: 'moveCity', stayId: pick(plan.stays, a).id, position: b % 4 }),
  (plan, a, b) => ({
    type: 'moveNight',
    fromStayId: pick(plan.stays, a).id,
    toStayId: pick(plan.stays, b).id,
  }),
  (plan, a, b) => ({ type: 'setNights', stayId: pick(plan.stays, a).id, nights: b % 12 }),
  (plan, a) => ({ type: 'setLength', days: a % 33 }),
  (plan, a) => ({ type: 'changeTrip', changes: { travellers: a % 11 } }),
];

const stopIds = plan =>
  stopsOf(plan)
    .map(({ stop }) => stop.id)
    .sort();

function expectedIds(plan, edit) {
  const leaves = edit.type === 'removeStop' || edit.type === 'replaceStop';
  return [
    ...stopIds(plan).filter(id => !leaves || id !== edit.stopId),
    ...(edit.stop ? [edit.stop.id] : []),
  ].sort();
}

it('keeps every rule, loses no stop and undoes to the start, through any run of edits', () => {
  const step = fc.tuple(fc.constantFrom(...MAKERS), fc.nat(9999), fc.nat(9999), fc.nat(9999));
  let taken = 0;
  fc.assert(
    fc.property(fc.array(step, { minLength: 10, maxLength: 40 }), steps => {
      const first = planOf({
        rome: ['A B C D E F G', 'H I', ''],
        florence: ['A B C D E F G H', 'I'],
      });
      let history = startHistory(first);
      for (const [make, ...rolls] of steps) {
        const edit = make(history.plan, ...rolls);
        const result = applyEdit(history.plan, edit, CATALOG);
        if (result.ok) {
          const sent = itineraryContentSchema.parse(
            JSON.parse(JSON.stringify(toContent(result.plan))),
          );
          expect(findRuleBreak(sent, CATALOG)).toBeNull();
          expect(toPlan(sent)).toEqual(result.plan);
          expect(stopIds(result.plan)).toEqual(expectedIds(history.plan, edit));
          history = recordStep(history, result);
          taken++;
        }
      }
      const undone = history.past.reduce(undo, history);
      expect(undone.plan).toBe(first);
      expect(undone.future.reduce(redo, undone).plan).toBe(history.plan);
    }),
    { seed: 2027, numRuns: 200 },
  );
  expect(taken).toBeGreaterThan(1500);
});
