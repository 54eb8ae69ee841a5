import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { User } from '@trip-planner/rules';

export const ACCESS = 'access';
export type Access = 'public' | 'guests-too' | 'signed-in' | 'editors';

type RouteDecorator = MethodDecorator & ClassDecorator;

// A route that carries none of these four, itself or on its controller, is denied to everyone.

/** The same for everyone. A token is not looked at. */
export function Public(): RouteDecorator {
  return SetMetadata(ACCESS, 'public');
}

/** Guests may call it. A token that is sent must be good: an expired account is not a guest. */
export function GuestsToo(): RouteDecorator {
  return applyDecorators(SetMetadata(ACCESS, 'guests-too'), ApiBearerAuth());
}

export function SignedIn(): RouteDecorator {
  return applyDecorators(SetMetadata(ACCESS, 'signed-in'), ApiBearerAuth());
}

export function EditorsOnly(): RouteDecorator {
  return applyDecorators(SetMetadata(ACCESS, 'editors'), ApiBearerAuth());
}

/** The caller's `User`; undefined for a guest. */
export const CurrentUser = createParamDecorator(
  (_data, context): User | undefined => context.switchToHttp().getRequest<{ user?: User }>().user,
);
