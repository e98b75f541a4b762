/** For each character, a bit set of the positions whose text has it. */
export class CharacterIndex {
  private readonly sets = new Map<string, Int32Array>();
  private readonly none: Int32Array;

  constructor(size: number) {
    this.none = new Int32Array(Math.ceil(size / 32));
  }

  add(position: number, text: string): void {
    const word = position >>> 5;
    for (const character of text) {
      const set = this.sets.get(character) ?? this.none.slice();
      set[word] = (set[word] ?? 0) | bitAt(position % 32);
      this.sets.set(character, set);
    }
  }

  /** The positions that have every character of a text that is not empty, in rising order. */
  withAll(text: string): number[] {
    const sets = [...text].map((character) => this.sets.get(character) ?? this.none);
    if (sets.includes(this.none)) return [];
    const positions: number[] = [];
    for (let word = 0; word < this.none.length; word++) {
      let bits = ~0;
      for (const set of sets) bits &= set[word] ?? 0;
      for (; bits !== 0; bits ^= bitAt(Math.clz32(bits))) {
        positions.push(word * 32 + Math.clz32(bits));
      }
    }
    return positions;
  }
}

/** Counted from the left, as `Math.clz32` counts. */
const bitAt = (place: number): number => (1 << 31) >>> place;
