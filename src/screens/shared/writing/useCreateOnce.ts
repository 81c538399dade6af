import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { toRefusal } from '../../../api/refusal';

interface Steps<Made> {
  create: (id: string) => Promise<Made>;
  /** Brings what an earlier try stored into line with the draft as it is now. */
  amend: (id: string) => Promise<Made>;
}

/**
 * Lets a form make one thing, however often it is sent. Every try has the same id, so when an answer
 * was lost and the draft has been edited since, the server's CONFLICT says that the first was stored.
 */
export function useCreateOnce(): <Made>(steps: Steps<Made>) => Promise<Made> {
  const [id] = useState(() => uuid());
  const isStored = useRef(false);
  return async ({ create, amend }) => {
    if (!isStored.current) {
      try {
        return await create(id);
      } catch (error) {
        if (toRefusal(error).code !== 'CONFLICT') throw error;
        isStored.current = true;
      }
    }
    return amend(id);
  };
}
