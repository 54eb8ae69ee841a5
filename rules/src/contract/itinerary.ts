import * as z from 'zod';
import { categorySchema, CATEGORIES } from './catalog';
import {
  clockTimeSchema,
  countryCodeSchema,
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  pointSchema,
  requiredTextSchema,
  slugSchema,
  textSchema,
  travelStyleSchema,
  versionSchema,
} from './fields';
import { LIMITS } from './limits';
import { cursorQuerySchema } from './list';

const positionSchema = z.int().min(0);

/** A visit to an attraction, or to a place of the traveller's `own`. */
export const stopSchema = z.object({
  id: idSchema,
  attractionId: slugSchema.nullish(),
  own: z
    .object({ name: requiredTextSchema(LIMITS.titleLength), point: pointSchema.optional() })
    .optional(),
  note: textSchema(LIMITS.noteLength).optional(),
  /** In place of the attraction's usual length. */
  visitMinutes: z
    .int()
    .min(5, 'A stop lasts at least 5 minutes.')
    .max(24 * 60)
    .optional(),
  fixedTime: clockTimeSchema.optional(),
});
export type Stop = z.infer<typeof stopSchema>;

export const asideStopSchema = stopSchema.extend({ cityId: slugSchema });
export type AsideStop = z.infer<typeof asideStopSchema>;

export const dayDetailsSchema = z.object({
  theme: textSchema(LIMITS.titleLength).optional(),
  startTime: clockTimeSchema.optional(),
});
export type DayDetails = z.infer<typeof dayDetailsSchema>;

export const tripSettingsSchema = z.object({
  title: requiredTextSchema(LIMITS.titleLength),
  summary: textSchema(LIMITS.summaryLength).optional(),
  /** Null for a ready-made trip, and wherever the dates are not the reader's to see. */
  startDate: dateSchema.nullable().default(null),
  travellers: z.int().min(1).max(LIMITS.travellers).optional(),
  style: travelStyleSchema.optional(),
  /** In `currency`. */
  budgetPerPerson: z.number().positive('A budget is more than 0.').max(LIMITS.budget).optional(),
  currency: currencySchema.optional(),
  interests: z.array(categorySchema).max(CATEGORIES.length).optional(),
});
export type TripSettings = z.infer<typeof tripSettingsSchema>;

const itineraryCitySchema = z.object({
  id: idSchema,
  cityId: slugSchema,
  order: positionSchema,
  nights: z.int(),
  stops: z.array(stopSchema.extend({ dayIndex: z.int(), order: positionSchema })),
});
export type ItineraryCity = z.infer<typeof itineraryCitySchema>;

/** What a save may set. This checks the shape; `findRuleBreak` checks the plan's rules. */
export const itineraryContentSchema = tripSettingsSchema.extend({
  days: z.int(),
  cities: z.array(itineraryCitySchema),
  dayDetails: z.array(dayDetailsSchema.extend({ dayIndex: z.int() })).optional(),
  setAside: z.array(asideStopSchema).optional(),
});
export type ItineraryContent = z.infer<typeof itineraryContentSchema>;

export const createItinerarySchema = itineraryContentSchema.extend({
  id: idSchema,
  sourceItineraryId: idSchema.nullish(),
});
export type CreateItineraryRequest = z.infer<typeof createItinerarySchema>;

export const updateItinerarySchema = itineraryContentSchema.extend({
  version: versionSchema,
});
export type UpdateItineraryRequest = z.infer<typeof updateItinerarySchema>;

export const visibilitySchema = z.enum(['private', 'public']);
export type Visibility = z.infer<typeof visibilitySchema>;
export const visibilityChangeSchema = z.object({ visibility: visibilitySchema });

export const itineraryKindSchema = z.enum(['user', 'curated']);
export type ItineraryKind = z.infer<typeof itineraryKindSchema>;

const itineraryRecordSchema = z.object({
  id: idSchema,
  /** A curated itinerary is published while it is public. */
  kind: itineraryKindSchema,
  visibility: visibilitySchema,
  version: z.int(),
  countryCodes: z.array(countryCodeSchema),
  updatedAt: instantSchema,
  authorName: z.string().optional(),
});

/** `ownerId`, `sourceItineraryId` and the share fields are sent to the owner alone. */
export const itinerarySchema = itineraryContentSchema.extend({
  ...itineraryRecordSchema.shape,
  ownerId: idSchema.nullish(),
  sourceItineraryId: idSchema.nullish(),
  shareToken: z.string().nullish(),
  shareUrl: z.string().nullish(),
});
export type Itinerary = z.infer<typeof itinerarySchema>;

export const itinerarySummarySchema = itineraryRecordSchema.extend({
  title: z.string(),
  summary: z.string().optional(),
  startDate: dateSchema.nullable(),
  days: z.int(),
  cityIds: z.array(slugSchema),
  stopCount: z.int(),
});
export type ItinerarySummary = z.infer<typeof itinerarySummarySchema>;

/** Ready-made trips are listed by recent copies, and travellers' trips newest first. */
export const exploreQuerySchema = cursorQuerySchema.extend({
  kind: itineraryKindSchema.optional(),
  country: z.string().toUpperCase().pipe(countryCodeSchema).optional(),
  interest: z.string().toLowerCase().pipe(categorySchema).optional(),
  q: textSchema(LIMITS.titleLength).optional(),
});
export type ExploreQuery = z.infer<typeof exploreQuerySchema>;
