import type { Session } from '@trip-planner/rules';
import { randomUUID } from 'node:crypto';
import request from 'supertest';

export const PASSWORD = 'correct horse battery';

/** `caller.get('/me').expect(200)`: supertest, with the caller's token on every call. */
export type Caller = ReturnType<typeof request.agent>;
export type Account = Caller & Session;

export function guestAt(url: string): Caller {
  return request.agent(url);
}

export function accountAt(url: string, { sessionToken, refreshToken, user }: Session): Account {
  return Object.assign(guestAt(url).auth(sessionToken, { type: 'bearer' }), {
    sessionToken,
    refreshToken,
    user,
  });
}

export async function signUpAt(url: string, displayName = 'Test Traveller'): Promise<Account> {
  const { body } = await guestAt(url)
    .post('/auth/signup')
    .send({ email: `${randomUUID()}@example.com`, password: PASSWORD, displayName })
    .expect(201);
  return accountAt(url, body);
}
