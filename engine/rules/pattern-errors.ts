import { MAX_REGEX_DEPTH } from '../limits';
import { normalizeAppearance } from '../matching/normalize';
import { PatternError, TOO_DEEP, parsePattern } from '../matching/regex/parse-pattern';
import { countCodePoints } from '../text';

export interface PatternProblem {
  message: string;
  /** The UTF-16 index of the character to point at. */
  index: number;
}

const INLINE_FLAGS = /\(\?[a-z-]+[):]/;

const ADVICE_BY_DETAIL: Record<string, string> = {
  'Unterminated group':
    'A bracket is still open. Close it with ), or type \\( for a plain bracket.',
  "Unmatched ')'": 'This ) closes nothing. Remove it, or type \\) for a plain bracket.',
  'Unterminated character class':
    'A square bracket is still open. Close it with ], or type \\[ for a plain one.',
  'Nothing to repeat':
    'There is nothing before this to repeat. Put \\ in front of it to match the character itself.',
  'Range out of order in character class': 'This range runs backwards. Write it like a-z or 0-9.',
  'numbers out of order in {} quantifier': 'Put the smaller number first, like {2,5}.',
  '\\ at end of pattern': 'A pattern can’t end with \\. Type \\\\ for a plain backslash.',
  'Duplicate capture group name': 'Two groups have this name. Rename one of them.',
  'Invalid named capture referenced': 'No group has this name.',
  [TOO_DEEP]: `Brackets can be nested up to ${MAX_REGEX_DEPTH} deep.`,
};

/** Explains, in the owner's words, why `source` is not a valid pattern. Returns null if it is. */
export function findPatternProblem(source: string): PatternProblem | null {
  const normalizedResult = parsePattern(normalizeAppearance(source));
  if (!(normalizedResult instanceof PatternError)) return null;

  // Normalization shifts indexes, so the position comes from the text as typed.
  const typedResult = parsePattern(source);
  const error = typedResult instanceof PatternError ? typedResult : normalizedResult;
  const { advice, index } = getAdvice(source, error);
  const position = countCodePoints(source.slice(0, index + 1));
  return { message: `At character ${position}: ${advice}`, index };
}

function getAdvice(source: string, error: PatternError): { advice: string; index: number } {
  if (source.startsWith('*')) {
    return { advice: 'Type .* instead of * to match any text.', index: 0 };
  }
  const inlineFlags = error.detail === 'Invalid group' ? INLINE_FLAGS.exec(source) : null;
  if (inlineFlags) {
    const advice = `Remove ${inlineFlags[0]} and use the “Case-sensitive” switch instead.`;
    return { advice, index: inlineFlags.index };
  }
  return {
    advice: ADVICE_BY_DETAIL[error.detail] ?? 'This part isn’t a valid pattern.',
    index: Math.min(error.index, source.length - 1),
  };
}
