import {
  firstPlanQuerySchema,
  itineraryContentSchema,
  recommendationListSchema,
  recommendationQuerySchema,
} from '@trip-planner/rules';
import { createZodDto } from 'nestjs-zod';

export class RecommendationQueryDto extends createZodDto(recommendationQuerySchema) {}
export class RecommendationListDto extends createZodDto(recommendationListSchema) {}
export class FirstPlanQueryDto extends createZodDto(firstPlanQuerySchema) {}
export class FirstPlanDto extends createZodDto(itineraryContentSchema) {}
