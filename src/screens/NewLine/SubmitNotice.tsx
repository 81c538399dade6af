import type { ReactElement } from 'react';
import { ERRORS } from '../../../core/contract/errors';
import { isInsideCity } from '../../../core/rules/cityLimit';
import { isNearEnoughToReport } from '../../../core/rules/geo';
import type { ApiRefusal } from '../../api/refusal';
import { Banner } from '../../component/ui/Banner';
import { usePosition } from '../../store/position';
import { NotNear } from '../shared/NotNear';
import { type PlaceChoice, pointOf } from '../shared/placeChoice';

interface Props {
  where: PlaceChoice | null;
  refusal: ApiRefusal | null;
}

/** What stands between the draft and the map, said as soon as it is known. */
export function SubmitNotice({ where, refusal }: Props): ReactElement | null {
  const position = usePosition();
  const at = where && pointOf(where);
  const isNear = position && at && isNearEnoughToReport(position, at);

  if (at && !isInsideCity(at)) return <Banner tone="danger" message={ERRORS.OUTSIDE_CITY[1]} />;
  if (refusal?.fields) return <Banner tone="danger" message="Check the fields marked in red" />;
  // The user can be near their own pin and still too far from the line it turned out to be.
  const isExplained = refusal?.candidates || (refusal?.code === 'TOO_FAR' && !isNear);
  if (refusal && !isExplained) return <Banner tone="danger" message={refusal.message} />;
  return at && <NotNear target={at} />;
}
