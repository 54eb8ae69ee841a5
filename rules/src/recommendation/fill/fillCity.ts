import type { Catalog } from '../../catalog';
import type { City } from '../../contract';
import type { TimedDay } from '../../schedule';
import { WORTHWHILE, type Wish } from './appeal';
import { legMinutes, minutesFrom } from './legs';
import { inBestOrder, withAttraction } from './placing';
import { untouched, type Sketch } from './sketch';
import { tighten } from './tighten';
import { sameness } from './variety';

const APPEAL_PER_MINUTE = 0.12;
/** Visits that make a pleasant day, for judging how many days a city's wishes need. */
export const EASY_DAY_MINUTES = 330;
const ANCHOR_SPACING_MINUTES = 30;
const EXCURSION_MINUTES = 40;
const ANCHOR_APPEAL = { mustSee: 3, hourOfVisit: 0.5 };

interface Filling {
  city: City;
  catalog: Catalog;
  days: Sketch[];
  wishes: Set<Wish>;
  /** What has been tried on a sketch and did not fit. */
  misfits: WeakMap<Sketch, Set<Wish>>;
}

/** How good it would be to add a wish to a day; null rules it out. */
type Rating = (wish: Wish, day: Sketch) => number | null;

/** Adds the best rated wish that fits its day, and says whether there was one. */
function addBest(filling: Filling, rate: Rating): boolean {
  const { days, wishes, misfits, catalog } = filling;
  const options: { wish: Wish; at: number; rating: number }[] = [];
  days.forEach((day, at) => {
    const tried = misfits.get(day);
    for (const wish of wishes) {
      const rating = tried?.has(wish) ? null : rate(wish, day);
      if (rating !== null && rating > -Infinity) {
        options.push({ wish, at, rating });
      }
    }
  });
  for (const { wish, at } of options.sort((a, b) => b.rating - a.rating)) {
    const day = days[at]!;
    const fuller = withAttraction(day, wish.attraction, catalog);
    if (fuller) {
      days[at] = fuller;
      return wishes.delete(wish);
    }
    misfits.set(day, (misfits.get(day) ?? new Set<Wish>()).add(wish));
  }
  return false;
}

const isEmpty = (day: Sketch): boolean => day.visits.length === 0;
const followsJourney = (day: Sketch): boolean => day.base.journeyMinutes > 0;

/** Starts an empty day with a sight to build it around, away from those of the other days. */
function anchorDay(filling: Filling, day: Sketch): boolean {
  const planned = filling.days.flatMap(other => other.visits);
  return addBest(filling, ({ attraction, appeal, mustSee }, other) => {
    if (other !== day) {
      return null;
    }
    const fromCentre = legMinutes(filling.city, attraction);
    if (followsJourney(day)) {
      return fromCentre > EXCURSION_MINUTES ? null : appeal - fromCentre * APPEAL_PER_MINUTE;
    }
    const apart = Math.min(minutesFrom(planned, attraction) ?? 0, ANCHOR_SPACING_MINUTES);
    const outOfTown = Math.max(0, fromCentre - EXCURSION_MINUTES);
    return attraction.evening
      ? null
      : appeal +
          (apart - outOfTown / 2) * APPEAL_PER_MINUTE +
          (mustSee ? ANCHOR_APPEAL.mustSee : 0) +
          (attraction.visitMinutes / 60) * ANCHOR_APPEAL.hourOfVisit;
  });
}

function addWhileAnyFits(filling: Filling, accepts: (wish: Wish, rating: number) => boolean): void {
  const rate: Rating = (wish, day) => {
    if (isEmpty(day)) {
      return null;
    }
    const { attraction, appeal } = wish;
    const travel = minutesFrom(day.visits, attraction) ?? legMinutes(filling.city, attraction);
    // People go out for the evening wherever the day has ended.
    const detour = attraction.evening ? travel / 2 : travel;
    const rating = appeal - detour * APPEAL_PER_MINUTE - sameness(attraction, day.visits);
    return accepts(wish, rating) ? rating : null;
  };
  while (addBest(filling, rate)) {
    // Each turn takes one wish off the list.
  }
}

function anchorDays(filling: Filling): void {
  let minutes = 0;
  for (const { attraction } of filling.wishes) {
    minutes += attraction.evening ? 0 : attraction.visitMinutes;
  }
  const inUse: Sketch[] = [];
  for (const day of filling.days) {
    if (minutes > 0 && isEmpty(day)) {
      inUse.push(day);
    }
    minutes -= Math.max(0, EASY_DAY_MINUTES - day.minutes - day.base.journeyMinutes);
  }
  // Whole days choose first, so that the great sights are not squeezed in after a journey.
  inUse.sort((a, b) => Number(followsJourney(a)) - Number(followsJourney(b)));
  inUse.forEach(day => anchorDay(filling, day));
}

/**
 * Shares a city's wishes among its days. Must-sees go in first, wherever they lie, unless the city
 * `hasOtherDays` still empty, on which they could be seen with less travel.
 */
export function fillCity(
  city: City,
  days: readonly TimedDay[],
  wishes: readonly Wish[],
  hasOtherDays: boolean,
  catalog: Catalog,
): Sketch[] {
  const filling: Filling = {
    city,
    catalog,
    days: days.map(untouched),
    wishes: new Set(wishes),
    misfits: new WeakMap(),
  };
  const rearrange = (): void => {
    filling.days = tighten(filling.days, catalog);
  };
  const addMustSees = (): void => addWhileAnyFits(filling, wish => wish.mustSee && !hasOtherDays);
  const addNearby = (): void => addWhileAnyFits(filling, (_, rating) => rating >= WORTHWHILE / 2);

  anchorDays(filling);
  addMustSees();
  rearrange();
  addMustSees();
  addNearby();
  for (const day of filling.days.filter(isEmpty)) {
    if (anchorDay(filling, day)) {
      addNearby();
    }
  }
  rearrange();
  addNearby();
  return filling.days.map(inBestOrder);
}
