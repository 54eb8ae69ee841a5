/** Seeded choices (a Lehmer generator), so that any run can be played again. */
export class Dice {
  private state: number;

  constructor(seed: number) {
    this.state = ((seed + 1) * 1_000_003) % 2_147_483_647;
  }

  next(): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state / 2_147_483_647;
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[Math.floor(this.next() * items.length)];
  }
}
