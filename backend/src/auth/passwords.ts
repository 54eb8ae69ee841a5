import { newPasswordSchema } from '@trip-planner/rules';
import bcrypt from 'bcrypt';

const COST = 10;

/** Matches no password, and takes as long to check as a real hash. */
const NO_ACCOUNT = `${bcrypt.genSaltSync(COST)}${'.'.repeat(31)}`;

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, COST);
}

export async function passwordMatches(
  password: string,
  hash: string = NO_ACCOUNT,
): Promise<boolean> {
  // bcrypt would take an over-long password whose first 72 bytes are right.
  return newPasswordSchema.safeParse(password).success && bcrypt.compare(password, hash);
}
