import type { Catalog } from '../../catalog';
import type { City } from '../../contract';
import type { TimedDay, Visit } from '../../schedule';
import type { Wish } from './appeal';
import { withAttraction } from './placing';
import { untouched, type Sketch } from './sketch';

/** How good a wish would be on a day, judged quickly and hopefully; -Infinity rules it out. */
export type Hope = (wish: Wish, day: Sketch) => number;
/** How good it turned out, now that the day has been timed with it. */
export type Verdict = (wish: Wish, before: Sketch, after: Sketch) => number;

/** One city's days while they are being filled, and the wishes that are still waiting for one. */
export class Board {
  days: Sketch[];
  readonly waiting: Set<Wish>;
  private readonly trials = new WeakMap<Sketch, Map<Wish, Sketch | null>>();

  constructor(
    readonly city: City,
    days: readonly TimedDay[],
    private readonly wishes: readonly Wish[],
    readonly catalog: Catalog,
  ) {
    this.days = days.map(untouched);
    this.waiting = new Set(wishes);
  }

  /** Undefined for a stop that was there before. */
  wishOf(visit: Visit): Wish | undefined {
    return this.wishes.find(wish => wish.attraction === visit.attraction);
  }

  /** Adds the best wish that fits a day and is rated above `least`, and says whether there was one. */
  addBest(least: number, hopeOf: Hope, verdictOf?: Verdict): boolean {
    const options: { wish: Wish; at: number; hope: number }[] = [];
    this.days.forEach((day, at) => {
      const tried = this.trials.get(day);
      for (const wish of this.waiting) {
        const hope = tried?.get(wish) === null ? -Infinity : hopeOf(wish, day);
        if (hope > least) {
          options.push({ wish, at, hope });
        }
      }
    });
    let best: { wish: Wish; at: number; fuller: Sketch; rating: number } | undefined;
    for (const { wish, at, hope } of options.sort((a, b) => b.hope - a.hope)) {
      if (best && hope <= best.rating) {
        break;
      }
      const day = this.days[at]!;
      const fuller = this.tryOn(day, wish);
      const rating = fuller ? (verdictOf?.(wish, day, fuller) ?? hope) : least;
      if (fuller && rating > (best?.rating ?? least)) {
        best = { wish, at, fuller, rating };
      }
    }
    if (best) {
      this.days[best.at] = best.fuller;
      this.waiting.delete(best.wish);
    }
    return best !== undefined;
  }

  private tryOn(day: Sketch, wish: Wish): Sketch | null {
    const tried = this.trials.get(day) ?? new Map<Wish, Sketch | null>();
    if (!tried.has(wish)) {
      this.trials.set(day, tried.set(wish, withAttraction(day, wish.attraction, this.catalog)));
    }
    return tried.get(wish) ?? null;
  }
}
