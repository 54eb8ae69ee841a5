import type { User } from '@trip-planner/rules';
import type { UserRow } from './auth.tables';

export function toUser({ id, email, displayName, role, currency, createdAt }: UserRow): User {
  return { id, email, authSubject: `password:${id}`, displayName, role, currency, createdAt };
}
