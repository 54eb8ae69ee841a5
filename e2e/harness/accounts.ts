import { randomUUID } from 'node:crypto';
import { type APIRequestContext, expect } from '@playwright/test';
import type { Session, SignUpRequest } from '@trip-planner/rules';
import type { Backend } from './backend';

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

export async function signUpEditor(
  request: APIRequestContext,
  backend: Backend,
): Promise<TestAccount> {
  const account = await signUpByApi(request);
  await backend.command('grant-editor', account.email);
  return { ...account, user: { ...account.user, role: 'editor' } };
}
