import { LRUCache } from 'lru-cache';
import { pinyin } from 'pinyin-pro';
import { mapInTurns } from '../platform/in-turns';
import { CharacterIndex } from './character-index';

export interface Searchable {
  code: string;
  name: string;
  managers: readonly string[];
}

interface Entry<Fund> {
  fund: Fund;
  code: string;
  name: string;
  initials: string;
  /** Names and their initials. */
  managers: string[];
}

/** Folds case, width and spaces, so that `ｙｆｄ 消费` and `YFD消费` are the same text. */
export const normalised = (text: string): string =>
  text.normalize('NFKC').toLowerCase().replace(/\s/g, '');

// Reading a name aloud is most of the cost of an index, and names outlive many reloads.
const initialsOf = new LRUCache<string, string>({
  max: 100_000,
  memoMethod: (text) => pinyin(text, { pattern: 'first', toneType: 'none', separator: '' }),
});

function hasInOrder(text: string, words: string): boolean {
  let position = -1;
  for (const character of words) {
    position = text.indexOf(character, position + 1);
    if (position < 0) return false;
  }
  return true;
}

/** From the closest kind of match to the loosest. */
const MATCHES: ((entry: Entry<unknown>, words: string) => boolean)[] = [
  ({ code, name, initials }, words) => code === words || name === words || initials === words,
  ({ code, name, initials }, words) =>
    code.startsWith(words) || name.startsWith(words) || initials.startsWith(words),
  ({ managers }, words) => managers.includes(words),
  ({ code, name, initials }, words) =>
    name.includes(words) || code.includes(words) || initials.includes(words),
  ({ name, managers }, words) =>
    hasInOrder(name, words) || managers.some((manager) => manager.includes(words)),
  ({ initials }, words) => initials.startsWith(words.slice(0, 2)) && hasInOrder(initials, words),
];

function entryOf<Fund extends Searchable>(fund: Fund): Entry<Fund> {
  const name = normalised(fund.name);
  const managers = fund.managers.map(normalised).flatMap((one) => [one, initialsOf.memo(one)]);
  return { fund, code: fund.code, name, initials: initialsOf.memo(name), managers };
}

/** A search reads only the funds that have every one of its characters. */
export class SearchIndex<Fund extends Searchable> {
  private constructor(
    private readonly entries: readonly Entry<Fund>[],
    private readonly characters: CharacterIndex,
  ) {}

  static async of<Fund extends Searchable>(funds: readonly Fund[]): Promise<SearchIndex<Fund>> {
    const characters = new CharacterIndex(funds.length);
    const entries = await mapInTurns(funds, (fund, position) => {
      const entry = entryOf(fund);
      characters.add(position, entry.code + entry.name + entry.initials + entry.managers.join(''));
      return entry;
    });
    return new SearchIndex(entries, characters);
  }

  /** Takes normalised words. Closer matches come first, and then the order that funds came in. */
  find(words: string): Fund[] {
    const byCloseness = MATCHES.map((): Fund[] => []);
    for (const position of this.characters.withAll(words)) {
      const entry = this.entries[position] as Entry<Fund>;
      const closeness = MATCHES.findIndex((matches) => matches(entry, words));
      if (closeness >= 0) byCloseness[closeness]?.push(entry.fund);
    }
    return ([] as Fund[]).concat(...byCloseness);
  }
}
