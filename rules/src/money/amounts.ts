import type { RateTable } from '../contract';

// ISO 4217, listed here because the phone's and the server's Intl data can disagree.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');
const DECIMALS = new Map<string, number>([
  ...NO_DECIMALS.map(code => [code, 0] as const),
  ...THREE_DECIMALS.map(code => [code, 3] as const),
]);
const SYMBOLS: Record<string, string> = { EUR: '€', GBP: '£', USD: '$' };

function decimalsOf(currency: string): number {
  return DECIMALS.get(currency) ?? 2;
}

export function toMinor(amount: number, currency: string): number {
  // The nudge keeps 1.005, which floats hold as 1.00499…, from rounding down.
  return Math.round(amount * 10 ** decimalsOf(currency) + 1e-7);
}

export function toMajor(minor: number, currency: string): number {
  return minor / 10 ** decimalsOf(currency);
}

/** An amount of `from` in minor units of `to`, or null where the table lacks either currency. */
export function convertToMinor(
  amount: number,
  from: string,
  to: string,
  table: RateTable,
): number | null {
  if (from === to) {
    return toMinor(amount, to);
  }
  const fromRate = from === table.base ? 1 : table.rates[from];
  const toRate = to === table.base ? 1 : table.rates[to];
  return fromRate && toRate ? toMinor((amount * toRate) / fromRate, to) : null;
}

/** "€18", "€18.50" or "JPY 6,200". `exact` keeps ".00", as a bill does. */
export function formatMoney(minor: number, currency: string, exact = false): string {
  const major = toMajor(minor, currency);
  const decimals = exact || !Number.isInteger(major) ? decimalsOf(currency) : 0;
  const [whole = '', fraction] = major.toFixed(decimals).split('.');
  const digits = whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
  return `${SYMBOLS[currency] ?? `${currency} `}${digits}`;
}

/** `formatMoney` for major units, in which the API gives prices and budgets. */
export function formatAmount(amount: number, currency: string, exact = false): string {
  return formatMoney(toMinor(amount, currency), currency, exact);
}
