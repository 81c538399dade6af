import type { ReactElement } from 'react';
import type { Line, Pin } from '../../../core/contract/lines';
import { categories } from '../../component/line/categories';
import { SignBand } from '../../component/ui/SignBand';
import { formatFacts } from '../../utils/formatFacts';
import { statusLabels } from '../../utils/formatWait';
import { ShareButton } from '../shared/ShareButton';

const ONE_LINE_CHARS = 36;

/** Breaks between name and address when both won't fit on a line. */
function describePlace(name: string, address: string | undefined): string {
  const together = formatFacts(name, address);
  return address && together.length > ONE_LINE_CHARS ? `${name}\n${address}` : together;
}

interface Props {
  pin: Pin | undefined;
  line: Line | undefined;
  onBack: () => void;
}

/** What the line is for, and where. */
export function LineHeader({ pin, line, onBack }: Props): ReactElement {
  if (!pin) return <SignBand title="Line" onBack={onBack} />;
  return (
    <SignBand
      overline={formatFacts(categories[pin.category].label, statusLabels[pin.status])}
      title={pin.title}
      subtitle={describePlace(pin.placeName, line?.place.address)}
      onBack={onBack}
      actions={pin.status !== 'hidden' && <ShareButton line={pin} />}
    />
  );
}
