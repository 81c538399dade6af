/** What a list needs of an infinite query. */
export interface Paged<Page> {
  currentData?: { pages: Page[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}
