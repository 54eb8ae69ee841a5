import type { Locator, Page } from '@playwright/test';

/** Screens under the top one stay in the page, so only what shows counts. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function chip(page: Page, name: string | RegExp): Locator {
  return page.getByRole('checkbox', { name, exact: true });
}

export function field(page: Page, name: string | RegExp): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function toast(page: Page): Locator {
  return page.getByTestId('toast');
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).tap();
}

/** Taps a date in the calendar that is open. */
export function pickDate(page: Page, date: string): Promise<void> {
  const [year, month = 1, day] = date.split('-').map(Number);
  return page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`).tap();
}
