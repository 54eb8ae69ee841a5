import type { APIRequestContext } from '@playwright/test';
import { signUpByApi, type TestAccount } from './accounts';
import type { Backend } from './backend';

export async function signUpEditor(
  request: APIRequestContext,
  backend: Backend,
): Promise<TestAccount> {
  const account = await signUpByApi(request);
  await backend.command('grant-editor', account.email);
  return { ...account, user: { ...account.user, role: 'editor' } };
}
