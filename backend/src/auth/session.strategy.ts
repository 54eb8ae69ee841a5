import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import type { User } from '@trip-planner/rules';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { SessionsService, type SessionClaims } from './sessions.service';
import { SigningKey } from './signing-key';

@Injectable()
export class SessionStrategy extends PassportStrategy(Strategy) {
  constructor(
    private readonly sessions: SessionsService,
    key: SigningKey,
  ) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      // Its types lack KeyObject, which it takes, and verifies with far faster than with bytes.
      secretOrKey: key.secret as unknown as Buffer,
      algorithms: ['HS256'],
      // SessionsService checks the expiry against the server's Clock.
      ignoreExpiration: true,
    });
  }

  validate(claims: SessionClaims): Promise<User | undefined> {
    return this.sessions.userOf(claims);
  }
}
