import * as z from 'zod';
import { currencySchema, dateSchema } from './fields';

/** `rates[code]` is how much of that currency one unit of `base` buys. */
export const rateTableSchema = z.object({
  base: currencySchema,
  date: dateSchema,
  rates: z.record(currencySchema, z.number().positive()),
});
export type RateTable = z.infer<typeof rateTableSchema>;
