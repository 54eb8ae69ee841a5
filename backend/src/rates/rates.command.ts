import type { Command } from 'commander';
import { addImportCommand, type ImportFlags } from '../tables/import-command';
import { readTextFile } from '../tables/input-files';
import { RatesService, type RateImportOptions } from './rates.service';

export function addRatesCommands(program: Command): void {
  const rates = program.command('rates').description('replace the currency rates');
  addImportCommand<ImportFlags & RateImportOptions>(rates, 'file', async (app, file, flags) => {
    const service = app.get(RatesService);
    const before = await service.current();
    const table = await service.import(readTextFile(file, flags.encoding), flags);
    const codes = Object.keys(table.rates).sort();
    const dropped = Object.keys(before.rates).filter(code => !table.rates[code]);
    return [
      ...codes.map(code => `${code} ${table.rates[code]}`),
      ...(dropped.length > 0 ? [`No longer in the table: ${dropped.join(', ')}.`] : []),
      `${codes.length} rates for 1 ${table.base}, dated ${table.date}.`,
    ];
  })
    .description('replace the rate table with a CSV that has the columns currency and rate')
    .option('--base <code>', 'the currency whose rate is 1 (default: the base column, or EUR)')
    .option('--date <date>', 'the date of the rates (default: the date column, or today)');
}
