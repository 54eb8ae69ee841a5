export { readBundledTrips, type BundledTrip } from './bundled/bundledTrips';
export { CatalogModule } from './catalog.module';
export { CatalogService } from './catalog.service';
export type { CatalogSnapshot } from './snapshot';
export { findTicketOffer, ticketOffersFor } from './ticketOffers';
