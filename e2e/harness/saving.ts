import { randomUUID } from 'node:crypto';
import { expect, type APIRequestContext, type Locator, type Page } from '@playwright/test';
import type { Itinerary } from '@trip-planner/rules';
import type { TestAccount } from './accounts';

export const ROME_IN_3_DAYS = 'b1832713-b310-439f-b221-b775d6d94e1f';

export const SESSION_KEY = 'trip-planner.session';

const STOPS = [
  ['pantheon', 'trevi-fountain', 'spanish-steps', 'piazza-navona'],
  ['colosseum', 'roman-forum', 'castel-sant-angelo'],
];

/** Opens `path` on a phone where this account has already signed in. */
export async function openAs(page: Page, account: TestAccount, path: string): Promise<void> {
  const { sessionToken, refreshToken, user } = account;
  await page.addInitScript(
    ([key, session]) =>
      window === window.top && localStorage.setItem(key, localStorage.getItem(key) ?? session),
    [SESSION_KEY, JSON.stringify({ sessionToken, refreshToken, user })] as const,
  );
  await page.goto(path);
}

/** Screens under the top one stay in the page, so only what shows counts. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).tap();
}

export async function removeStop(page: Page, name: string): Promise<void> {
  await button(page, `Options for ${name}`).tap();
  await button(page, /^Remove/).tap();
  await expect(page.getByLabel(`Drag ${name}`)).toBeHidden();
}

/** Two days in Rome with seven stops, the last of them Castel Sant'Angelo. */
export async function saveTripByApi(
  request: APIRequestContext,
  { headers }: TestAccount,
): Promise<Itinerary> {
  const stops = STOPS.flatMap((day, dayIndex) =>
    day.map((name, order) => ({ id: randomUUID(), attractionId: `rome-${name}`, dayIndex, order })),
  );
  const cities = [{ id: randomUUID(), cityId: 'rome', order: 0, nights: 2, stops }];
  const data = {
    id: randomUUID(),
    title: 'Roman holiday',
    startDate: '2027-05-04',
    days: 2,
    cities,
  };
  const reply = await request.post('/itineraries', { headers, data });
  await expect(reply).toBeOK();
  return reply.json();
}

export async function stopsOnServer(
  request: APIRequestContext,
  { headers }: TestAccount,
  id: string,
): Promise<unknown[]> {
  const { cities }: Itinerary = await (await request.get(`/itineraries/${id}`, { headers })).json();
  return cities.flatMap(city => city.stops.map(stop => stop.attractionId));
}
