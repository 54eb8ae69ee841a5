import { cityName, type Catalog } from '../catalog';
import { LIMITS } from '../contract';
import { countOf } from '../wording';
import type { EditResult, StayEdit } from './edit';
import { daysOf, emptyDays, type Plan, type Stay } from './plan';
import { applied, inserted, refuse } from './results';
import { NEEDS_A_NIGHT, TRIP_LENGTH_RULE } from './ruleBreak';

const NO_SUCH_CITY = refuse('That city is no longer in the trip.');

/** A shorter stay gives up its empty days first, and then its last ones. */
function resized(stay: Stay, nights: number): Stay {
  if (nights === stay.days.length) {
    return stay;
  }
  const days = [...stay.days, ...emptyDays(Math.max(0, nights - stay.days.length))];
  while (days.length > nights) {
    const lastEmpty = days.map(day => day.stops.length).lastIndexOf(0);
    days.splice(lastEmpty === -1 ? days.length - 1 : lastEmpty, 1);
  }
  return { ...stay, days };
}

function withNights(stays: readonly Stay[], target: Stay, change: number): Stay[] {
  return stays.map(stay =>
    stay.id === target.id ? resized(stay, stay.days.length + change) : stay,
  );
}

/** Takes nights one at a time from the stay that `pick` names, or null if too few can be spared. */
function takeNights(
  stays: Stay[],
  count: number,
  pick: (spare: Stay[]) => Stay | undefined,
): Stay[] | null {
  let shorter = stays;
  for (let taken = 0; taken < count; taken++) {
    const giver = pick(shorter.filter(stay => stay.days.length > 1));
    if (!giver) {
      return null;
    }
    shorter = withNights(shorter, giver, -1);
  }
  return shorter;
}

const longest = (stays: Stay[]): Stay | undefined =>
  stays.sort((a, b) => b.days.length - a.days.length)[0];
const last = (stays: Stay[]): Stay | undefined => stays[stays.length - 1];

/** "Rome in 3 days" stays true when the trip becomes 4. */
function retitled(title: string, daysBefore: number, days: number): string {
  const changed = title.replace(
    new RegExp(`\\b${countOf(daysBefore, 'day')}\\b`),
    countOf(days, 'day'),
  );
  return changed.length > LIMITS.titleLength ? title : changed;
}

/** Every change of stays ends here, so that no stop is dropped along with its day. */
function withStays(plan: Plan, stays: Stay[] | null, name: string): EditResult {
  if (!stays) {
    return refuse(NEEDS_A_NIGHT);
  }
  const kept = new Set(daysOf({ stays }).map(({ day }) => day));
  const displaced = daysOf(plan)
    .filter(({ day }) => !kept.has(day))
    .flatMap(({ day, stay }) => day.stops.map(stop => ({ ...stop, cityId: stay.cityId })));
  const setAside = displaced.length > 0 ? [...plan.setAside, ...displaced] : plan.setAside;
  const title = retitled(plan.title, daysOf(plan).length, daysOf({ stays }).length);
  return applied({ ...plan, title, stays, setAside }, name, displaced.length);
}

function isTripLength(days: number): boolean {
  return Number.isInteger(days) && days >= 1 && days <= LIMITS.tripDays;
}

function addCity(
  plan: Plan,
  edit: Extract<StayEdit, { type: 'addCity' }>,
  catalog: Catalog,
): EditResult {
  const { stayId: id, cityId, nights, position } = edit;
  const lengthens = edit.nightsFrom === 'longerTrip';
  if (!catalog.city(cityId)) {
    return refuse(`There is no city "${cityId}".`);
  }
  if (nights < 1) {
    return refuse(NEEDS_A_NIGHT);
  }
  if (!isTripLength(nights + (lengthens ? daysOf(plan).length : 0))) {
    return refuse(TRIP_LENGTH_RULE);
  }
  const others = lengthens ? plan.stays : takeNights(plan.stays, nights, longest);
  const stays = others && inserted(others, { id, cityId, days: emptyDays(nights) }, position);
  return withStays(plan, stays, `add ${cityName(cityId, catalog)}`);
}

function removeCity(plan: Plan, stay: Stay, name: string): EditResult {
  const at = plan.stays.indexOf(stay);
  const before = plan.stays[at - 1];
  const after = plan.stays[at + 1];
  const heir = before ?? after;
  if (!heir) {
    return refuse('A trip needs at least one city, so the last one cannot be removed.');
  }
  // Rome, Florence, Rome without Florence is one stay in Rome.
  const rejoined = before && before.cityId === after?.cityId ? after : undefined;
  const days = [...heir.days, ...emptyDays(stay.days.length), ...(rejoined?.days ?? [])];
  const stays = plan.stays
    .filter(each => each !== stay && each !== rejoined)
    .map(each => (each === heir ? { ...heir, days } : each));
  return withStays(plan, stays, `remove ${name}`);
}

function setLength(plan: Plan, days: number): EditResult {
  if (!isTripLength(days)) {
    return refuse(TRIP_LENGTH_RULE);
  }
  const change = days - daysOf(plan).length;
  const lastStay = last(plan.stays);
  const stays =
    change > 0 && lastStay
      ? withNights(plan.stays, lastStay, change)
      : takeNights(plan.stays, -change, last);
  return withStays(plan, stays, `change to ${countOf(days, 'day')}`);
}

function setNights(plan: Plan, stay: Stay, nights: number, name: string): EditResult {
  const change = nights - stay.days.length;
  if (!isTripLength(daysOf(plan).length + change) && nights >= 1) {
    return refuse(TRIP_LENGTH_RULE);
  }
  const stays = nights >= 1 ? withNights(plan.stays, stay, change) : null;
  return withStays(plan, stays, `${countOf(nights, 'night')} in ${name}`);
}

export function applyStayEdit(plan: Plan, edit: StayEdit, catalog: Catalog): EditResult {
  if (edit.type === 'addCity') {
    return addCity(plan, edit, catalog);
  }
  if (edit.type === 'setLength') {
    return setLength(plan, edit.days);
  }
  const stayId = edit.type === 'moveNight' ? edit.toStayId : edit.stayId;
  const stay = plan.stays.find(({ id }) => id === stayId);
  if (!stay) {
    return NO_SUCH_CITY;
  }
  const name = cityName(stay.cityId, catalog);
  switch (edit.type) {
    case 'removeCity':
      return removeCity(plan, stay, name);
    case 'moveCity': {
      const others = plan.stays.filter(each => each !== stay);
      return withStays(plan, inserted(others, stay, edit.position), `move ${name}`);
    }
    case 'setNights':
      return setNights(plan, stay, edit.nights, name);
    case 'moveNight': {
      const longer = withNights(plan.stays, stay, 1);
      const stays = takeNights(longer, 1, spare => spare.find(({ id }) => id === edit.fromStayId));
      return withStays(plan, stays, `give a night to ${name}`);
    }
  }
}
