import {
  createItinerarySchema,
  exploreQuerySchema,
  itinerarySchema,
  itinerarySummarySchema,
  pageSchema,
  updateItinerarySchema,
  visibilityChangeSchema,
} from '@trip-planner/rules';
import { createZodDto } from 'nestjs-zod';

export class CreateItineraryDto extends createZodDto(createItinerarySchema) {}
export class UpdateItineraryDto extends createZodDto(updateItinerarySchema) {}
export class VisibilityChangeDto extends createZodDto(visibilityChangeSchema) {}
export class ExploreQueryDto extends createZodDto(exploreQuerySchema) {}
export class ItineraryDto extends createZodDto(itinerarySchema) {}
export class SummaryPageDto extends createZodDto(pageSchema(itinerarySummarySchema)) {}
