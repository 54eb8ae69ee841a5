import * as z from 'zod';
import { requiredTextSchema, textSchema } from './fields';

const OTHER_SCHEME = /^(?!https?:)[a-z][a-z0-9+.-]*:\S/i;

/** What must be known of a photo before it is shown. */
export const creditsSchema = z.object({
  credit: z.string('Say who took the photo.').pipe(requiredTextSchema(200)),
  licence: z.string('Name the licence, such as CC BY-SA 4.0.').pipe(requiredTextSchema(200)),
  source: textSchema(1000)
    .trim()
    .refine(text => !OTHER_SCHEME.test(text), 'Use an http or https address.')
    .optional(),
});
export type Credits = z.infer<typeof creditsSchema>;
