import { Command } from 'commander';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addAccountCommands } from '../account/account.command';
import { addCatalogCommands } from '../catalog/catalog.command';
import { PRODUCT_ROOT } from '../common/settings';
import { addMapCommands } from '../map/map.command';
import { addPhotoCommands } from '../media/photos.command';
import { addRatesCommands } from '../rates/rates.command';
import { addBackupCommands } from '../database/backup.command';
import { serve } from '../serve';
import { loadSettings } from './load-settings';

/** Each feature's `*.command.ts`, in the order of `--help`. */
const COMMANDS: ((program: Command) => void)[] = [
  addAccountCommands,
  addBackupCommands,
  addCatalogCommands,
  addPhotoCommands,
  addRatesCommands,
  addMapCommands,
];

export function createProgram(): Command {
  const manifest = readFileSync(join(PRODUCT_ROOT, 'package.json'), 'utf8');
  const { version } = JSON.parse(manifest) as { version: string };
  const program = new Command('trip-planner')
    .description('The server of Automated Trip Planner. With no command, it serves.')
    .version(version)
    .addHelpText(
      'after',
      '\nSettings come from the environment or a .env file:\n  PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL, TRUST_PROXY, RATE_LIMIT',
    );
  program
    .command('serve')
    .description('serve the API, and the app at /app/')
    .action(async () => serve(await loadSettings()));
  COMMANDS.forEach(addCommands => addCommands(program));
  return program;
}
