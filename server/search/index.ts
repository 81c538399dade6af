// All that the rest of the server may use of search.
export type { Searchable } from './entries';
export { type Found, SearchIndex } from './searchIndex';
export { keywordsOf, wordsOf } from './words';
