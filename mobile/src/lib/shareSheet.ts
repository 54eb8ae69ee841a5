import { Platform, Share } from 'react-native';
import { waitUntilClosed } from './presentation';

export interface SharedLink {
  title: string;
  url: string;
}

export type ShareOutcome = 'shared' | 'copied' | 'dismissed';

export async function shareLink({ title, url }: SharedLink): Promise<ShareOutcome> {
  // Android's sheet ignores `url`, so there the link travels as the message.
  const content = Platform.OS === 'ios' ? { url } : { title, message: url };
  await waitUntilClosed('sheet');
  const { action } = await Share.share(content, { subject: title, dialogTitle: title });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
