const NON_ASCII = /[^\0-\x7F]/;
const INVISIBLE_CHARACTERS =
  /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]|\p{Variation_Selector}/gu;
const NO_BREAK_SPACES = /[\u00A0\u2007\u202F]/g;
const CURLY_SINGLE_QUOTES = /[\u2018-\u201B]/g;
const CURLY_DOUBLE_QUOTES = /[\u201C-\u201F]/g;

/** Accents after a Latin or Greek base letter. Cyrillic й and Indic vowel signs are letters. */
const ACCENTED_LETTERS = /([A-Za-z\u00C0-\u024F\u0370-\u03FF])[\u0300-\u036F]+/g;
const ARABIC_MARKS = /[\u064B-\u065F\u0670]|\u0640/g;

/** Letters whose diacritic has no canonical decomposition, and their base letters by index. */
const UNDECOMPOSED_LETTERS = 'øØłŁđĐħĦıٱ';
const BASE_LETTERS = 'oOlLdDhHiا';
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${UNDECOMPOSED_LETTERS}]`, 'g');

/** Punctuation, symbols, and the joiner, keycap and tag characters of emoji sequences. */
const PUNCTUATION = /[\p{P}\p{S}\u{E0020}-\u{E007F}]|\u200D|\u20E3/gu;

export interface NormalizationOptions {
  caseSensitive: boolean;
  ignoreDiacritics: boolean;
  ignorePunctuation: boolean;
}

/** Removes the differences that a reader cannot see. */
export function normalizeAppearance(text: string): string {
  if (!NON_ASCII.test(text)) return text;
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(NO_BREAK_SPACES, ' ')
    .replace(CURLY_SINGLE_QUOTES, "'")
    .replace(CURLY_DOUBLE_QUOTES, '"')
    .normalize('NFC');
}

export function normalizeText(text: string, options: NormalizationOptions): string {
  let result = normalizeAppearance(text);
  if (options.ignoreDiacritics) result = removeDiacritics(result);
  if (options.ignorePunctuation) result = result.replace(PUNCTUATION, '').replace(/\s+/g, ' ');
  if (!options.caseSensitive) result = convertToLowerCase(result);
  return result.trim();
}

/** Normalizes a conversation title or a rule name for comparison. */
export function normalizeName(name: string): string {
  return convertToLowerCase(normalizeAppearance(name)).trim().replace(/\s+/g, ' ');
}

function convertToLowerCase(text: string): string {
  // `toLowerCase` adds a combining dot to İ, and maps Σ by its position in the word.
  return text.replaceAll('İ', 'i').toLowerCase().replaceAll('ς', 'σ');
}

function removeDiacritics(text: string): string {
  return text
    .normalize('NFD')
    .replace(ACCENTED_LETTERS, '$1')
    .replace(ARABIC_MARKS, '')
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) =>
      BASE_LETTERS.charAt(UNDECOMPOSED_LETTERS.indexOf(letter)),
    )
    .normalize('NFC');
}
