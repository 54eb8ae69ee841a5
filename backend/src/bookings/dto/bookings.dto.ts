import { bookingSchema, createBookingSchema, pageSchema, paymentSchema } from '@trip-planner/rules';
import { createZodDto } from 'nestjs-zod';

export class CreateBookingDto extends createZodDto(createBookingSchema) {}
export class PaymentDto extends createZodDto(paymentSchema) {}
export class BookingPageDto extends createZodDto(pageSchema(bookingSchema)) {}

// A class cannot extend a union, so this one is named by hand for the API's description.
export const BookingDto = Object.defineProperty(createZodDto(bookingSchema), 'name', {
  value: 'BookingDto',
});
