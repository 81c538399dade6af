/** A growing run of 32-bit integers. Search is bound by memory reads, and these lie side by side. */
export class IntList {
  /** Replaced as the list grows, and zero beyond `length`. */
  values = new Int32Array(256);
  length = 0;

  push(value: number): void {
    if (this.length === this.values.length) {
      const larger = new Int32Array(Math.ceil(this.length * 1.5));
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.length++] = value;
  }
}
