import { useState } from 'react';
import type { Section } from './board';

interface SteadySections {
  sections: Section[];
  /** Live news would now put the rows in another order. */
  isOutOfOrder: boolean;
}

const isSame = (a: Section[], b: Section[]): boolean => JSON.stringify(a) === JSON.stringify(b);

/** The wanted sections with their rows in the order held. A row that has changed section goes last. */
function inHeldOrder(wanted: Section[], held: Section[]): Section[] {
  return wanted.map(({ key, data }) => {
    const ids = new Set(data);
    const stayed = held.find((section) => section.key === key)?.data.filter((id) => ids.has(id));
    return { key, data: [...new Set([...(stayed ?? []), ...data])] };
  });
}

/**
 * Keeps each row where it is while waits change, until `occasion` changes or a new row needs a
 * place. Only a row that no longer belongs under its heading moves.
 */
export function useSteadySections(wanted: Section[], occasion: string): SteadySections {
  const [held, setHeld] = useState({ occasion, sections: wanted });
  const heldIds = new Set(held.sections.flatMap(({ data }) => data));
  const hasNewRow = wanted.some(({ data }) => data.some((id) => !heldIds.has(id)));
  const isNewOccasion = held.occasion !== occasion;
  const sections = hasNewRow || isNewOccasion ? wanted : inHeldOrder(wanted, held.sections);
  if (isNewOccasion || !isSame(sections, held.sections)) setHeld({ occasion, sections });
  // The held sections keep their identity, so that the list does not render again.
  return { sections: held.sections, isOutOfOrder: !isSame(held.sections, wanted) };
}
