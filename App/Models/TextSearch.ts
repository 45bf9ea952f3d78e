import deburr from 'lodash/deburr';

const GERMAN_TRANSCRIPTIONS: Record<string, string> = {ä: 'ae', ö: 'oe', ü: 'ue'};

/**
 * The items whose text contains every word of `query`, ignoring case and accents. "Müller" and
 * "Mueller" find each other.
 */
export function searchItems<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = query.split(/\s+/).filter(Boolean).map(listSpellings);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = listSpellings(getText(item)).join(' ');
    return words.every(spellings => spellings.some(spelling => text.includes(spelling)));
  });
}

function listSpellings(text: string): string[] {
  const lowerCaseText = text.normalize('NFC').toLowerCase();
  const transcription = lowerCaseText.replace(
    /[äöü]/g,
    umlaut => GERMAN_TRANSCRIPTIONS[umlaut] ?? umlaut,
  );
  return [deburr(lowerCaseText), deburr(transcription)];
}
