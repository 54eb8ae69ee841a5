import * as z from 'zod';
import { slugSchema } from './fields';

const lineKindSchema = z.enum(['major', 'medium', 'minor', 'path', 'rail', 'waterway', 'coast']);
export type LineKind = z.infer<typeof lineKindSchema>;

const areaKindSchema = z.enum(['water', 'park']);
export type AreaKind = z.infer<typeof areaKindSchema>;

/** A phone stores a pack as one value, and Android cannot read back one of 2 MB. */
export const MAX_STREET_PACK_BYTES = 1_800_000;

/** `version` changes whenever the pack does. */
export const streetPackSummarySchema = z.object({
  cityId: slugSchema,
  version: z.string(),
  attribution: z.string(),
});
export type StreetPackSummary = z.infer<typeof streetPackSummarySchema>;

/** One city's streets. Every path, and every ring of a polygon, is an encoded polyline. */
export const streetPackSchema = streetPackSummarySchema.extend({
  lines: z.array(
    z.object({ kind: lineKindSchema, name: z.string().optional(), paths: z.array(z.string()) }),
  ),
  areas: z.array(z.object({ kind: areaKindSchema, polygons: z.array(z.array(z.string())) })),
});
export type StreetPack = z.infer<typeof streetPackSchema>;
