import { type ReactElement, useState } from 'react';
import type { Line, Pin } from '../../../core/contract/lines';
import type { Report } from '../../../core/contract/reports';
import { distanceMeters } from '../../../core/rules/geo';
import { WaitPicker } from '../../component/line/WaitPicker';
import { Button } from '../../component/ui/Button';
import { usePosition } from '../../store/device/position';
import { formatDistance } from '../../utils/formatDistance';
import { formatFacts } from '../../utils/formatFacts';
import { haptics } from '../../utils/platform/haptics';
import { CorrectionSheet } from '../shared/lines/CorrectionSheet';
import { NotNear } from '../shared/lines/NotNear';
import { draftFor, type ReportDraft, typedIn } from './draft';
import { ReportExtras } from './ReportExtras';
import { isCoolingDown, ReportNotice } from './ReportNotice';
import { useSendReport } from './useSendReport';
import { WriteSheet } from '../shared/writing/WriteSheet';

interface Props {
  pin: Pin;
  /** Undefined until the whole line has been fetched. */
  line: Line | undefined;
  now: number;
  visible: boolean;
  onClose: () => void;
  onSent: () => void;
}

export function ReportSheet({ pin, line, now, visible, onClose, onSent }: Props): ReactElement {
  const [draft, setDraft] = useState(() => draftFor(pin));
  const [correcting, setCorrecting] = useState<Report | null>(null);
  const { run, busy, refusal, clearRefusal } = useSendReport(pin, onSent);
  const position = usePosition();
  const restart = !!line?.needsRestart || refusal?.code === 'LINE_CLOSED';
  const errors = refusal?.fields ?? {};

  function change(part: Partial<ReportDraft>): void {
    clearRefusal();
    setDraft((current) => ({ ...current, ...part }));
  }

  function choose(waitMin: number): void {
    haptics.selection();
    change({ waitMin, ended: false });
  }

  if (correcting) {
    return (
      <CorrectionSheet
        asScreen
        report={correcting}
        typed={typedIn(draft)}
        onCorrected={onClose}
        onClose={() => setCorrecting(null)}
      />
    );
  }

  const distance = position && `${formatDistance(distanceMeters(position, pin))} away`;
  return (
    <WriteSheet
      asScreen
      visible={visible}
      title="How long if you join now?"
      subtitle={formatFacts(pin.title, distance)}
      dirty={draft.note !== '' || draft.people !== ''}
      onClose={onClose}
      footer={
        <>
          <NotNear target={pin} />
          {!busy && (
            <ReportNotice line={line} refusal={refusal} now={now} onCorrect={setCorrecting} />
          )}
          <Button
            variant={!busy && isCoolingDown(line, now) ? 'secondary' : 'primary'}
            label={submitLabel(draft, restart)}
            busy={busy}
            onPress={() => run(draft, restart)}
          />
        </>
      }
    >
      <ReportExtras
        draft={draft}
        errors={errors}
        canEnd={pin.status !== 'ended'}
        onChange={change}
      />
      <WaitPicker
        value={draft.ended ? null : draft.waitMin}
        placeholder={draft.ended ? 'The line is gone' : undefined}
        error={errors.waitMin}
        onChange={choose}
      />
    </WriteSheet>
  );
}

function submitLabel({ waitMin, ended }: ReportDraft, restart: boolean): string {
  if (ended) return 'Report line ended';
  if (restart) return 'Start this line again';
  return waitMin === null ? 'Report wait' : `Report ${waitMin} min`;
}
