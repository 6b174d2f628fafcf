import {
  type NormalizationOptions,
  normalizeAppearance,
  normalizeName,
  normalizeText,
} from './normalize';

function normalize(text: string, options: Partial<NormalizationOptions> = {}) {
  const defaults = { caseSensitive: false, ignoreDiacritics: false, ignorePunctuation: false };
  return normalizeText(text, { ...defaults, ...options });
}

describe('normalizeAppearance', () => {
  it.each([
    ['composes accents', 'e\u0301', 'é'],
    ['composes across a removed character', 'e\u200B\u0301', 'é'],
    ['removes bidi controls', '\u2068Sam\u2069\u200E\u061C\u202A', 'Sam'],
    ['removes zero-width spaces', '\uFEFFa\u200Bb', 'ab'],
    ['removes variation selectors', '❤\uFE0F葛\u{E0100}', '❤葛'],
    ['replaces no-break spaces', '3\u202Fpm\u00A0ok', '3 pm ok'],
    ['straightens quotes', '“it’s”', '"it\'s"'],
    [
      'keeps the joiners that change spelling or emoji',
      'می\u200Cروم 👩\u200D💻',
      'می\u200Cروم 👩\u200D💻',
    ],
  ])('%s', (_, text, expectedText) => {
    expect(normalizeAppearance(text)).toBe(expectedText);
  });
});

describe('normalizeText', () => {
  it('trims after removing invisible characters', () => {
    expect(normalize('\u200E hola \u200B')).toBe('hola');
  });

  it('keeps letter case when case-sensitive', () => {
    expect(normalize('Hola', { caseSensitive: true })).toBe('Hola');
  });

  it('lower-cases İ to a plain i', () => {
    expect(normalize('İNDİRİM')).toBe('indirim');
  });

  it('lower-cases sigma alike at every position', () => {
    expect(normalize('ΟΔΟΣ οδος')).toBe('οδοσ οδοσ');
  });

  it.each([
    ['cuánto añejo', 'cuanto anejo'],
    ['Tiếng Việt', 'tieng viet'],
    ['Łódź Øl đi', 'lodz ol di'],
    ['καλημέρα', 'καλημερα'],
    ['أسعار السِّعـر', 'اسعار السعر'],
  ])('folds the diacritics of %s', (text, expectedText) => {
    expect(normalize(text, { ignoreDiacritics: true })).toBe(expectedText);
  });

  it.each(['काम', 'мой', 'がっこう', '안녕'])('keeps the marks that spell %s', (text) => {
    expect(normalize(text, { ignoreDiacritics: true })).toBe(text);
  });

  it.each([
    ['¡Hola,  amigo! 👋🏽', 'hola amigo'],
    ['a - b', 'a b'],
    ['1\uFE0F\u20E3', '1'],
    ['👨\u200D👩\u200D👧🇪🇸', ''],
  ])('drops the punctuation and emoji of %s', (text, expectedText) => {
    expect(normalize(text, { ignorePunctuation: true })).toBe(expectedText);
  });
});

describe('normalizeName', () => {
  it('equates names that differ in case, spacing or bidi controls', () => {
    expect(normalizeName(' \u2068SAM  R\u2069')).toBe(normalizeName('Sam R'));
  });
});
