import * as z from 'zod';
import {
  countryCodeSchema,
  currencySchema,
  dateSchema,
  pointSchema,
  slugSchema,
  travelStyleSchema,
} from './fields';

export const CATEGORIES = [
  'beaches',
  'museums',
  'architecture',
  'food',
  'nightlife',
  'history',
  'nature',
  'viewpoints',
  'neighbourhoods',
  'shopping',
  'family',
] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

const PLACE_KINDS = [
  'church',
  'temple',
  'shrine',
  'pagoda',
  'mosque',
  'synagogue',
  'palace',
  'castle',
  'tower',
  'skyscraper',
  'building',
  'bridge',
  'gate',
  'square',
  'fountain',
  'monument',
  'ruins',
  'cemetery',
  'gallery',
  'museum',
  'science',
  'library',
  'theatre',
  'stadium',
  'market',
  'restaurants',
  'cafe',
  'wine',
  'bars',
  'music',
  'shops',
  'street',
  'park',
  'garden',
  'hill',
  'cave',
  'waterfall',
  'beach',
  'harbour',
  'boat',
  'lighthouse',
  'cablecar',
  'baths',
  'zoo',
  'aquarium',
  'funfair',
] as const;
export const placeKindSchema = z.enum(PLACE_KINDS);
export type PlaceKind = z.infer<typeof placeKindSchema>;

const pricesByStyleSchema = z.record(travelStyleSchema, z.number().positive());

export const countrySchema = z.object({
  code: countryCodeSchema,
  name: z.string(),
  currency: currencySchema,
  seasonality: z.array(z.number().min(0).max(1)).length(12),
  allowance: pricesByStyleSchema,
});
export type Country = z.infer<typeof countrySchema>;

export const citySchema = pointSchema.extend({
  id: slugSchema,
  name: z.string(),
  countryCode: countryCodeSchema,
  countryName: z.string(),
  currency: currencySchema,
  timeZone: z.string(),
  summary: z.string(),
  signatureId: slugSchema,
  roomPrices: pricesByStyleSchema,
  districts: z.array(pointSchema.extend({ name: z.string() })),
});
export type City = z.infer<typeof citySchema>;

/** Minutes after the day's midnight. A range that runs into the next day closes after 1440. */
const timeRangeSchema = z.tuple([z.number(), z.number()]);
export type TimeRange = z.infer<typeof timeRangeSchema>;

/** Sorted ranges. Empty means closed and null means unknown. */
const dayHoursSchema = z.array(timeRangeSchema).nullable();
export type DayHours = z.infer<typeof dayHoursSchema>;

/** An `hours` value worked out for the dates from the first season's start to `until`. */
export const openingTableSchema = z.object({
  /** Weekly patterns of seven days, Monday first. */
  weeks: z.array(z.array(dayHoursSchema)),
  /** Sorted; each uses `weeks[week]` until the next begins. */
  seasons: z.array(z.object({ from: z.string(), week: z.number() })),
  /** Dates that differ from their season's pattern. */
  exceptions: z.record(z.string(), dayHoursSchema),
  until: z.string(),
});
export type OpeningTable = z.infer<typeof openingTableSchema>;

/** `url` and `thumbnailUrl` are paths on our own server. */
export const photoSchema = z.object({
  id: z.string(),
  url: z.string(),
  thumbnailUrl: z.string(),
  width: z.number(),
  height: z.number(),
  credit: z.string(),
  licence: z.string(),
  source: z.string().optional(),
});
export type Photo = z.infer<typeof photoSchema>;

const importedFromSchema = z.object({ name: z.string(), date: dateSchema });

export const attractionSchema = pointSchema.extend({
  id: slugSchema,
  cityId: slugSchema,
  name: z.string(),
  localName: z.string().optional(),
  aliases: z.array(z.string()),
  category: categorySchema,
  kind: placeKindSchema,
  wide: z.boolean().optional(),
  address: z.string(),
  description: z.string(),
  highlights: z.array(z.string()),
  tips: z.array(z.string()),
  hours: z.string().nullable(),
  /** Null where the hours are unknown or cannot be read. */
  openingTable: openingTableSchema.nullable(),
  visitMinutes: z.number(),
  /** Set once `visitMinutes` has grown, so that days planned before then can still be saved. */
  shortestVisitMinutes: z.number().optional(),
  popularity: z.number(),
  paid: z.boolean(),
  /** Null where entry is free or the price is unknown. */
  price: z.number().nullable(),
  currency: currencySchema,
  /** Attractions with the same value are covered by one ticket. */
  sharedTicket: slugSchema.optional(),
  evening: z.boolean().optional(),
  stepFree: z.enum(['full', 'partial', 'none']).optional(),
  website: z.string().optional(),
  photos: z.array(photoSchema),
  osmRef: z.string().nullable(),
  wikidata: z.string().optional(),
  /** Only imported values have a source. The others are typical and unverified. */
  sources: z
    .object({ hours: importedFromSchema, price: importedFromSchema, address: importedFromSchema })
    .partial()
    .optional(),
  /** No longer offered, but still readable in the trips that hold it. */
  withdrawn: z.boolean().optional(),
});
export type Attraction = z.infer<typeof attractionSchema>;

/** `price` is what one ticket costs, after `discountPct` is taken off. */
export const ticketOfferSchema = z.object({
  id: z.string(),
  attractionId: slugSchema,
  name: z.string(),
  price: z.number(),
  currency: currencySchema,
  discountPct: z.number(),
  validDate: dateSchema,
});
export type TicketOffer = z.infer<typeof ticketOfferSchema>;

export const attractionDetailSchema = attractionSchema.extend({
  ticketOffers: z.array(ticketOfferSchema),
});
export type AttractionDetail = z.infer<typeof attractionDetailSchema>;
