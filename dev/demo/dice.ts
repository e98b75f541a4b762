/** A well-mixed 32-bit hash of two integers. */
export function mix(a: number, b: number): number {
  let bits = Math.imul(a, 0x9e3779b1) + Math.imul(b, 0x85ebca77) + 0x165667b1;
  bits = Math.imul(bits ^ (bits >>> 16), 0x21f0aaad);
  bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
  return (bits ^ (bits >>> 15)) >>> 0;
}

export const words = (text: string): string[] => text.trim().split(/\s+/);

/** Counts round the list as often as it takes. */
export const nth = <Item>(items: readonly Item[], index: number): Item =>
  items.at(index % items.length) as Item;

/** The same seed gives the same throws, which makes the demo the same everywhere. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number) {}

  between(low: number, high: number): number {
    return low + ((high - low) * mix(this.seed, this.throws++)) / 2 ** 32;
  }

  /** Both ends are included. */
  whole(low: number, high: number): number {
    return Math.floor(this.between(low, high + 1));
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return nth(items, this.whole(0, items.length - 1));
  }

  /** Different items, in a random order. */
  some<Item>(items: readonly Item[], count: number): Item[] {
    const left = [...items];
    const draw = (): Item[] => left.splice(this.whole(0, left.length - 1), 1);
    return Array.from({ length: count }, draw).flat();
  }
}
