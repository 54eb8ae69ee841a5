import type { Catalog } from '../catalog';
import { stopSchema, type Stop } from '../contract';
import type { EditResult, Refusal, StopEdit } from './edit';
import { minutesOf, nearestDayWithRoom, passedLimit } from './limits';
import { daysOf, findStop, stopMinutes, stopName, type Plan, type StopPlace } from './plan';
import { applied, inserted, NO_SUCH_DAY, refuse, withDay } from './results';
import { misplacedStop } from './ruleBreak';
import { withoutUnset } from './values';

function without(plan: Plan, { stop, dayIndex }: StopPlace): Plan {
  const others = <Item extends Stop>(stops: Item[]): Item[] =>
    stops.filter(({ id }) => id !== stop.id);
  return dayIndex === null
    ? { ...plan, setAside: others(plan.setAside) }
    : withDay(plan, dayIndex, day => ({ ...day, stops: others(day.stops) }));
}

function put(plan: Plan, to: Omit<StopPlace, 'position'>, position?: number): Plan {
  const { stop, cityId, dayIndex } = to;
  return dayIndex === null
    ? { ...plan, setAside: inserted(plan.setAside, { ...stop, cityId }, position) }
    : withDay(plan, dayIndex, day => ({ ...day, stops: inserted(day.stops, stop, position) }));
}

function refuseStop(stop: Stop, cityId: string, catalog: Catalog): Refusal | null {
  const problem =
    stopSchema.safeParse(stop).error?.issues[0]?.message ?? misplacedStop(stop, cityId, catalog);
  return problem ? refuse(problem) : null;
}

function refuseOverLimit(
  plan: Plan,
  dayIndex: number,
  stop: Stop,
  catalog: Catalog,
): Refusal | null {
  const others = daysOf(plan)[dayIndex]?.day.stops.filter(({ id }) => id !== stop.id) ?? [];
  const passed = passedLimit(dayIndex, others.length + 1, minutesOf([...others, stop], catalog));
  return passed
    ? { ...refuse(passed), dayWithRoom: nearestDayWithRoom(plan, dayIndex, stop, catalog) }
    : null;
}

function add(
  plan: Plan,
  edit: Extract<StopEdit, { type: 'addStop' | 'addAside' }>,
  catalog: Catalog,
): EditResult {
  const { stop } = edit;
  const name = `add ${stopName(stop, catalog)}`;
  if (findStop(plan, stop.id)) {
    return refuse('That stop is already in the trip.');
  }
  if (edit.type === 'addAside') {
    const place = { stop, cityId: edit.cityId, dayIndex: null };
    return refuseStop(stop, edit.cityId, catalog) ?? applied(put(plan, place), name);
  }
  const { dayIndex, position } = edit;
  const cityId = daysOf(plan)[dayIndex]?.stay.cityId;
  if (!cityId) {
    return NO_SUCH_DAY;
  }
  return (
    refuseStop(stop, cityId, catalog) ??
    refuseOverLimit(plan, dayIndex, stop, catalog) ??
    applied(put(plan, { stop, cityId, dayIndex }, position), name)
  );
}

function move(
  plan: Plan,
  from: StopPlace,
  dayIndex: number,
  position: number | undefined,
  catalog: Catalog,
): EditResult {
  const { stop } = from;
  const cityId = daysOf(plan)[dayIndex]?.stay.cityId;
  if (!cityId) {
    return NO_SUCH_DAY;
  }
  // Reordering adds no minutes, so it works even on a day that the catalogue pushed over its limit.
  const refusal =
    from.dayIndex === dayIndex
      ? null
      : (refuseStop(stop, cityId, catalog) ?? refuseOverLimit(plan, dayIndex, stop, catalog));
  return (
    refusal ??
    applied(
      put(without(plan, from), { stop, cityId, dayIndex }, position),
      `move ${stopName(stop, catalog)}`,
    )
  );
}

function exchange(
  plan: Plan,
  old: StopPlace,
  stop: Stop,
  name: string,
  catalog: Catalog,
): EditResult {
  const rest = without(plan, old);
  const addsNothing =
    stop.attractionId === old.stop.attractionId &&
    stopMinutes(stop, catalog) <= stopMinutes(old.stop, catalog);
  const overLimit =
    old.dayIndex === null || addsNothing
      ? null
      : refuseOverLimit(rest, old.dayIndex, stop, catalog);
  return (
    refuseStop(stop, old.cityId, catalog) ??
    (overLimit && refuse(overLimit.message)) ??
    applied(put(rest, { ...old, stop }, old.position), name)
  );
}

export function applyStopEdit(plan: Plan, edit: StopEdit, catalog: Catalog): EditResult {
  if (edit.type === 'addStop' || edit.type === 'addAside') {
    return add(plan, edit, catalog);
  }
  const place = findStop(plan, edit.stopId);
  if (!place) {
    return refuse('That stop is no longer in the trip.');
  }
  const name = stopName(place.stop, catalog);
  switch (edit.type) {
    case 'removeStop':
      return applied(without(plan, place), `remove ${name}`);
    case 'moveStop':
      return move(plan, place, edit.dayIndex, edit.position, catalog);
    case 'setAside':
      return applied(
        place.dayIndex === null ? plan : put(without(plan, place), { ...place, dayIndex: null }),
        `set aside ${name}`,
      );
    case 'replaceStop':
      return exchange(plan, place, edit.stop, `replace ${name}`, catalog);
    case 'changeStop':
      return exchange(
        plan,
        place,
        withoutUnset({ ...place.stop, ...edit.changes }),
        `change ${name}`,
        catalog,
      );
  }
}
