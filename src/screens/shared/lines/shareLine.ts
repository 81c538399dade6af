import type { Pin } from '../../../../core/contract/lines';
import { nameLine } from '../../../../core/rules/lineName';
import { showToast } from '../../../store/device/toasts';
import { serverUrl } from '../../../utils/platform/serverUrl';
import { shareLink } from '../../../utils/platform/share';

/** The wait is left out: a message is read long after it is sent, and the link stays current. */
export async function shareLine(line: Pin): Promise<void> {
  const outcome = await shareLink({
    title: nameLine(line),
    url: `${serverUrl()}/app/line/${line.id}`,
  });
  if (outcome === 'copied') showToast('Link copied');
  if (outcome === 'failed') showToast("Couldn't share the link");
}
