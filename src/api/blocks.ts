import {
  type Block,
  type BlockList,
  blockListSchema,
  blockSchema,
} from '../../core/contract/moderation';
import type { Target } from '../../core/contract/targets';
import { afterAnswer, api, refetchEverything } from './api';

/** For a write that can hide or reveal things on any open screen. */
export const changesWhatIsVisible = { onQueryStarted: afterAnswer(refetchEverything) };

const blocksApi = api.injectEndpoints({
  endpoints: (build) => ({
    getBlocks: build.query<BlockList, void>({
      query: () => '/blocks',
      responseSchema: blockListSchema,
    }),
    /** Blocks whoever wrote the target. */
    blockAuthor: build.mutation<Block, Target>({
      query: (body) => ({ url: '/blocks', method: 'POST', body }),
      responseSchema: blockSchema,
      ...changesWhatIsVisible,
    }),
    unblock: build.mutation<void, string>({
      query: (id) => ({ url: `/blocks/${id}`, method: 'DELETE' }),
      ...changesWhatIsVisible,
    }),
  }),
});

export const { useGetBlocksQuery, useBlockAuthorMutation, useUnblockMutation } = blocksApi;
