import { creditsSchema, photoSchema, slugSchema } from '@trip-planner/rules';
import { createZodDto } from 'nestjs-zod';

export class PhotoDto extends createZodDto(photoSchema) {}
/** The fields beside `file`. A photo without an attraction is a post's cover. */
export class PhotoUploadDto extends createZodDto(
  creditsSchema.extend({ attractionId: slugSchema.optional() }),
) {}
