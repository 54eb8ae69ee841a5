import { expect, type Page } from '@playwright/test';
import type { SignUpRequest } from '@trip-planner/rules';
import { newTraveller, type TestAccount } from './accounts';
import { button, field, openTab } from './controls';

export const SESSION_KEY = 'trip-planner.session';

async function submitCredentials(
  page: Page,
  { email, password }: SignUpRequest,
  submit: string,
): Promise<void> {
  const passwordField = field(page, 'Password');
  await page.getByRole('textbox', { name: /^e-?mail/i }).fill(email);
  await passwordField.fill(password);
  await button(page, submit).last().tap();
  await expect(passwordField).toBeHidden();
}

/** Fills the sign-in screen, which must be showing, as a new traveller. */
export async function signUpOnScreen(
  page: Page,
  traveller = newTraveller(),
): Promise<SignUpRequest> {
  await page.getByRole('button', { name: /create an account/i }).tap();
  await page.getByRole('textbox', { name: /name/i }).fill(traveller.displayName);
  await submitCredentials(page, traveller, 'Create account');
  return traveller;
}

/** Fills the sign-in screen, which must be showing. */
export async function signInOnScreen(page: Page, traveller: SignUpRequest): Promise<void> {
  await submitCredentials(page, traveller, 'Sign in');
}

/** Opens the app and signs in from the Profile tab. */
export async function openSignedIn(page: Page, traveller: SignUpRequest): Promise<void> {
  await page.goto('/app/');
  await openTab(page, 'Profile');
  await button(page, 'Sign in').tap();
  await signInOnScreen(page, traveller);
}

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
