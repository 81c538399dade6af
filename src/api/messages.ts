import type { InfiniteData } from '@reduxjs/toolkit/query';
import {
  type Message,
  type MessagePage,
  messagePageSchema,
  messageSchema,
} from '../../core/contract/chat';
import { afterAnswer, api, type ApiThunk } from './api';
import type { Cursor } from './paging';

/** The latest page comes first. Each later one is fetched `before` the oldest message so far. */
type History = InfiniteData<MessagePage, Cursor>;

const chatTag = (id: string): { type: 'Chat'; id: string } => ({ type: 'Chat', id });

export const newestFirst = (pages: readonly MessagePage[]): Message[] =>
  pages.flatMap(({ messages }) => messages).sort((a, b) => b.seq - a.seq);

export const messagesApi = api.enhanceEndpoints({ addTagTypes: ['Chat'] }).injectEndpoints({
  endpoints: (build) => ({
    /** A refetch reads every loaded page again, which brings in missed edits and removals. */
    getMessages: build.infiniteQuery<MessagePage, string, Cursor>({
      query: ({ queryArg: lineId, pageParam: before }) => ({
        url: `/lines/${encodeURIComponent(lineId)}/messages`,
        params: { before },
      }),
      responseSchema: messagePageSchema,
      providesTags: (_history, _error, lineId) => [chatTag(lineId)],
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ hasMore }, pages) =>
          hasMore ? newestFirst(pages).at(-1)?.id : undefined,
      },
    }),
    editMessage: build.mutation<Message, Pick<Message, 'id' | 'text'>>({
      query: ({ id, ...body }) => ({ url: `/messages/${id}`, method: 'PATCH', body }),
      responseSchema: messageSchema,
      onQueryStarted: afterAnswer(messageArrived),
    }),
    deleteMessage: build.mutation<void, string>({
      query: (id) => ({ url: `/messages/${id}`, method: 'DELETE' }),
      onQueryStarted: afterAnswer((_answer, id) => messageGone(id)),
    }),
  }),
});

/** Applies news now, and again after a fetch under way, whose answer may predate the news. */
function amendChat(lineId: string, amend: (history: History) => void): ApiThunk {
  return (dispatch) => {
    const apply = (): unknown =>
      dispatch(messagesApi.util.updateQueryData('getMessages', lineId, amend));
    apply();
    void dispatch(messagesApi.util.getRunningQueryThunk('getMessages', lineId))?.then(apply);
  };
}

function place({ pages }: History, message: Message): void {
  for (const { messages } of pages) {
    const index = messages.findIndex(({ id }) => id === message.id);
    if (index !== -1) return void (messages[index] = message);
  }
  // An edit from beyond the loaded pages would leave a gap in the history.
  const isAmongLoaded = pages.some(({ messages }) => messages.some(({ seq }) => seq < message.seq));
  if (isAmongLoaded || !pages.at(-1)?.hasMore) pages[0]?.messages.push(message);
}

/** A message that is new, edited or restored, or whose author has left. */
export function messageArrived(message: Message): ApiThunk {
  return amendChat(message.lineId, (history) => place(history, message));
}

export const refetchChat =
  (lineId: string): ApiThunk =>
  (dispatch) =>
    void dispatch(messagesApi.util.invalidateTags([chatTag(lineId)]));

/** The message was deleted or hidden. */
export function messageGone(id: string): ApiThunk {
  return (dispatch, getState) => {
    for (const lineId of messagesApi.util.selectCachedArgsForQuery(getState(), 'getMessages')) {
      const { data } = messagesApi.endpoints.getMessages.select(lineId)(getState());
      const isOwn = newestFirst(data?.pages ?? []).find((message) => message.id === id)?.mine;
      dispatch(
        amendChat(lineId, ({ pages }) => {
          for (const page of pages) page.messages = page.messages.filter((kept) => kept.id !== id);
        }),
      );
      // Its author still sees a hidden message, marked as such.
      if (isOwn) dispatch(refetchChat(lineId));
    }
  };
}

export const { useGetMessagesInfiniteQuery, useEditMessageMutation, useDeleteMessageMutation } =
  messagesApi;
