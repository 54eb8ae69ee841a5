import type { Session, SignInRequest, SignUpRequest } from '@trip-planner/rules';
import { noReply } from '../src/api/ApiFailure';
import type { AuthApi } from '../src/api/AuthApi';
import { notSignedIn, type MemoryAccounts } from './MemoryAccounts';

/** An `AuthApi` over the in-memory server's accounts that answers as `outcome` says. */
export class FakeAuthApi implements AuthApi {
  outcome: 'success' | '401' | 'timeout' = 'success';
  readonly calls: (keyof AuthApi)[] = [];

  constructor(private readonly accounts: MemoryAccounts) {}

  signUp(request: SignUpRequest): Promise<Session> {
    return this.answer('signUp', () => this.accounts.signUp(request));
  }

  signIn(request: SignInRequest): Promise<Session> {
    return this.answer('signIn', () => this.accounts.signIn(request));
  }

  refresh(refreshToken: string): Promise<Session> {
    return this.answer('refresh', () => this.accounts.refresh(refreshToken));
  }

  signOut(refreshToken: string): Promise<void> {
    return this.answer('signOut', () => this.accounts.signOut(refreshToken));
  }

  private async answer<Reply>(call: keyof AuthApi, succeed: () => Reply): Promise<Reply> {
    this.calls.push(call);
    if (this.outcome !== 'success') {
      throw this.outcome === '401' ? notSignedIn() : noReply();
    }
    return succeed();
  }
}
