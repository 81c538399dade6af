interface Candidate {
  readonly entry: number;
  readonly fit: number;
  readonly tieBreak: number;
}

/** The best few entries seen so far: by fit, then tie-break, then the order they were added in. */
export class Shortlist {
  private readonly best: Candidate[] = [];
  /** The last place's figures, or Infinity while there is room. */
  worstFit = Infinity;
  worstTieBreak = Infinity;

  constructor(private readonly limit: number) {}

  get bestFit(): number {
    return this.best[0]?.fit ?? Infinity;
  }

  get size(): number {
    return this.best.length;
  }

  get candidates(): readonly Candidate[] {
    return this.best;
  }

  get entries(): number[] {
    return this.best.map(({ entry }) => entry);
  }

  admits(fit: number, tieBreak: number): boolean {
    return fit < this.worstFit || (fit === this.worstFit && tieBreak <= this.worstTieBreak);
  }

  offer(entry: number, fit: number, tieBreak: number): void {
    if (!this.admits(fit, tieBreak)) return;
    const { best } = this;
    for (let at = 0; at < best.length; at++) {
      const earlier = best[at] as Candidate;
      if (earlier.entry !== entry) continue;
      if (earlier.fit <= fit) return;
      best.splice(at, 1);
    }

    let at = best.length;
    for (; at > 0; at--) {
      const ahead = best[at - 1] as Candidate;
      if ((ahead.fit - fit || ahead.tieBreak - tieBreak || ahead.entry - entry) < 0) break;
      best[at] = ahead;
    }
    best[at] = { entry, fit, tieBreak };
    if (best.length > this.limit) best.pop();

    const last = best[this.limit - 1];
    if (last) {
      this.worstFit = last.fit;
      this.worstTieBreak = last.tieBreak;
    }
  }
}
