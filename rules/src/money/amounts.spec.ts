import { convertToMinor, formatMoney, parseAmount, toMinor } from '.';

it.each([
  ['1500', 1500],
  ['1,500', 1500],
  ['1 500', 1500],
  ['1.500', 1500],
  ["1'500", 1500],
  ['€1500', 1500],
  ['1,500.50', 1500.5],
  ['1.500,50', 1500.5],
  ['12,5', 12.5],
  ['1,234,567', 1234567],
  ['', null],
  ['abc', null],
  ['-5', null],
  ['1,50,0', null],
  ['0.125', null],
  ['1e3', null],
])('reads "%s" as %s', (typed, amount) => {
  expect(parseAmount(typed)).toBe(amount);
});

it('shows each currency with its own decimals', () => {
  expect(formatMoney(620000, 'JPY')).toBe('JPY 620,000');
  expect(formatMoney(20700, 'NOK')).toBe('NOK 207');
  expect(formatMoney(123450, 'EUR')).toBe('€1,234.50');
  expect(formatMoney(3600, 'EUR', true)).toBe('€36.00');
  expect(formatMoney(1250, 'KWD')).toBe('KWD 1.250');
});

it('rounds a half up, and converts nothing without a rate', () => {
  const table = { base: 'EUR', date: '2027-01-01', rates: { USD: 1.25, GBP: 0.8 } };
  expect(toMinor(1.005, 'EUR')).toBe(101);
  expect(convertToMinor(10, 'USD', 'GBP', table)).toBe(640);
  expect(convertToMinor(10, 'USD', 'CHF', table)).toBeNull();
});
