import type { Pin } from '../../../../core/contract/lines';
import { showToast } from '../../../store/device/toasts';
import { serverUrl } from '../../../utils/platform/serverUrl';
import { shareLink } from '../../../utils/platform/share';

/** The wait is left out: a message is read long after it is sent, and the link stays current. */
export async function shareLine({ id, title, placeName }: Pin): Promise<void> {
  const outcome = await shareLink({
    title: `${title} at ${placeName}`,
    url: `${serverUrl()}/app/line/${id}`,
  });
  if (outcome === 'copied') showToast('Link copied');
  if (outcome === 'failed') showToast("Couldn't share the link");
}
