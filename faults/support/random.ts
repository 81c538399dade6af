import { hash } from 'node:crypto';

/** Repeatable choices: the same seed gives the same run. */
export class Random {
  private draws = 0;

  constructor(private readonly seed: string) {}

  between(min: number, max: number): number {
    const draw = parseInt(hash('sha256', `${this.seed}:${this.draws++}`).slice(0, 12), 16);
    return min + (draw % (max - min + 1));
  }

  oneIn(odds: number): boolean {
    return this.between(1, odds) === 1;
  }

  pick<T>(choices: readonly T[]): T {
    return choices[this.between(0, choices.length - 1)] as T;
  }
}
