import { canHoldTickets } from '.';

const trip = { cityIds: ['rome'], startDate: '2027-05-10', days: 3 };

test('a trip holds tickets for its own cities until its last day has passed', () => {
  expect(canHoldTickets(trip, 'rome', '2027-05-12')).toBe(true);
  expect(canHoldTickets(trip, 'rome', '2027-05-13')).toBe(false);
  expect(canHoldTickets(trip, 'florence', '2027-05-01')).toBe(false);
  expect(canHoldTickets({ ...trip, startDate: null }, 'rome', '2027-05-01')).toBe(false);
});
