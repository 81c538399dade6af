import { Field, squaredDistance } from './entryTable';
import { Fit } from './fit';
import { BEGUN, FILLER_BIT, SLIPPED, WHOLE } from './marks';
import type { Postings } from './postings';
import type { Ranking } from './scan';
import type { TermMatches } from './termMatches';

/** Terms that more entries hold than this say too little to be worth their reading time. */
const MAX_ENTRIES_READ = 2000;

/** What a term is worth, as a share of its rarity, by how it matches and where. */
const SHARES: Record<number, number> = { [WHOLE]: 1, [BEGUN]: 0.6, [SLIPPED]: 0.5 };
/** People tend to begin with the name. */
const LATER_TERM_SHARE = 0.9;
const DETAIL_SHARE = 0.6;
/** What a word of the name costs, as a share of its rarity, when the query lacks it. */
const UNASKED_SHARE = 0.25;

/**
 * Offers the shortlist entries that hold only some of the terms. Each term counts by its rarity, so
 * that in "lucali menu" the name decides.
 */
export function scanPartly(
  matches: readonly TermMatches[],
  postings: Postings,
  entryCount: number,
  { query, shortlist, near, accepts }: Ranking,
): void {
  const { table, marks } = query;
  const namesWith = (id: number): number => postings.inNames[id]?.length ?? 0;
  const rarity = (entries: number): number => Math.log(1 + entryCount / Math.max(1, entries));
  // By the bit of a word's mark. The looser a match, the more entries share it.
  const worth = { inName: [] as number[], inDetails: [] as number[] };
  matches.forEach(({ groups }, term) => {
    let [names, uses] = [0, 0];
    for (const { set, ids, uses: more } of groups) {
      for (const id of ids) names += namesWith(id);
      uses += more;
      const share = (SHARES[set] as number) * LATER_TERM_SHARE ** term;
      worth.inName[set + term] = share * rarity(names);
      worth.inDetails[set + term] = share * rarity(uses) * DETAIL_SHARE;
    }
  });

  function scoreOf(entry: number): number {
    const kindAt = table[entry + Field.kindAt] as number;
    const best = matches.map(() => 0);
    let unasked = 0;
    let touchesName = false;
    for (let at = entry + Field.words; at < (table[entry + Field.end] as number); at++) {
      const id = table[at] as number;
      const mark = marks[id] as number;
      if (mark & FILLER_BIT) continue;
      if (at < kindAt && mark) touchesName = true;
      else if (at < kindAt) unasked += rarity(namesWith(id));
      if (!mark) continue;
      // The lowest bit is the closest match.
      const bit = 31 - Math.clz32(mark & -mark);
      const value = (at < kindAt ? worth.inName : worth.inDetails)[bit] as number;
      best[bit % BEGUN] = Math.max(best[bit % BEGUN] as number, value);
    }
    return best.reduce((sum, value) => sum + value, touchesName ? -UNASKED_SHARE * unasked : 0);
  }

  for (const entry of candidates(matches, postings)) {
    // The score only orders these matches among themselves.
    const fit = Fit.someWords - scoreOf(entry) / 1000;
    const weight = table[entry + Field.weight] as number;
    const tieBreak = near ? squaredDistance(table, entry, near) : weight;
    if (shortlist.admits(fit, tieBreak) && accepts(entry)) shortlist.offer(entry, fit, tieBreak);
  }
}

/** The entries that hold the rarest words that the terms stand for. */
function candidates(matches: readonly TermMatches[], postings: Postings): Set<number> {
  const found = new Set<number>();
  // A term's looser matches wait for its closer ones.
  const groups = matches.flatMap((each) => {
    let uses = 0;
    return each.groups.map((group) => ({ ids: group.ids, uses: (uses += group.uses) }));
  });
  for (const { ids, uses } of groups.sort((a, b) => a.uses - b.uses)) {
    if (found.size > 0 && found.size + uses > MAX_ENTRIES_READ) break;
    for (const id of ids) {
      for (const lists of [postings.inNames, postings.inDetails])
        for (const entry of lists[id] ?? []) found.add(entry);
    }
  }
  return found;
}
