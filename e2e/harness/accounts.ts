import { randomUUID } from 'node:crypto';
import { type APIRequestContext, expect, type Page } from '@playwright/test';
import type { Session, SignUpRequest } from '@trip-planner/rules';

export interface TestAccount extends SignUpRequest, Session {
  /** Pass as `headers` to call the API as this account. */
  headers: { Authorization: string };
}

/** Details that no other test uses, since a worker's tests share one database. */
export function newTraveller(): SignUpRequest {
  return {
    email: `${randomUUID()}@example.com`,
    password: 'correct horse battery',
    displayName: 'Test Traveller',
  };
}

export async function signUpByApi(
  request: APIRequestContext,
  traveller = newTraveller(),
): Promise<TestAccount> {
  const reply = await request.post('/auth/signup', { data: traveller });
  await expect(reply).toBeOK();
  const session: Session = await reply.json();
  return { ...traveller, ...session, headers: { Authorization: `Bearer ${session.sessionToken}` } };
}

async function submitCredentials(
  page: Page,
  { email, password }: SignUpRequest,
  button: string,
): Promise<void> {
  const passwordField = page.getByRole('textbox', { name: 'Password', exact: true });
  await page.getByRole('textbox', { name: /^e-?mail/i }).fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: button, exact: true }).last().tap();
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
  await page.getByRole('tab', { name: 'Profile' }).tap();
  await page.getByRole('button', { name: 'Sign in', exact: true }).tap();
  await signInOnScreen(page, traveller);
}
