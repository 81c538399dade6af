import { useCallback, useRef } from 'react';
import { v4 as uuid } from 'uuid';

/**
 * Gives a create its client id: the same one while the draft is the same, so that a retry after a
 * lost answer is not stored twice, and a new one once it is edited.
 */
export function useDraftId(): (draft: unknown) => string {
  const last = useRef<{ content: string; id: string } | null>(null);
  return useCallback((draft) => {
    const content = JSON.stringify(draft);
    if (last.current?.content !== content) last.current = { content, id: uuid() };
    return last.current.id;
  }, []);
}
