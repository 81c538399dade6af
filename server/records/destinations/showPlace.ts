import type { ShownSavable } from '../../../core/contract/targets';
import type { AppContext } from '../../context';
import { leadingPinAt } from '../places/findPlace';

/** A saved place as it stands now. Its name may be why it is gone, so then only its whereabouts are told. */
export function showPlace(context: AppContext, targetId: string): ShownSavable {
  const { places } = context;
  const target = { targetType: 'place', targetId } as const;
  const place = places.resolve(targetId);
  if (place) return { ...target, place, line: leadingPinAt(context, place.id) };
  const site = places.lastSiteOf(targetId);
  const whereabouts = site ? places.addressNear(site).replace(/^Near/, 'near') : '';
  return { ...target, formerName: `A place ${whereabouts}`.trim() };
}
