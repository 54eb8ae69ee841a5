import { createHash } from 'node:crypto';
import type { Credits } from '@trip-planner/rules';
import { resizePhoto, type ResizedPhoto } from './resize';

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
