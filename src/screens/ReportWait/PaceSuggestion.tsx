import type { ReactElement } from 'react';
import { LIMITS } from '../../../core/contract/limits';
import { peopleCountSchema } from '../../../core/contract/reports';
import { useGetPaceQuery } from '../../api/reports';
import { Banner } from '../../component/ui/Banner';
import { useCatchUp } from '../../store/connection/useCatchUp';
import { formatCount } from '../../utils/formatCount';
import { formatWait } from '../../utils/formatWait';
import { reportableWait } from '../../utils/reportableWait';
import type { ReportDraft } from '../shared/lines/reportDraft';

interface Props {
  lineId: string;
  draft: ReportDraft;
  onAccept: (waitMin: number) => void;
}

/** Turns the head count into a wait, where the line's pace is known. Only the user moves the dial. */
export function PaceSuggestion({ lineId, draft, onAccept }: Props): ReactElement | null {
  const query = useGetPaceQuery(lineId);
  useCatchUp(query);
  const pace = query.currentData?.minutesPerPerson;
  const people = peopleCountSchema.safeParse(Number(draft.people)).data;
  if (!pace || !people || draft.ended || pace * people > LIMITS.waitMin) return null;

  const waitMin = Math.max(LIMITS.waitStepMin, reportableWait(pace * people));
  const wait = formatWait(waitMin);
  const accept = { label: `Use ${wait}`, onPress: () => onAccept(waitMin) };
  return (
    <Banner
      tone="info"
      icon="people-outline"
      message={`${formatCount(people, 'person', 'people')} here usually means about ${wait}`}
      action={draft.waitMin === waitMin ? undefined : accept}
    />
  );
}
