import type { Catalog } from '../../catalog';
import type { Visit } from '../../schedule';
import { travelWith } from './legs';
import { withAttraction, withoutVisit } from './placing';
import { isAdded, type Sketch } from './sketch';

const MOST_ROUNDS = 4;
/** A day with less to see than this feels empty. */
const THIN_DAY_MINUTES = 240;
const THIN_MINUTE_COST = 0.2;
const DAYLIGHT_ENDS = 18 * 60;

function thinness({ base, visits }: Sketch): number {
  const wanted = Math.min(THIN_DAY_MINUTES, (DAYLIGHT_ENDS - base.start) / 2);
  const byDay = visits.reduce((sum, visit) => sum + (visit.evening ? 0 : visit.minutes), 0);
  return Math.max(0, wanted - byDay) * THIN_MINUTE_COST;
}

const burden = (sketch: Sketch): number => sketch.cost + thinness(sketch);

function exchanged(
  sketch: Sketch,
  out: Visit | undefined,
  coming: Visit | undefined,
  catalog: Catalog,
): Sketch | null {
  const rest = out ? withoutVisit(sketch, out) : sketch;
  return rest && coming?.attraction ? withAttraction(rest, coming.attraction, catalog) : rest;
}

/** The first move or swap of added stops that makes the two days better, or null. */
function trade(first: Sketch, second: Sketch, catalog: Catalog): [Sketch, Sketch] | null {
  const choices = ({ base, visits }: Sketch): (Visit | undefined)[] => [
    undefined,
    ...visits.filter(visit => isAdded(base, visit.stop)),
  ];
  const before = burden(first) + burden(second);
  const travelToBeat =
    travelWith(first.visits) + travelWith(second.visits) + thinness(first) + thinness(second);
  const secondChoices = choices(second);
  for (const given of choices(first)) {
    for (const taken of secondChoices) {
      const travel =
        travelWith(first.visits, given, taken?.point) +
        travelWith(second.visits, taken, given?.point);
      if ((given || taken) && travel < travelToBeat) {
        const one = exchanged(first, given, taken, catalog);
        const other = one?.visits.length && exchanged(second, taken, given, catalog);
        if (one && other && other.visits.length > 0 && burden(one) + burden(other) < before - 1) {
          return [one, other];
        }
      }
    }
  }
  return null;
}

/** Trades added stops between a city's days while that saves travel or fills out a thin day. */
export function tighten(sketches: readonly Sketch[], catalog: Catalog): Sketch[] {
  const days = [...sketches];
  let unsettled = new Set(days.keys());
  for (let round = 0; round < MOST_ROUNDS && unsettled.size > 0; round++) {
    const changed = new Set<number>();
    for (let a = 0; a < days.length; a++) {
      for (let b = a + 1; b < days.length; b++) {
        const bothInUse = days[a]!.visits.length > 0 && days[b]!.visits.length > 0;
        const worthTrying = bothInUse && (unsettled.has(a) || unsettled.has(b));
        let better = worthTrying ? trade(days[a]!, days[b]!, catalog) : null;
        while (better) {
          [days[a], days[b]] = better;
          changed.add(a).add(b);
          better = trade(better[0], better[1], catalog);
        }
      }
    }
    unsettled = changed;
  }
  return days;
}
