import type { Command } from 'commander';
import { resolve } from 'node:path';
import { loadSettings } from '../cli/load-settings';
import { backUp, restore } from './backup';

export function addBackupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('write all data, photos too, to one new file; the server may be running')
    .action(async (file: string) => {
      await backUp(await loadSettings(), resolve(file));
      console.log(`Backed up to ${resolve(file)}`);
    });
  program
    .command('restore <file>')
    .description('fill an empty data folder or database from a backup')
    .action(async (file: string) => {
      await restore(await loadSettings(), resolve(file));
      console.log(`Restored ${resolve(file)}`);
    });
}
