import { launchImageLibrary } from 'react-native-image-picker';
import { waitUntilClosed } from './presentation';

export interface PickedPhoto {
  /** Shows the photo in an `Image`. */
  uri: string;
  bytes: number;
  /** What this platform's `FormData` takes as a file. */
  file: Blob | { uri: string; name: string; type: string };
}

/** Opens the system's picker, which needs no permission. Undefined if nothing was chosen. */
export async function pickPhoto(): Promise<PickedPhoto | undefined> {
  const { assets, errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    // JPEG in place of HEIC, which the server cannot read.
    assetRepresentationMode: 'compatible',
  });
  // The answer can come while the picker is still sliding away.
  await waitUntilClosed('photoPicker');
  if (errorCode) {
    throw new Error('The photo library could not be opened.');
  }
  const { uri, fileSize = 0, fileName = 'photo', type = 'image/jpeg' } = assets?.[0] ?? {};
  return uri ? { uri, bytes: fileSize, file: { uri, name: fileName, type } } : undefined;
}
