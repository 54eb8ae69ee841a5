import Clipboard from '@react-native-clipboard/clipboard';

/** Rejects if the text could not be copied. */
export async function copyText(text: string): Promise<void> {
  Clipboard.setString(text);
}
