import { hotelListSchema, hotelQuerySchema } from '@trip-planner/rules';
import { createZodDto } from 'nestjs-zod';

export class HotelQueryDto extends createZodDto(hotelQuerySchema) {}
export class HotelListDto extends createZodDto(hotelListSchema) {}
