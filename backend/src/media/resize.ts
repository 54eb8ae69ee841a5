import { refuse } from '../tables/data-faults';

/** The longest side in pixels. */
const SIZES = { large: 1600, thumbnail: 480 };
export type PhotoSize = keyof typeof SIZES;

const MOST_PIXELS = 120_000_000;

export interface ResizedPhoto {
  width: number;
  height: number;
  files: Record<PhotoSize, Buffer>;
}

/** Upright JPEGs with none of the original's tags, so its location is gone too. */
export async function resizePhoto(original: Buffer): Promise<ResizedPhoto> {
  // Loaded here because it is large, and most runs of the server never need it.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoadSvg'] });
  const fitted = (bytes: Buffer, side: number): ReturnType<typeof sharp> =>
    sharp(bytes, { autoOrient: true, limitInputPixels: MOST_PIXELS, failOn: 'error' })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 });
  try {
    const { data, info } = await fitted(original, SIZES.large).toBuffer({
      resolveWithObject: true,
    });
    const thumbnail = await fitted(data, SIZES.thumbnail).toBuffer();
    return { width: info.width, height: info.height, files: { large: data, thumbnail } };
  } catch {
    return refuse(
      `This cannot be read as a picture. Use a JPEG, PNG or WebP of at most ${MOST_PIXELS / 1e6} megapixels.`,
    );
  }
}
