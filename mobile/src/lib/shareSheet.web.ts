import { copyText } from './clipboard';
import type * as Phone from './shareSheet';

/** Copies the link where the browser has no share sheet, or refuses to open it. */
export const shareLink: typeof Phone.shareLink = async link => {
  try {
    await navigator.share(link);
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') {
      return 'dismissed';
    }
    await copyText(link.url);
    return 'copied';
  }
};
