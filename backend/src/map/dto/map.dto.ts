import { pageSchema, streetPackSchema, streetPackSummarySchema } from '@trip-planner/rules';
import { createZodDto } from 'nestjs-zod';

export class StreetPackDto extends createZodDto(streetPackSchema) {}
export class StreetPackListDto extends createZodDto(pageSchema(streetPackSummarySchema)) {}
