import { LRUCache } from 'lru-cache';
import { pinyin } from 'pinyin-pro';

export interface Searchable {
  code: string;
  name: string;
  managers: readonly string[];
}

/** From the closest kind of match to the loosest. */
export const MATCHES = ['whole', 'start', 'manager', 'within', 'loose', 'looseInitials'] as const;
type Match = (typeof MATCHES)[number];

export interface SearchField {
  textOf: (fund: Searchable) => string;
  match: (text: string, words: string) => Match | false;
}

/** Folds case, width and spaces, so that `ｙｆｄ 消费` and `YFD消费` are the same text. */
export const normalised = (text: string): string =>
  text.normalize('NFKC').toLowerCase().replace(/\s/g, '');

// Reading a name aloud is most of the cost of an index, and names outlive many reloads.
const initialsOf = new LRUCache<string, string>({
  max: 100_000,
  memoMethod: (name) =>
    pinyin(normalised(name), { pattern: 'first', toneType: 'none', separator: '' }),
});

function unbrokenMatch(text: string, words: string): Match | false {
  const position = text.indexOf(words);
  if (position === 0) return text.length === words.length ? 'whole' : 'start';
  return position > 0 && 'within';
}

function hasInOrder(text: string, words: string): boolean {
  let position = -1;
  for (const character of words) {
    position = text.indexOf(character, position + 1);
    if (position < 0) return false;
  }
  return true;
}

export const SEARCH_FIELDS: SearchField[] = [
  { textOf: ({ code }) => code, match: unbrokenMatch },
  {
    textOf: ({ name }) => normalised(name),
    match: (name, words) => unbrokenMatch(name, words) || (hasInOrder(name, words) && 'loose'),
  },
  {
    textOf: ({ name }) => initialsOf.memo(name),
    match: (initials, words) =>
      unbrokenMatch(initials, words) ||
      (initials.startsWith(words.slice(0, 2)) && hasInOrder(initials, words) && 'looseInitials'),
  },
  {
    // Normalised words hold no space, so spaces keep the names and their initials apart.
    textOf: ({ managers }) =>
      managers.map((name) => ` ${normalised(name)} ${initialsOf.memo(name)} `).join(''),
    match: (names, words) =>
      names.includes(words) && (names.includes(` ${words} `) ? 'manager' : 'loose'),
  },
];
