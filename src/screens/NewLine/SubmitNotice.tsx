import type { ReactElement } from 'react';
import { ERRORS } from '../../../core/contract/errors';
import { isInsideCity } from '../../../core/rules/cityLimit';
import type { Point } from '../../../core/rules/geo';
import type { ApiRefusal } from '../../api/refusal';
import { Banner } from '../../component/ui/Banner';
import { NotNear } from '../shared/lines/NotNear';
import { type PlaceChoice, pointOf } from '../shared/places/placeChoice';

interface Props {
  where: PlaceChoice | null;
  /** The existing line chosen under "Is it this one?". It can be further away than the user's own pin. */
  existing: Point | null;
  refusal: ApiRefusal | null;
}

/** Says why the line cannot be created, as soon as that is known. */
export function SubmitNotice({ where, existing, refusal }: Props): ReactElement | null {
  const at = where && pointOf(where);

  if (at && !isInsideCity(at)) return <Banner tone="danger" message={ERRORS.OUTSIDE_CITY[1]} />;
  if (refusal?.fields) return <Banner tone="danger" message="Check the fields marked in red" />;
  if (refusal?.code === 'TOO_FAR' && existing) return <NotNear target={existing} />;
  // A duplicate and a distant user are each explained in their own place.
  if (refusal && !refusal.candidates && refusal.code !== 'TOO_FAR') {
    return <Banner tone="danger" message={refusal.message} />;
  }
  return at && <NotNear target={at} />;
}
