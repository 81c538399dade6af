import { Field, type FlatPoint, squaredDistance } from './entryTable';
import { bestDetailFit, bestNameFit, Fit, fitOf, leadingFit, type MarkedQuery } from './fit';
import type { EntriesByWord, Postings } from './postings';
import type { Shortlist } from './shortlist';
import type { TermMatches } from './termMatches';

export interface Ranking {
  readonly query: MarkedQuery;
  readonly penalty: number;
  readonly shortlist: Shortlist;
  readonly near: FlatPoint | undefined;
  readonly accepts: (entry: number) => boolean;
}

/** One pass takes either the entries that lead or the rest. */
export interface Tier {
  readonly postings: Postings;
  readonly leads: boolean;
}

/** The best fit that a list's entries can reach. A short name has no more words than the query. */
interface BestFits {
  readonly shortName: number;
  readonly longName: number;
}

/**
 * Offers the shortlist the entries listed under the words that one term stands for. The likeliest
 * go first, because a full shortlist rules out whole lists without reading them.
 */
export function scan(matches: TermMatches, tiers: readonly Tier[], ranking: Ranking): void {
  const { query, penalty } = ranking;
  const adjusted = (fit: number, leads: boolean): number =>
    leads ? leadingFit(fit + penalty) : fit + penalty;

  for (const { postings, leads } of tiers) {
    for (const { set, ids } of matches.groups) {
      const shortName = adjusted(bestNameFit(query, set, true), leads);
      const longName = adjusted(bestNameFit(query, set, false), leads);
      scanWords(ids, postings.inNames, { shortName, longName }, leads, ranking);
    }
  }
  for (const { postings, leads } of tiers) {
    for (const { set, ids } of matches.groups) {
      const fit = adjusted(bestDetailFit(query, set), leads);
      scanWords(ids, postings.inDetails, { shortName: fit, longName: fit }, leads, ranking);
    }
  }
}

/** The inner loop of search. Most entries are too far away to enter, and their words go unread. */
function scanWords(
  ids: readonly number[],
  entriesByWord: EntriesByWord,
  { shortName, longName }: BestFits,
  leads: boolean,
  ranking: Ranking,
): void {
  const { query, shortlist, near } = ranking;
  const { table, termCount } = query;
  for (const id of ids) {
    if (shortName > shortlist.worstFit) return;
    const entries = entriesByWord[id];
    if (!entries) continue;
    for (let at = 0; at < entries.length; at++) {
      const entry = entries[at] as number;
      if ((table[entry + Field.leads] === 1) !== leads) continue;
      const weight = table[entry + Field.weight] as number;
      const tieBreak = near ? squaredDistance(table, entry, near) : weight;
      const bestFit = weight <= termCount ? shortName : longName;
      if (shortlist.admits(bestFit, tieBreak)) judge(entry, tieBreak, leads, ranking);
    }
  }
}

function judge(entry: number, tieBreak: number, leads: boolean, ranking: Ranking): void {
  const { query, penalty, shortlist, accepts } = ranking;
  let fit = fitOf(entry, query) + penalty;
  if (fit === Fit.none) return;
  if (leads) fit = leadingFit(fit);
  if (shortlist.admits(fit, tieBreak) && accepts(entry)) {
    shortlist.offer(entry, fit, tieBreak);
  }
}
