import { preferenceRequestSchema, preferenceSchema } from '@trip-planner/rules';
import { createZodDto } from 'nestjs-zod';

export class PreferenceRequestDto extends createZodDto(preferenceRequestSchema) {}
export class PreferenceDto extends createZodDto(preferenceSchema) {}
