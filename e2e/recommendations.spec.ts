import type { Page } from '@playwright/test';
import { button, chip, cutNetwork, expect, field, pickDate, restoreNetwork, test } from './harness';

const begin = (page: Page) => button(page, 'Begin your journey').tap();

async function answer(page: Page, days: string, budget: string, interests = ['Beaches', 'Food']) {
  await field(page, 'Days').fill(days);
  await field(page, 'Budget per person').fill(budget);
  for (const interest of interests) {
    await chip(page, interest).tap();
  }
}

async function askFor(page: Page, days: string, budget: string) {
  await page.goto('/app/');
  await button(page, 'Plan a trip').tap();
  await answer(page, days, budget);
  await begin(page);
  await expect(page.getByTestId('option').first()).toBeVisible();
}

async function everyOptionName(page: Page) {
  await button(page, /^Show \d+ more$/).tap();
  await expect(button(page, /^Show \d+ more$/)).toBeHidden();
  return page.getByTestId('option-name').allInnerTexts();
}

const isGroup = (name: string) => name.includes(' and ');

test('acceptance 1: a guest gets single countries, sorted by score', async ({ page }) => {
  await askFor(page, '10', '1500');

  const names = await everyOptionName(page);
  expect(names.filter(name => !isGroup(name)).length).toBeGreaterThan(0);
  expect(names.some(isGroup)).toBe(true);
  const scores = (await page.getByText(/^\d+% match$/).allInnerTexts()).map(parseFloat);
  expect(scores).toHaveLength(names.length);
  expect(scores).toEqual([...scores].sort((a, b) => b - a));
  await expect(page.getByTestId('option').first()).toContainText(/About €[\d,]+ each/);
});

test('acceptance 2: three days offer no group of countries', async ({ page }) => {
  await askFor(page, '3', '500');
  expect((await everyOptionName(page)).filter(isGroup)).toEqual([]);
});

test('errors stand by their fields, and the last answers come back', async ({ page }) => {
  await page.goto('/app/preferences');
  await answer(page, '45', 'plenty', []);
  await begin(page);
  await expect(page.getByText('Choose from 1 to 30 days.')).toBeVisible();
  await expect(page.getByText('Enter an amount, such as 1500.')).toBeVisible();
  await expect(page.getByText('Choose at least one interest.')).toBeVisible();

  await answer(page, '5', '1 500', ['Museums']);
  await begin(page);
  await expect(page.getByText('5 days, €1,500 each, comfort')).toBeVisible();
  await page.goto('/app/preferences');
  await expect(field(page, 'Budget per person')).toHaveValue('1500');
  await expect(chip(page, 'Museums')).toBeChecked();
});

test('the days and the end date keep each other true', async ({ page }) => {
  await page.clock.setFixedTime('2027-04-03T12:00:00Z');
  await page.goto('/app/preferences');
  await field(page, 'Days').fill('10');
  await button(page, 'End date: Wed 12 May 2027').tap();
  await pickDate(page, '2027-05-06');
  await expect(field(page, 'Days')).toHaveValue('4');
});

test('tapping an option opens the planner on a filled plan', async ({ page }) => {
  await askFor(page, '3', '500');
  await page.getByTestId('option').first().tap();
  await expect(page).toHaveURL(/\/itineraries\/[\w-]+\/edit/);
  await expect(page.getByLabel(/^Drag /).first()).toBeVisible();
});

test('countries can be picked directly, with empty days', async ({ page }) => {
  await askFor(page, '3', '500');
  await page.getByRole('switch', { name: 'Start with empty days' }).tap();
  await button(page, 'Pick countries yourself').tap();
  await chip(page, 'Hungary').tap();
  await chip(page, 'Austria').tap();
  await expect(page.getByText('2 countries need at least 4 days.')).toBeVisible();
  await expect(button(page, 'Plan this trip')).toBeDisabled();
  await chip(page, 'Austria').tap();
  await button(page, 'Plan this trip').tap();

  await expect(page.getByText('Budapest in 3 days')).toBeVisible();
  await expect(button(page, 'Fill this day').first()).toBeVisible();
  await expect(page.getByLabel(/^Drag /)).toHaveCount(0);
});

test('offline, the options give way to a notice until the connection is back', async ({ page }) => {
  await askFor(page, '10', '1500');
  await cutNetwork(page);
  await expect(page.getByText("You're offline").last()).toBeVisible();
  await expect(page.getByTestId('option')).toHaveCount(0);
  await restoreNetwork(page);
  await expect(page.getByTestId('option').first()).toBeVisible();
});
