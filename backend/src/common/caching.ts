/** The `Cache-Control` of a file whose address changes whenever its content does. */
export const KEEP_FOR_EVER = 'public, max-age=31536000, immutable';
