import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import { addDays, toContent, weekdayOf, type Plan } from '@trip-planner/rules';
import { signUpByApi, type TestAccount } from './accounts';
import { button } from './saving';

const midSeptember = `${new Date().getFullYear() + 1}-09-13`;
/** A Monday that is always ahead, and far from any holiday. */
export const MONDAY = addDays(midSeptember, -weekdayOf(midSeptember));

/** Days by city. A day lists attraction ids without their city: "pantheon trevi-fountain". */
export type TripOutline = Record<string, string[]>;

export function planFrom(outline: TripOutline, startDate = MONDAY): Plan {
  const stays = Object.entries(outline).map(([cityId, days]) => ({
    id: randomUUID(),
    cityId,
    days: days.map(day => ({
      stops: (day.match(/\S+/g) ?? []).map(name => ({
        id: randomUUID(),
        attractionId: `${cityId}-${name}`,
      })),
    })),
  }));
  return { title: 'A trip to edit', startDate, stays, setAside: [] };
}

export interface SharedTrip {
  id: string;
  shareToken: string;
  owner: TestAccount;
}

export async function shareTrip(page: Page, plan: Plan): Promise<SharedTrip> {
  const owner = await signUpByApi(page.request);
  const { headers } = owner;
  const id = randomUUID();
  await expect(
    await page.request.post('/itineraries', { headers, data: { id, ...toContent(plan) } }),
  ).toBeOK();
  const reply = await page.request.put(`/itineraries/${id}/visibility`, {
    headers,
    data: { visibility: 'public' },
  });
  return { id, owner, shareToken: (await reply.json()).shareToken };
}

/** The quickest way into the planner with a given plan: a guest's copy of a shared trip. */
export async function openPlanner(page: Page, plan: Plan): Promise<void> {
  await page.goto(`/app/share/${(await shareTrip(page, plan)).shareToken}`);
  await button(page, 'Edit').tap();
  await expect(page.getByTestId('set-aside')).toBeVisible();
}

/** The names on a day, counted from 1, of the planner or Itinerary Detail, whichever shows. */
export function stopsOn(page: Page, day: number | 'aside'): Locator {
  const list = page.getByTestId(day === 'aside' ? 'set-aside' : `day-${day}`);
  return list.filter({ visible: true }).getByTestId('place-name');
}

export function handleOf(page: Page, name: string): Locator {
  return page.getByLabel(`Drag ${name}`, { exact: true });
}

export function toast(page: Page): Locator {
  return page.getByTestId('toast');
}

export async function chooseForStop(
  page: Page,
  name: string,
  option: string | RegExp,
): Promise<void> {
  await button(page, `Options for ${name}`).tap();
  await page.getByRole('dialog').getByRole('button', { name: option, exact: true }).tap();
}

export async function raiseSheet(page: Page): Promise<void> {
  await button(page, 'Resize the sheet').tap();
  await expect
    .poll(async () => (await page.getByTestId('trip-heading').boundingBox())?.y)
    .toBeLessThan(86);
}
