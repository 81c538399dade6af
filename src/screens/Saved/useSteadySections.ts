import { useMemo, useState } from 'react';
import { type Section, withRows } from './board';

interface SteadySections {
  sections: Section[];
  /** Live news would now put the rows in another order. */
  isOutOfOrder: boolean;
}

const idsIn = (sections: Section[]): string[] => sections.flatMap(({ data }) => data);

const keepOnly = (ids: Set<string>, sections: Section[]): Section[] =>
  withRows(sections.map(({ key, data }) => ({ key, data: data.filter((id) => ids.has(id)) })));

/**
 * Keeps each row where it is while waits change, until `occasion` changes or a new row needs a
 * place. A removed row keeps its place too, so Undo puts it back there.
 */
export function useSteadySections(wanted: Section[], occasion: string): SteadySections {
  const [held, setHeld] = useState({ occasion, sections: wanted });
  const { hasNewRow, ...steady } = useMemo(() => {
    const [heldIds, wantedIds] = [new Set(idsIn(held.sections)), new Set(idsIn(wanted))];
    const hasLostRow = [...heldIds].some((id) => !wantedIds.has(id));
    // The same sections, where they can be, so that the list does not render again.
    const sections = hasLostRow ? keepOnly(wantedIds, held.sections) : held.sections;
    return {
      sections,
      isOutOfOrder: JSON.stringify(sections) !== JSON.stringify(wanted),
      hasNewRow: [...wantedIds].some((id) => !heldIds.has(id)),
    };
  }, [held, wanted]);
  if (hasNewRow || held.occasion !== occasion) setHeld({ occasion, sections: wanted });
  return steady;
}
