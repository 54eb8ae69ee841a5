import { emailSchema, type User } from '@trip-planner/rules';
import type { Command } from 'commander';
import { randomBytes } from 'node:crypto';
import { withApp } from '../cli/with-app';
import { OperatorError } from '../common/operator-error';
import { AccountService } from './account.service';

function withAccount(
  email: string,
  work: (accounts: AccountService, user: User) => Promise<void>,
): Promise<void> {
  return withApp(async app => {
    const accounts = app.get(AccountService);
    const user = await accounts.withEmail(emailSchema.safeParse(email).data ?? '');
    if (!user) {
      throw new OperatorError(`There is no account for ${email}. Sign up in the app first.`);
    }
    await work(accounts, user);
  });
}

function setRole(email: string, role: User['role']): Promise<void> {
  return withAccount(email, async (accounts, user) => {
    await accounts.setRole(user.id, role);
    console.log(`${user.email} now has the role ${role}.`);
  });
}

// The password is made here: one typed as an argument would stay in the shell's history.
function resetPassword(email: string): Promise<void> {
  return withAccount(email, async (accounts, user) => {
    const password = randomBytes(12).toString('base64url');
    await accounts.setPassword(user.id, password);
    console.log(`${user.email} is signed out everywhere. The new password is: ${password}`);
  });
}

export function addAccountCommands(program: Command): void {
  program
    .command('grant-editor <email>')
    .description('let an account publish ready-made trips and posts')
    .action((email: string) => setRole(email, 'editor'));
  program
    .command('revoke-editor <email>')
    .description('make an editor a traveller again')
    .action((email: string) => setRole(email, 'traveller'));
  program
    .command('reset-password <email>')
    .description('give an account a new password, and print it')
    .action(resetPassword);
}
