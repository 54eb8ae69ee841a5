import { Injectable } from '@nestjs/common';
import {
  ERROR_CODES,
  type Session,
  type SignInRequest,
  type SignUpRequest,
} from '@trip-planner/rules';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { hashPassword, passwordMatches } from './passwords';
import { SessionsService } from './sessions.service';
import { toUser } from './user.mapper';

const FIRST_CURRENCY = 'EUR';

@Injectable()
export class AuthService {
  constructor(
    private readonly db: Database,
    private readonly sessions: SessionsService,
    private readonly clock: Clock,
  ) {}

  async signUp({ email, password, displayName }: SignUpRequest): Promise<Session> {
    const row = await this.db
      .insertInto('users')
      .values({
        id: randomUUID(),
        email,
        passwordHash: await hashPassword(password),
        displayName,
        role: 'traveller',
        currency: FIRST_CURRENCY,
        createdAt: this.clock.instant(),
      })
      .onConflict(conflict => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!row) {
      throw ApiError.conflict(
        ERROR_CODES.emailTaken,
        'There is already an account with this e-mail address. Sign in instead.',
      );
    }
    return this.sessions.start(toUser(row));
  }

  async signIn({ email, password }: SignInRequest): Promise<Session> {
    const row = await this.db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirst();
    if (!(await passwordMatches(password, row?.passwordHash)) || !row) {
      throw new ApiError(
        401,
        ERROR_CODES.wrongCredentials,
        'The e-mail address or the password is wrong.',
      );
    }
    return this.sessions.start(toUser(row));
  }
}
