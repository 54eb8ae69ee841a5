import { endDateOf, formErrors, initialForm, toRequest } from './preferenceForm';

const TODAY = '2027-03-01';
const form = { ...initialForm({}, 'EUR', TODAY), budgetPerPerson: '900', interests: ['food'] };

it.each(['1500', '1,500', '1 500', '1.500', '€1500'])('reads a budget of "%s"', typed => {
  expect(toRequest({ ...form, budgetPerPerson: typed }).budgetPerPerson).toBe(1500);
});

it('gives each wrong answer its own error', () => {
  expect(formErrors(form)).toEqual({});
  expect(formErrors({ ...form, days: '31', budgetPerPerson: 'lots', interests: [] })).toEqual({
    days: 'Choose from 1 to 30 days.',
    budgetPerPerson: 'Enter an amount, such as 1500.',
    interests: 'Choose at least one interest.',
  });
});

it.each([
  ['1', '2027-03-31'],
  ['10', '2027-04-09'],
  ['', null],
  ['2.5', null],
  ['999999999', null],
])('ends a trip of "%s" days on %s', (days, end) => {
  expect(endDateOf({ ...form, days })).toBe(end);
});

it('starts from the last answers, unless their date has passed', () => {
  const startOf = startDate => initialForm({ startDate }, 'EUR', TODAY).startDate;
  expect([startOf(TODAY), startOf('2027-02-28')]).toEqual([TODAY, '2027-03-31']);
});
