import { Injectable, SetMetadata, type ExecutionContext } from '@nestjs/common';
import { ThrottlerGuard, type ThrottlerModuleOptions } from '@nestjs/throttler';
import type { Request } from 'express';
import type { Settings } from './settings';

const CHECKS_PASSWORD = 'checksPassword';

/** Calls a minute, for each route and address. */
export const RATE_LIMITS = { password: 20, guestWrite: 120 } as const;

/** Puts a route under the stricter limit, whoever calls it. */
export function ChecksPassword(): MethodDecorator {
  return SetMetadata(CHECKS_PASSWORD, true);
}

function checksPassword(context: ExecutionContext): boolean {
  return Reflect.hasMetadata(CHECKS_PASSWORD, context.getHandler());
}

export function rateLimitOptions(settings: Settings): ThrottlerModuleOptions {
  return {
    skipIf: () => !settings.rateLimit,
    throttlers: [
      {
        ttl: 60_000,
        limit: context => (checksPassword(context) ? RATE_LIMITS.password : RATE_LIMITS.guestWrite),
      },
    ],
  };
}

/** Limits password checks and every write by a guest, so a new route needs to declare nothing. */
@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  protected override async shouldSkip(context: ExecutionContext): Promise<boolean> {
    const { method, user } = context.switchToHttp().getRequest<Request>();
    return method === 'GET' || method === 'HEAD' || (Boolean(user) && !checksPassword(context));
  }
}
