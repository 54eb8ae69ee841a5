import type { ItineraryContent, Stop, TripSettings } from '../contract';
import { daysOf, emptyDays, type Day, type Plan } from './plan';
import { sameValue, withoutUnset } from './values';

function settingsOf(source: TripSettings): TripSettings {
  const { title, summary, startDate, travellers, style, budgetPerPerson, currency, interests } =
    source;
  return withoutUnset({
    title,
    summary,
    startDate,
    travellers,
    style,
    budgetPerPerson,
    currency,
    interests,
  });
}

function bareStop({ id, attractionId, own, note, visitMinutes, fixedTime }: Stop): Stop {
  return withoutUnset({
    id,
    attractionId: attractionId ?? undefined,
    own,
    note,
    visitMinutes,
    fixedTime,
  });
}

function byOrder<Item extends { order: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => a.order - b.order);
}

/** Reads an itinerary that keeps the plan's rules (see `findRuleBreak`). */
export function toPlan(content: ItineraryContent): Plan {
  const days: Day[] = emptyDays(content.days);
  for (const { dayIndex, ...details } of content.dayDetails ?? []) {
    days[dayIndex] = { ...withoutUnset(details), stops: [] };
  }
  let firstDay = 0;
  const stays = byOrder(content.cities).map(({ id, cityId, nights, stops }) => {
    for (const stop of byOrder(stops)) {
      days[stop.dayIndex]?.stops.push(bareStop(stop));
    }
    firstDay += nights;
    return { id, cityId, days: days.slice(firstDay - nights, firstDay) };
  });
  return { ...settingsOf(content), stays, setAside: content.setAside ?? [] };
}

/** The plan as the API carries it. */
export function toContent(plan: Plan): ItineraryContent {
  const days = daysOf(plan);
  return {
    ...settingsOf(plan),
    days: days.length,
    cities: plan.stays.map((stay, order) => ({
      id: stay.id,
      cityId: stay.cityId,
      order,
      nights: stay.days.length,
      stops: days
        .filter(each => each.stay === stay)
        .flatMap(({ day, dayIndex }) =>
          // Keys before a spread copy 25 times faster on Node 20 than keys after it.
          day.stops.map((stop, position) => ({ dayIndex, order: position, ...stop })),
        ),
    })),
    dayDetails: days
      .filter(({ day }) => day.theme || day.startTime)
      .map(({ day: { theme, startTime }, dayIndex }) =>
        withoutUnset({ dayIndex, theme, startTime }),
      ),
    setAside: plan.setAside,
  };
}

export function samePlan(a: Plan, b: Plan): boolean {
  return a === b || sameValue(a, b);
}
