/** Null asks for the first page. */
export type Cursor = string | null;

/** The `infiniteQueryOptions` of a list that the server pages by cursor. */
export const byCursor = {
  initialPageParam: null,
  getNextPageParam: ({ nextCursor }: { nextCursor: Cursor }): Cursor => nextCursor,
};
