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

interface Prospect {
  wish: Wish;
  hope: number;
}

interface Addition {
  wish: Wish;
  at: number;
  fuller: Sketch;
  rating: number;
}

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

  /** Starts an empty day with the most hopeful wish that fits it, and says whether there was one. */
  start(day: Sketch, hopeOf: Hope): boolean {
    const at = this.days.indexOf(day);
    for (const { wish } of this.prospectsOf(day, hopeOf)) {
      const started = withAttraction(day, wish.attraction, this.catalog);
      if (started) {
        this.days[at] = started;
        return this.waiting.delete(wish);
      }
    }
    return false;
  }

  /** Adds the best wish to its best day, again and again, while one is rated above `least`. */
  grow(least: number, hopeOf: Hope, verdictOf: Verdict): void {
    const prospects = this.days.map(day => this.prospectsOf(day, hopeOf));
    const bestFor = (at: number): Addition | undefined => {
      const day = this.days[at]!;
      let best: Addition | undefined;
      for (const { wish, hope } of prospects[at]!) {
        const toBeat = best?.rating ?? least;
        if (hope <= toBeat) {
          break;
        }
        const fuller = this.waiting.has(wish) ? this.tryOn(day, wish) : null;
        const rating = fuller ? verdictOf(wish, day, fuller) : -Infinity;
        best = fuller && rating > toBeat ? { wish, at, fuller, rating } : best;
      }
      return best;
    };

    let offers = this.days.flatMap((_, at) => bestFor(at) ?? []);
    while (offers.length > 0) {
      const { wish, at, fuller } = offers.reduce((a, b) => (b.rating > a.rating ? b : a));
      this.days[at] = fuller;
      this.waiting.delete(wish);
      prospects[at] = this.prospectsOf(fuller, hopeOf);
      // Only the days that wanted this wish need to choose again.
      offers = offers.flatMap(offer => (offer.wish === wish ? (bestFor(offer.at) ?? []) : offer));
    }
  }

  private prospectsOf(day: Sketch, hopeOf: Hope): Prospect[] {
    return [...this.waiting]
      .map(wish => ({ wish, hope: hopeOf(wish, day) }))
      .filter(({ hope }) => hope > -Infinity)
      .sort((a, b) => b.hope - a.hope);
  }

  private tryOn(day: Sketch, wish: Wish): Sketch | null {
    const tried = this.trials.get(day) ?? new Map<Wish, Sketch | null>();
    if (!tried.has(wish)) {
      this.trials.set(day, tried.set(wish, withAttraction(day, wish.attraction, this.catalog)));
    }
    return tried.get(wish) ?? null;
  }
}
