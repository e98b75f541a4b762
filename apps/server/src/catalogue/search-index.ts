import { LRUCache } from 'lru-cache';
import { pinyin } from 'pinyin-pro';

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

/** Lists the funds that have each character, so that a search reads only its rarest one's list. */
export class SearchIndex<Fund extends Searchable> {
  private readonly byCharacter = new Map<string, Entry<Fund>[]>();

  constructor(funds: readonly Fund[]) {
    for (const fund of funds) this.add(fund);
  }

  /** Takes normalised words. Closer matches come first, and then the order that funds came in. */
  find(words: string): Fund[] {
    const candidates = [...words]
      .map((character) => this.byCharacter.get(character) ?? [])
      .reduce((fewest, entries) => (entries.length < fewest.length ? entries : fewest));
    const byCloseness = MATCHES.map((): Fund[] => []);
    for (const entry of candidates) {
      const closeness = MATCHES.findIndex((matches) => matches(entry, words));
      if (closeness >= 0) byCloseness[closeness]?.push(entry.fund);
    }
    return ([] as Fund[]).concat(...byCloseness);
  }

  private add(fund: Fund): void {
    const name = normalised(fund.name);
    const managers = fund.managers.map(normalised).flatMap((one) => [one, initialsOf.memo(one)]);
    const entry = { fund, code: fund.code, name, initials: initialsOf.memo(name), managers };
    for (const character of new Set(fund.code + name + entry.initials + managers.join(''))) {
      const entries = this.byCharacter.get(character);
      if (entries) entries.push(entry);
      else this.byCharacter.set(character, [entry]);
    }
  }
}
