import { MAX_MESSAGE_LENGTH } from '../limits';
import { countCodePoints } from '../text';
import { type FuzzyText, maskSurrogates } from './fuzzy';
import { type NormalizationOptions, normalizeText } from './normalize';
import { type RegexText, foldCase } from './regex/prefilter';

export type NormalizedText = FuzzyText & RegexText;

/** A message whose normalized forms are each computed once, however many rules read them. */
export interface MessageText {
  isTooLong: boolean;
  getForm(options: NormalizationOptions): NormalizedText;
}

export function getFormIndex(options: NormalizationOptions): number {
  return (
    (options.caseSensitive ? 1 : 0) +
    (options.ignoreDiacritics ? 2 : 0) +
    (options.ignorePunctuation ? 4 : 0)
  );
}

export function createMessageText(text: string): MessageText {
  const forms: NormalizedText[] = [];

  function createForm(options: NormalizationOptions): NormalizedText {
    const value = normalizeText(text, options);
    return { value, foldedValue: foldCase(value), maskedValue: maskSurrogates(value) };
  }

  return {
    isTooLong: text.length > MAX_MESSAGE_LENGTH && countCodePoints(text) > MAX_MESSAGE_LENGTH,
    getForm: (options) => (forms[getFormIndex(options)] ??= createForm(options)),
  };
}
