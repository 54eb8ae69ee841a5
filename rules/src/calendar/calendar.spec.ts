import { formatClock12, formatDuration, formatTripDates, localTimeIn } from '.';

it('writes a trip’s dates without repeating the month', () => {
  expect(formatTripDates('2027-05-03', 1)).toBe('3 May 2027');
  expect(formatTripDates('2027-05-03', 3)).toBe('3 – 5 May 2027');
  expect(formatTripDates('2027-10-29', 4)).toBe('29 Oct – 1 Nov 2027');
});

it('writes noon, midnight and lengths', () => {
  expect([0, 720, 1500].map(formatClock12)).toEqual(['12:00 am', '12:00 pm', '1:00 am']);
  expect([45, 120, 65].map(formatDuration)).toEqual(['45 min', '2 h', '1 h 05']);
});

it('reads the clock of another zone', () => {
  const moment = new Date('2027-05-11T15:00Z');
  expect(localTimeIn('Europe/Rome', moment)).toEqual({ date: '2027-05-11', minutes: 17 * 60 });
  expect(localTimeIn('Asia/Tokyo', moment)).toEqual({ date: '2027-05-12', minutes: 0 });
});
