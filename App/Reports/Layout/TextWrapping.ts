import {TEXT_STYLES, type TextStyleName} from './Styles';

// Generous advance widths in em, meant to cover Roboto, San Francisco and Helvetica alike.
const CHARACTER_CLASSES: [characters: string, widthEm: number][] = [
  [" iljI.,:;'|!·", 0.31],
  ['frt()[]›', 0.41],
  ['aäceksvxyzJ-/°"*', 0.57],
  ['bdghnoöpquüß', 0.62],
  ['0123456789EFLT–−+=<>?#$_', 0.65],
  ['AÄBCDGHKNOÖPQRSUÜVXYZ&', 0.78],
  ['mwM', 0.9],
  ['W@%…✓✕○■', 1.05],
];
const WIDTH_EM_BY_CHARACTER = new Map(
  CHARACTER_CLASSES.flatMap(([characters, widthEm]) =>
    Array.from(characters, character => [character, widthEm] as const),
  ),
);
const OTHER_LETTER_WIDTH_EM = 1.1;
const SYMBOL_WIDTH_EM = 1.45;
// Symbols, CJK and emoji lie above this code unit.
const FIRST_SYMBOL = '\u2000';
const BOLD_WIDTH_FACTOR = 1.08;

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const WORD_SEPARATOR = / (?!°C)/;

export function estimateWidthPx(text: string, styleName: TextStyleName): number {
  const {fontSizePx, isBold} = TEXT_STYLES[styleName];
  let widthEm = 0;
  for (const character of text) {
    widthEm +=
      WIDTH_EM_BY_CHARACTER.get(character) ??
      (character < FIRST_SYMBOL ? OTHER_LETTER_WIDTH_EM : SYMBOL_WIDTH_EM);
  }
  return widthEm * fontSizePx * (isBold ? BOLD_WIDTH_FACTOR : 1);
}

/** Splits a note at its line breaks. Consecutive blank lines become one empty string. */
export function splitNote(note: string): string[] {
  return note
    .split(LINE_BREAK)
    .map(normalizeSpaces)
    .filter((line, index, lines) => line !== '' || Boolean(lines[index - 1]));
}

/**
 * Splits `text` into lines of at most `widthPx`; a line break in it counts as a space. The WebView
 * never wraps the lines again, so their count does not depend on the phone's font.
 */
export function wrapText(text: string, styleName: TextStyleName, widthPx: number): string[] {
  const normalizedText = normalizeSpaces(text);
  return normalizedText === ''
    ? []
    : splitByWord(normalizedText, line => estimateWidthPx(line, styleName) <= widthPx);
}

function normalizeSpaces(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function splitByWord(text: string, isFitting: (line: string) => boolean): string[] {
  if (isFitting(text)) {
    return [text];
  }
  const lines: string[] = [];
  let line = '';
  for (const word of text.split(WORD_SEPARATOR)) {
    const extendedLine = line === '' ? word : `${line} ${word}`;
    if (isFitting(extendedLine)) {
      line = extendedLine;
    } else if (isFitting(word)) {
      lines.push(line);
      line = word;
    } else {
      const parts = splitByCharacter(extendedLine, isFitting);
      line = parts.pop() ?? '';
      lines.push(...parts);
    }
  }
  return [...lines, line];
}

function splitByCharacter(text: string, isFitting: (line: string) => boolean): string[] {
  const parts: string[] = [];
  let part = '';
  for (const character of text) {
    if (!isFitting(part + character)) {
      parts.push(part);
      part = '';
    }
    part += character;
  }
  return [...parts, part];
}
