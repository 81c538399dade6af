import { memo, type ReactElement } from 'react';
import type { Pin } from '../../../core/contract/lines';
import { SignBand } from '../../component/ui/SignBand';
import { ShareButton } from '../shared/lines/ShareButton';

interface Props {
  pin: Pin | undefined;
  onBack: () => void;
}

export const LineHeader = memo(function LineHeader({ pin, onBack }: Props): ReactElement {
  return (
    <SignBand
      compact
      title={pin?.placeName ?? 'Line'}
      onBack={onBack}
      actions={pin && pin.status !== 'hidden' && <ShareButton line={pin} />}
    />
  );
});
