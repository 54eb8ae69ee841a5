import { rateTableSchema } from '@trip-planner/rules';
import { createZodDto } from 'nestjs-zod';

export class RateTableDto extends createZodDto(rateTableSchema) {}
