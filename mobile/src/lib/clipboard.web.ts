import { Clipboard } from 'react-native';
import type * as Phone from './clipboard';

// Unlike navigator.clipboard, this also works on a page served over plain HTTP.
export const copyText: typeof Phone.copyText = async text => {
  const copied: unknown = Clipboard.setString(text);
  if (!copied) {
    throw new Error('This browser did not allow copying.');
  }
};
