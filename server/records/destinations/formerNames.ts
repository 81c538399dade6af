import type { Place } from '../../../core/contract/places';
import type { Destination } from '../../../core/contract/targets';
import type { AppContext } from '../../context';
import type { Db } from '../../db/tables';

interface Named {
  id: string;
  title: string;
  place: Place;
  hidden: boolean;
}

type Kind = Destination['targetType'];

/**
 * What to call a line or an event that is gone. Any word that its author chose may be why it was
 * hidden, a dropped pin's name too, so a hidden one is only told by its kind and whereabouts.
 */
export function formerNameOf(context: AppContext, kind: Kind, gone: Named): string {
  if (gone.title && !gone.hidden) return gone.title;
  const whereabouts = context.places.addressNear(gone.place).replace(/^Near/, 'near');
  return `${kind === 'line' ? 'A line' : 'An event'} ${whereabouts}`.trim();
}

/** For a deletion. The name stays only on its saves and stops, and goes with the last of them. */
export async function keepFormerName(
  context: AppContext,
  db: Db,
  kind: Kind,
  deleted: Named,
): Promise<void> {
  const formerName = formerNameOf(context, kind, deleted);
  for (const table of ['saves', 'stops'] as const) {
    await db
      .updateTable(table)
      .set({ formerName })
      .where('targetId', '=', deleted.id)
      .where('targetType', '=', kind)
      .execute();
  }
}
