import searchApproximately from 'approx-string-match';
import { distance } from 'fastest-levenshtein';

const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const FIRST_SURROGATE = 0xd800;

/** Stands for every astral character that the trigger lacks, so it matches nothing. */
const FOREIGN_UNIT = '\uDFFF';

// approx-string-match runs a second search for each window that ties for the best, which takes
// seconds on a long repetitive text. Searching in chunks bounds the number of ties. Windows far
// below the threshold tie much more often, so scoring takes the smaller step.
const MATCH_CHUNK_STEP = 1024;
const SCORE_CHUNK_STEP = 64;

export interface FuzzyMatcher {
  /** Whether `getScore(text)` reaches the threshold. It is much faster than `getScore`. */
  isMatch(text: FuzzyText): boolean;
  /** The similarity in percent, rounded down. */
  getScore(text: FuzzyText): number;
}

export interface FuzzyText {
  value: string;
  /** `maskSurrogates(value)` */
  maskedValue: string;
}

/** Encodes `text` for every trigger that has no astral character. */
export function maskSurrogates(text: string): string {
  return text.replace(SURROGATES, FOREIGN_UNIT);
}

/** `trigger` is normalized and not empty. `threshold` is a percentage of at least 50. */
export function createFuzzyMatcher(trigger: string, threshold: number): FuzzyMatcher {
  const encodeSurrogates = createSurrogateEncoder(trigger);
  const pattern = encodeSurrogates(trigger);
  const maxWindowErrors = Math.floor((pattern.length * (100 - threshold)) / 100);
  const pieces = splitEvenly(pattern, maxWindowErrors + 1);
  const hasSurrogates = trigger.search(SURROGATES) !== -1;

  const encodeText = ({ value, maskedValue }: FuzzyText) =>
    hasSurrogates ? encodeSurrogates(value) : maskedValue;
  const isLong = (text: string) => text.length > 2 * pattern.length;

  const getWholeScore = (text: string) =>
    toPercent(distance(pattern, text), Math.max(pattern.length, text.length));

  return {
    isMatch(fuzzyText) {
      const text = encodeText(fuzzyText);
      // The whole of a long text scores below 50, so only a window can reach the threshold.
      if (!isLong(text)) return getWholeScore(text) >= threshold;
      const candidates = extractCandidates(text, pieces, pattern.length, maxWindowErrors);
      return splitIntoChunks(candidates, MATCH_CHUNK_STEP, pattern.length + maxWindowErrors).some(
        (chunk) => searchApproximately(chunk, pattern, maxWindowErrors).length > 0,
      );
    },
    getScore(fuzzyText) {
      const text = encodeText(fuzzyText);
      if (!isLong(text)) return getWholeScore(text);
      const windowScore = toPercent(findMinWindowErrors(text, pattern), pattern.length);
      return Math.max(windowScore, getWholeScore(text));
    },
  };
}

function toPercent(errorCount: number, length: number): number {
  return Math.floor((100 * (length - errorCount)) / length);
}

function findMinWindowErrors(text: string, pattern: string): number {
  let minErrors = pattern.length;
  for (const chunk of splitIntoChunks(text, SCORE_CHUNK_STEP, 2 * pattern.length)) {
    if (minErrors === 0) break;
    minErrors = searchApproximately(chunk, pattern, minErrors - 1)[0]?.errors ?? minErrors;
  }
  return minErrors;
}

/** Every substring of `text` of at most `windowLength` units lies within one of the chunks. */
function splitIntoChunks(text: string, step: number, windowLength: number): string[] {
  const chunks: string[] = [];
  for (let index = 0; index < text.length; index += step) {
    chunks.push(text.slice(Math.max(0, index - windowLength), index + step));
  }
  return chunks;
}

/** Both libraries count UTF-16 units, so each astral character is mapped to a single unit. */
function createSurrogateEncoder(trigger: string): (text: string) => string {
  const triggerCharacters: string[] = trigger.match(SURROGATES) ?? [];
  return (text) =>
    text.replace(SURROGATES, (character) => {
      const index = triggerCharacters.indexOf(character);
      return index === -1 ? FOREIGN_UNIT : String.fromCharCode(FIRST_SURROGATE + index);
    });
}

interface Piece {
  value: string;
  offset: number;
}

function splitEvenly(pattern: string, pieceCount: number): Piece[] {
  const getOffset = (index: number) => Math.floor((index * pattern.length) / pieceCount);
  return Array.from({ length: pieceCount }, (_, index) => ({
    value: pattern.slice(getOffset(index), getOffset(index + 1)),
    offset: getOffset(index),
  }));
}

/**
 * Returns the parts of `text` that can hold a match. A window with at most `maxErrors` errors
 * contains one of the `maxErrors + 1` pieces unchanged, so only their surroundings are candidates.
 */
function extractCandidates(
  text: string,
  pieces: Piece[],
  patternLength: number,
  maxErrors: number,
): string {
  const regionLength = patternLength + 2 * maxErrors;
  const regions: string[] = [];
  for (const { value, offset } of pieces) {
    for (let index = text.indexOf(value); index !== -1; index = text.indexOf(value, index + 1)) {
      const startIndex = index - offset - maxErrors;
      regions.push(text.slice(Math.max(0, startIndex), startIndex + regionLength));
      if (regions.length * regionLength >= text.length) return text;
    }
  }
  // A match across the separator would have more than `maxErrors` errors.
  return regions.join(FOREIGN_UNIT.repeat(maxErrors + 1));
}
