import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { buildCreateApi, coreModule, reactHooksModule } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';
import { OUTDATED, UNEXPECTED } from './refusal';
import { toleranceModule } from './tolerance';

const createApi = buildCreateApi(coreModule(), reactHooksModule(), toleranceModule);

/** Each resource adds its endpoints and tags from its own file. */
export const api = createApi({
  baseQuery,
  // Only `refetchEverything` sets this off. After a gap in the connection, see `useCatchUp`.
  refetchOnReconnect: true,
  // A screen that opens shows what is cached and asks again, since waits go out of date quickly.
  refetchOnMountOrArgChange: true,
  catchSchemaFailure: ({ issues }) =>
    issues[0]?.message === OUTDATED.message ? OUTDATED : UNEXPECTED,
  endpoints: () => ({}),
});

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- the store's type is not known at this layer
export type ApiThunk<Result = void> = ThunkAction<Result, any, unknown, UnknownAction>;

/** Fetches again what every open screen shows, in front or not, and forgets the rest. */
export const refetchEverything = (): ApiThunk<Promise<void>> => async (dispatch) => {
  // A query under way would be skipped, though its answer may predate what was missed.
  await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  dispatch(api.internalActions.onOnline());
};

/** For `onQueryStarted`. Resolves with null on a failure, which the caller of the endpoint shows. */
export function answerOf<Data>(request: Promise<{ data: Data }>): Promise<{ data: Data } | null> {
  return request.catch(() => null);
}

interface Lifecycle<Data> {
  dispatch: (thunk: ApiThunk<unknown>) => void;
  queryFulfilled: Promise<{ data: Data }>;
}

/** An `onQueryStarted` that dispatches what follows from a successful answer. */
export function afterAnswer<Data, Request>(
  followUp: (answer: Data, request: Request) => ApiThunk<unknown>,
): (request: Request, lifecycle: Lifecycle<Data>) => Promise<void> {
  return async (request, { dispatch, queryFulfilled }) => {
    const answer = await answerOf(queryFulfilled);
    if (answer) dispatch(followUp(answer.data, request));
  };
}
