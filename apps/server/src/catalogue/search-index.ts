import { mapInTurns } from '../platform/in-turns';
import { CharacterIndex } from './character-index';
import { MATCHES, SEARCH_FIELDS, type Searchable, type SearchField } from './search-fields';

interface IndexedField extends SearchField {
  texts: string[];
  characters: CharacterIndex;
}

async function indexField(field: SearchField, funds: readonly Searchable[]): Promise<IndexedField> {
  const characters = new CharacterIndex(funds.length);
  const texts = await mapInTurns(funds, (fund, position) => {
    const text = field.textOf(fund);
    characters.add(position, text);
    return text;
  });
  return { texts, characters, ...field };
}

/** A search reads only the texts that have every one of its characters. */
export class SearchIndex<Fund extends Searchable> {
  private constructor(
    private readonly funds: readonly Fund[],
    private readonly fields: readonly IndexedField[],
  ) {}

  static async of<Fund extends Searchable>(funds: readonly Fund[]): Promise<SearchIndex<Fund>> {
    const fields = await Promise.all(SEARCH_FIELDS.map((field) => indexField(field, funds)));
    return new SearchIndex(funds, fields);
  }

  /** Takes normalised words. Closer matches come first, and then the order that funds came in. */
  find(words: string): Fund[] {
    const found: Fund[] = [];
    const isFound = new Uint8Array(this.funds.length);
    for (const positions of this.positionsByMatch(words)) {
      for (const position of positions.sort((a, b) => a - b)) {
        if (!isFound[position]) found.push(this.funds[position] as Fund);
        isFound[position] = 1;
      }
    }
    return found;
  }

  /** A fund appears once for each of its fields that matches. */
  private positionsByMatch(words: string): Iterable<number[]> {
    const byMatch = new Map(MATCHES.map((kind) => [kind, [] as number[]]));
    for (const { texts, characters, match } of this.fields) {
      for (const position of characters.withAll(words)) {
        const kind = match(texts[position] as string, words);
        if (kind) byMatch.get(kind)?.push(position);
      }
    }
    return byMatch.values();
  }
}
