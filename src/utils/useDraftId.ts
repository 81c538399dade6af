import { useCallback, useRef } from 'react';
import { v4 as uuid } from 'uuid';

/**
 * Gives a report its client id: the same one while the draft is the same, so that a retry after a
 * lost answer is not stored twice. An edited one gets a new id, and the cooldown then offers to
 * correct the first. Whatever has no cooldown uses `useCreateOnce`.
 */
export function useDraftId(): (draft: unknown) => string {
  const last = useRef<{ content: string; id: string } | null>(null);
  return useCallback((draft) => {
    const content = JSON.stringify(draft);
    if (last.current?.content !== content) last.current = { content, id: uuid() };
    return last.current.id;
  }, []);
}
