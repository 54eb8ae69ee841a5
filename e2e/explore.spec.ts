import { cutNetwork, expect, restoreNetwork, signUpByApi, test } from './harness';
import { button, openAs, openTab, saveTripByApi, shown } from './harness/saving';

test('a trip found by words, country and interest is copied to my trips', async ({
  page,
  request,
}) => {
  const chip = (name: string) => page.getByRole('checkbox', { name, exact: true });
  await openAs(page, await signUpByApi(request), '/app/explore');
  await page.getByLabel('Search a city, country or trip').fill('atlantis');
  await button(page, 'Show all trips').tap();
  await expect(button(page, /^Rome in 3 days/)).toBeVisible();

  await button(page, 'Country').tap();
  await chip('Japan').tap();
  await chip('Food').tap();
  await expect(button(page, /^Tokyo in 4 days/)).toBeVisible();
  await expect(button(page, /^Rome in 3 days/)).toBeHidden();
  await page.getByLabel('Search a city, country or trip').fill('KYOTO');
  await expect(button(page, /^Tokyo in 4 days/)).toBeHidden();

  await button(page, /^Kyoto in 3 days/).tap();
  await button(page, 'Copy to my trips').tap();
  await expect(shown(page, /^Saved$/)).toBeVisible();
  await button(page, 'Back').tap();
  await openTab(page, 'Dashboard');
  await expect(shown(page, 'My trips')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Kyoto in 3 days/ })).toHaveCount(1);
});

test('community trips go on past the first page', async ({ page, request }) => {
  const author = await signUpByApi(request);
  const { headers } = author;
  for (let number = 1; number <= 31; number++) {
    const trip = await saveTripByApi(request, author);
    const path = `/itineraries/${trip.id}`;
    await request.put(path, { headers, data: { ...trip, title: `Stroll ${number}.` } });
    await request.put(`${path}/visibility`, { headers, data: { visibility: 'public' } });
  }
  await page.goto('/app/');
  await button(page, 'See all: From the community').tap();
  await expect(page.getByRole('checkbox', { name: 'Community' })).toBeChecked();
  await expect(async () => {
    await button(page, /^Stroll/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(button(page, /^Stroll 1\./)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await request.delete('/me', { headers });
});

test('offline, Explore says so and then comes back by itself', async ({ page }) => {
  await page.goto('/app/explore');
  await expect(button(page, /^Rome in 3 days/)).toBeVisible();
  await cutNetwork(page);
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(button(page, /^Rome in 3 days/)).toBeHidden();
  await restoreNetwork(page);
  await expect(button(page, /^Rome in 3 days/)).toBeVisible();
});
