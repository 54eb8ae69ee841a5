import { sessionSchema, type Session, type User } from '@trip-planner/rules';
import * as z from 'zod';
import type { Keystore } from '../lib/keystoreInterface';
import { parseStored } from '../lib/keyValueStorage';
import { Observable } from '../lib/Observable';
import { hasStatus } from './ApiFailure';
import type { AuthApi } from './AuthApi';

const keptSessionSchema = sessionSchema.extend({ expired: z.boolean().optional() });
type KeptSession = z.infer<typeof keptSessionSchema>;

/** Who is signed in, and their tokens, mirrored to the keystore. */
export class SessionKeeper extends Observable {
  private session: KeptSession | null = null;
  private refreshing: Promise<void> | null = null;
  private writing: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly auth: AuthApi,
    private readonly keystore: Keystore,
  ) {
    super();
  }

  get user(): User | null {
    return this.session?.user ?? null;
  }

  get accountId(): string | null {
    return this.user?.id ?? null;
  }

  get token(): string | null {
    return this.session?.sessionToken ?? null;
  }

  /** The server refused a refresh. The account keeps its drafts and cache, and is not a guest. */
  get expired(): boolean {
    return this.session?.expired ?? false;
  }

  async load(): Promise<void> {
    this.session = await this.readKept();
  }

  begin(session: Session): Promise<void> {
    return this.keep(session);
  }

  async setUser(user: User): Promise<void> {
    if (this.session?.user.id === user.id) {
      await this.keep({ ...this.session, user });
    }
  }

  /** Signs out on this phone at once, and tells the server if it can be reached. */
  async end(): Promise<void> {
    if (this.session) {
      this.auth.signOut(this.session.refreshToken).catch(() => undefined);
    }
    await this.keep(null);
  }

  /**
   * Replaces a token that got a 401; all callers share one request. Resolves to false if the server
   * refuses, and rejects if it does not answer, which signs nobody out.
   */
  async refresh(rejectedToken: string): Promise<boolean> {
    if (this.session?.sessionToken === rejectedToken && !this.expired) {
      this.refreshing ??= this.renew(this.session).finally(() => {
        this.refreshing = null;
      });
      await this.refreshing;
    }
    return this.session !== null && !this.expired;
  }

  private async renew(stale: KeptSession): Promise<void> {
    // Another browser tab may have rotated the token since this one read it.
    const kept = await this.readKept();
    const { refreshToken } = kept?.user.id === stale.user.id ? kept : stale;
    const renewed = await this.auth.refresh(refreshToken).catch((error: unknown) => {
      if (!hasStatus(error, 401)) {
        throw error;
      }
      return { ...stale, expired: true };
    });
    if (this.session?.refreshToken === stale.refreshToken) {
      await this.keep(renewed);
    }
  }

  private async readKept(): Promise<KeptSession | null> {
    await this.writing;
    const secret = await this.keystore.read().catch(() => null);
    return keptSessionSchema.safeParse(parseStored(secret)).data ?? null;
  }

  private async keep(session: KeptSession | null): Promise<void> {
    this.session = session;
    // A keystore that cannot be written costs a sign-in after the next restart, and must not be
    // left holding an older session.
    this.writing = this.writing
      .then(() => (session ? this.keystore.write(JSON.stringify(session)) : this.keystore.clear()))
      .catch(() => this.keystore.clear())
      .catch(() => undefined);
    this.notify();
    await this.writing;
  }
}
