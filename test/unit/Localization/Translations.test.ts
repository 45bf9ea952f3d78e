import {chooseLanguage} from '../../../App/Localization';
import {de} from '../../../App/Localization/de';
import {en} from '../../../App/Localization/en';

function listTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

/** `count` is left out, because a singular can name its number in words. */
function getPlaceholdersByKey(translation: object) {
  return Object.fromEntries(
    listTexts(translation).map(([key, text]) => [key, new Set(text.match(/{{(?!count)\w+/g))]),
  );
}

it('has the same keys and placeholders in German as in English', () => {
  expect(getPlaceholdersByKey(de)).toEqual(getPlaceholdersByKey(en));
});

it.each([
  [['de', 'en'], 'de'],
  [['pl', 'de'], 'de'],
  [['tr'], 'en'],
])('chooses for the phone languages %j the language %s', (languageCodes, expected) => {
  expect(chooseLanguage(languageCodes)).toBe(expected);
});
