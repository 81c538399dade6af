/** Candidates are cut back to the limit whenever there are this many times more. */
const SLACK = 3;

/** Picks the youngest few of many items. Ages are whole numbers, and ties keep their order. */
export class NewestFew<Item> {
  private items: Item[] = [];
  private ages: number[] = [];
  private tooOld = Infinity;
  offered = 0;

  constructor(private readonly limit: number) {}

  offer(item: Item, age: number): void {
    this.offered += 1;
    if (age >= this.tooOld) return;
    this.items.push(item);
    this.ages.push(age);
    if (this.items.length < SLACK * this.limit) return;
    this.take();
    this.tooOld = this.ages.at(-1) as number;
  }

  /** Youngest first. Each age and its index are made one number, as bare numbers sort much faster. */
  take(): Item[] {
    const { items, ages } = this;
    const count = items.length;
    const keys = new Float64Array(count);
    for (let index = 0; index < count; index += 1)
      keys[index] = (ages[index] as number) * count + index;
    keys.sort();

    this.items = [];
    this.ages = [];
    for (let rank = 0; rank < Math.min(count, this.limit); rank += 1) {
      const age = Math.floor((keys[rank] as number) / count);
      this.items.push(items[(keys[rank] as number) - age * count] as Item);
      this.ages.push(age);
    }
    return this.items;
  }
}
