/** Runs of letters and digits, whatever their width or case. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Every character and pair of characters. A text that has a word has all of that word's keys. */
export function searchKeysOf(words: readonly string[]): string[] {
  const keys = words.flatMap((word) =>
    [...word].flatMap((character, index, all) => [character, character + (all[index + 1] ?? '')]),
  );
  return [...new Set(keys)];
}
