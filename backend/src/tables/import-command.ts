import type { INestApplicationContext } from '@nestjs/common';
import type { Command } from 'commander';
import { withApp } from '../cli/with-app';
import { DataFaults } from './data-faults';

export interface ImportFlags {
  encoding?: string;
  dryRun?: boolean;
}

/** Adds `import <path>` under `parent`, with the options and the ending that all imports share. */
export function addImportCommand<Flags extends ImportFlags>(
  parent: Command,
  argument: string,
  run: (app: INestApplicationContext, path: string, flags: Flags) => Promise<string[]>,
): Command {
  return parent
    .command(`import <${argument}>`)
    .option('--dry-run', 'show what would change, and change nothing')
    .option('--encoding <name>', 'for a table that is not UTF-8: windows-1252, utf-16, ...')
    .action(async (path: string, flags: Flags) => {
      try {
        const lines = await withApp(app => run(app, path, flags));
        console.log(
          [...lines, ...(flags.dryRun ? ['Dry run: nothing was changed.'] : [])].join('\n'),
        );
      } catch (error) {
        throw error instanceof DataFaults
          ? new DataFaults([...error.faults, 'Nothing was imported.'])
          : error;
      }
    });
}
