import fc from 'fast-check';

import {estimateWidthPx, splitNote, wrapText} from '../../../../App/Reports/Layout/TextWrapping';

const WIDTH_PX = 100;
const texts = fc.string({unit: fc.constantFrom(...'Wim äß\n😀'), maxLength: 300, size: 'max'});

describe('splitNote', () => {
  it.each([
    ['splits at line breaks', 'a\r\nb\nc', ['a', 'b', 'c']],
    ['merges blank lines', 'a\n\n \n\nb', ['a', '', 'b']],
  ])('%s', (_title, note, expectedLines) => {
    expect(splitNote(note)).toEqual(expectedLines);
  });
});

describe('wrapText', () => {
  it.each([
    ['breaks between words', 'Washbasin beside the door', ['Washbasin', 'beside the door']],
    ['breaks a long word', 'Trinkwassererwärmer', ['Trinkwassererw', 'ärmer']],
    ['keeps a value with its unit', 'Water is at 70.0 °C', ['Water is at', '70.0 °C']],
    ['treats a line break as a space', 'a\r\nb', ['a b']],
    ['replaces control characters', 'a\t\u0007b', ['a b']],
    ['gives an empty text no line', ' ', []],
  ])('%s', (_title, text, expectedLines) => {
    expect(wrapText(text, 'body', WIDTH_PX)).toEqual(expectedLines);
  });

  it('returns no line wider than the limit', () => {
    fc.assert(
      fc.property(texts, text =>
        wrapText(text, 'body', WIDTH_PX).every(line => estimateWidthPx(line, 'body') <= WIDTH_PX),
      ),
      {seed: 70},
    );
  });

  it('loses no visible character', () => {
    fc.assert(
      fc.property(texts, text => {
        const joinedLines = wrapText(text, 'body', WIDTH_PX).join('');
        expect(joinedLines.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      }),
      {seed: 70},
    );
  });
});
