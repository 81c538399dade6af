/** What a list needs of an infinite query. */
export interface Paged<Page> {
  currentData?: { pages: Page[] };
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  hasNextPage: boolean;
  /** The error is that of a further page, not of a refresh. */
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}
