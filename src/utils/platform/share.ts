import { Platform, Share } from 'react-native';
import type { ShareLink } from '../../types/platform';

export const shareLink: ShareLink = async ({ title, url }) => {
  // Android's share sheet ignores `url`.
  const content =
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title} ${url}` };
  try {
    const { action } = await Share.share(content);
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  } catch {
    return 'failed';
  }
};
