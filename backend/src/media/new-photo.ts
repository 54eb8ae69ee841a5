import { createHash } from 'node:crypto';
import { requiredTextSchema, textSchema } from '@trip-planner/rules';
import * as z from 'zod';
import { resizePhoto, type ResizedPhoto } from './resize';

const OTHER_SCHEME = /^(?!https?:)[a-z][a-z0-9+.-]*:\S/i;

export const creditsSchema = z.object({
  credit: z.string('Say who took the photo.').pipe(requiredTextSchema(200)),
  licence: z.string('Name the licence, such as CC BY-SA 4.0.').pipe(requiredTextSchema(200)),
  source: textSchema(1000)
    .trim()
    .refine(text => !OTHER_SCHEME.test(text), 'Use an http or https address.')
    .optional(),
});
export type Credits = z.infer<typeof creditsSchema>;

export interface NewPhoto extends ResizedPhoto, Credits {
  id: string;
  attractionId: string | null;
}

/** The id follows from the picture and its attraction, so adding it twice stores it once. */
export async function preparePhoto(
  original: Buffer,
  attractionId: string | null,
  credits: Credits,
): Promise<NewPhoto> {
  const id = createHash('sha256')
    .update(`${attractionId}:`)
    .update(original)
    .digest('hex')
    .slice(0, 32);
  return { id, attractionId, ...credits, ...(await resizePhoto(original)) };
}
