import type { ReactElement } from 'react';
import type { Pin } from '../../../core/contract/lines';
import { categories } from '../../component/line/categories';
import { SignBand } from '../../component/ui/SignBand';
import { formatFacts } from '../../utils/formatFacts';
import { statusLabels } from '../../utils/formatWait';
import { ShareButton } from '../shared/lines/ShareButton';

interface Props {
  pin: Pin | undefined;
  onBack: () => void;
}

/** What the line is for. */
export function LineHeader({ pin, onBack }: Props): ReactElement {
  if (!pin) return <SignBand title="Line" onBack={onBack} />;
  return (
    <SignBand
      overline={formatFacts(categories[pin.category].label, statusLabels[pin.status])}
      title={pin.title}
      onBack={onBack}
      actions={pin.status !== 'hidden' && <ShareButton line={pin} />}
    />
  );
}
