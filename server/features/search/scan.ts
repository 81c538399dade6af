import { Field, type FlatPoint, squaredDistance } from './entryTable';
import { Fit, fitOf, leadingFit, type MarkedQuery } from './fit';
import type { Shortlist } from './shortlist';

export interface Ranking {
  readonly query: MarkedQuery;
  readonly penalty: number;
  readonly shortlist: Shortlist;
  readonly near: FlatPoint | undefined;
  readonly accepts: ((entry: number) => boolean) | undefined;
}

const LEADING_EXACT_FIT = leadingFit(Fit.exactName);

/**
 * Offers the shortlist the entries listed under some words: the inner loop of search. `bestFit` is
 * the best that an entry can do when its name has more words than the query. Once the shortlist is
 * full, most entries are too far away to enter even with that fit, and their words go unread.
 */
export function scan(
  wordIds: readonly number[],
  entriesByWord: readonly (readonly number[] | undefined)[],
  bestFit: number,
  ranking: Ranking,
): void {
  const { query, shortlist, near } = ranking;
  const { table, termCount } = query;
  const bestLeadingFit = leadingFit(bestFit);

  for (const id of wordIds) {
    const entries = entriesByWord[id];
    if (!entries) continue;
    for (let at = 0; at < entries.length; at++) {
      const entry = entries[at] as number;
      const weight = table[entry + Field.weight] as number;
      const tieBreak = near ? squaredDistance(table, entry, near) : weight;
      const leads = table[entry + Field.leads] === 1;
      let hope = leads ? bestLeadingFit : bestFit;
      if (weight <= termCount) hope = leads ? LEADING_EXACT_FIT : Fit.exactName;
      if (shortlist.admits(hope, tieBreak)) judge(entry, tieBreak, leads, ranking);
    }
  }
}

function judge(entry: number, tieBreak: number, leads: boolean, ranking: Ranking): void {
  const { query, penalty, shortlist, accepts } = ranking;
  let fit = fitOf(entry, query) + penalty;
  if (fit === Fit.none) return;
  if (leads) fit = leadingFit(fit);
  if (shortlist.admits(fit, tieBreak) && (!accepts || accepts(entry))) {
    shortlist.offer(entry, fit, tieBreak);
  }
}
