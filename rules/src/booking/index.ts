export * from './bookableDates';
export * from './clashes';
export * from './quotes';
export * from './status';
export * from './ticketOffers';
export * from './ticketTrips';
export * from './tripBookings';
export * from './wording';
