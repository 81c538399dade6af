import type { ShareLink } from '../../types/platform';

export const shareLink: ShareLink = async (link) => {
  try {
    if (navigator.canShare?.(link)) {
      await navigator.share(link);
      return 'shared';
    }
    await navigator.clipboard.writeText(link.url);
    return 'copied';
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError' ? 'dismissed' : 'failed';
  }
};
