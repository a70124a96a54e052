const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Characters that Unicode does not decompose, with what a person types for them. */
const TYPED_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const UNDECOMPOSED_CHARACTERS = new RegExp(`[${Object.keys(TYPED_EQUIVALENTS).join('')}]`, 'g');

interface Searchable {
  title: string;
  notes: string;
  originalLocation: string;
}

export interface SearchEntry<Item> {
  item: Item;
  normalizedTitle: string;
  normalizedText: string;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(UNDECOMPOSED_CHARACTERS, (character) => TYPED_EQUIVALENTS[character] ?? character);
}

export function createSearchEntry<Item extends Searchable>(item: Item): SearchEntry<Item> {
  return {
    item,
    normalizedTitle: normalizeText(item.title),
    normalizedText: normalizeText(`${item.title}\n${item.notes}\n${item.originalLocation}`),
  };
}

/** Returns the items that hold every word of `query`, title matches first. */
export function searchEntries<Item>(entries: readonly SearchEntry<Item>[], query: string): Item[] {
  const words = normalizeText(query).split(/\s+/);
  const hasEveryWord = (text: string): boolean => words.every((word) => text.includes(word));
  const matches = entries.filter((entry) => hasEveryWord(entry.normalizedText));
  return [
    ...matches.filter((entry) => hasEveryWord(entry.normalizedTitle)),
    ...matches.filter((entry) => !hasEveryWord(entry.normalizedTitle)),
  ].map((entry) => entry.item);
}
