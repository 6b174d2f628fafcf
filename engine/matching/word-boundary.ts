const WORD_CHARACTER = /[\p{L}\p{M}\p{N}_]/u;

/** Scripts that are written without spaces, where a word can end after any letter. */
const UNSPACED_SCRIPT =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;

export function isWordCodePoint(codePoint: number | undefined): boolean {
  return codePoint !== undefined && WORD_CHARACTER.test(String.fromCodePoint(codePoint));
}

export function getCodePointBefore(text: string, index: number): number | undefined {
  const pairCodePoint = text.codePointAt(index - 2) ?? 0;
  return pairCodePoint > 0xffff ? pairCodePoint : text.codePointAt(index - 1);
}

/** Whether the text from `startIndex` up to `endIndex` splits no word at either end. */
export function isWholeWord(text: string, startIndex: number, endIndex: number): boolean {
  return !splitsWord(text, startIndex) && !splitsWord(text, endIndex);
}

function splitsWord(text: string, index: number): boolean {
  return (
    isSpacedWordPart(getCodePointBefore(text, index)) && isSpacedWordPart(text.codePointAt(index))
  );
}

function isSpacedWordPart(codePoint: number | undefined): boolean {
  return isWordCodePoint(codePoint) && !UNSPACED_SCRIPT.test(String.fromCodePoint(codePoint ?? 0));
}
