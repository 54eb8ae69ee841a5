export const LIMITS = {
  tripDays: 30,
  stopsPerDay: 8,
  minutesPerDay: 600,
  travellers: 9,
  budget: 1_000_000_000,
  titleLength: 120,
  summaryLength: 400,
  noteLength: 2000,
  blogBodyLength: 100_000,
  requestBytes: 1024 * 1024,
  photoBytes: 15 * 1024 * 1024,
  itinerariesPerAccount: 2000,
} as const;
