import { currencySchema, type RateTable } from '@trip-planner/rules';
import { FaultList, refuse } from '../tables/data-faults';
import { readDate } from '../tables/dates';
import { createNumberReader } from '../tables/numbers';
import { readTable } from '../tables/table';

const SHAPE = {
  columns: {
    currency: ['code', 'currency code', 'quote'],
    rate: ['exchange rate', 'value'],
    base: ['base currency'],
    date: [],
  },
  required: [['currency', 'rate']],
} as const;

const DEFAULT_BASE = 'EUR';
const RATE_RANGE = { least: 1e-9, most: 1e9 };

export interface RateCsvOptions {
  /** These two take the place of the table's own columns. */
  base?: string;
  date?: string;
  today: string;
  /** The currencies that the table must hold. */
  needed: readonly string[];
}

function readCurrency(text = ''): string {
  const code = text.toUpperCase();
  return currencySchema.safeParse(code).success
    ? code
    : refuse(`"${text}" is not a three-letter currency code.`);
}

function onlyValue(
  cells: readonly (string | undefined)[],
  read: (text: string) => string,
  column: string,
): string | undefined {
  const [value, other] = new Set(cells.flatMap(cell => (cell ? [read(cell)] : [])));
  return other ? refuse(`A table has one ${column}, but this has ${value} and ${other}.`) : value;
}

/** Reads a table of currencies and how much of each one unit of the base buys. */
export function readRateCsv(text: string, options: RateCsvOptions): RateTable {
  const { rows } = readTable(text, SHAPE);
  const given = (column: 'base' | 'date'): (string | undefined)[] =>
    options[column] ? [options[column]] : rows.map(({ cells }) => cells[column]);
  const base = onlyValue(given('base'), readCurrency, 'base') ?? DEFAULT_BASE;
  const date = onlyValue(given('date'), readDate, 'date') ?? options.today;
  const readNumber = createNumberReader(rows.map(({ cells }) => cells.rate));
  const rates: RateTable['rates'] = { [base]: 1 };
  const faults = new FaultList();
  for (const { where, cells } of rows) {
    faults.attempt(where, () => {
      const currency = readCurrency(cells.currency);
      const rate = readNumber(cells.rate ?? refuse(`${currency} has no rate.`), 'The rate');
      if (rate < RATE_RANGE.least || rate > RATE_RANGE.most) {
        refuse(`The rate of ${currency} must be more than 0 and at most a billion.`);
      }
      if ((rates[currency] ?? rate) !== rate) {
        refuse(
          currency === base
            ? `${base} is the base, so its rate must be 1. Name another base with --base.`
            : `${currency} is listed twice, at different rates.`,
        );
      }
      rates[currency] = rate;
    });
  }
  faults.throwIfAny();
  const missing = [...new Set(options.needed)].filter(currency => !rates[currency]);
  if (missing.length > 0) {
    refuse(`The catalogue has prices in ${missing.sort().join(', ')}, which the table lacks.`);
  }
  return { base, date, rates };
}
