import { MAX_REGEX_DEPTH } from '../limits';
import { normalizeAppearance } from '../matching/normalize';
import {
  type ParsedPattern,
  PatternError,
  TOO_DEEP,
  parsePattern,
} from '../matching/regex/parse-pattern';
import { countCodePoints } from '../text';

export interface PatternProblem {
  message: string;
  /** The UTF-16 index of the character to point at. */
  index: number;
}

interface Diagnosis {
  advice: string;
  index: number;
}

/** `stopIndex` is where the parser stopped, which is usually past the character at fault. */
type Diagnoser = (pattern: string, stopIndex: number) => Diagnosis;

const ESCAPES_AND_CLASSES = /\\[\s\S]|\[(?:\\[\s\S]|[^\\\]])*\]/g;
const TRAILING_QUANTIFIER = /(?:[*+?]|\{[\d,]+\})\??$/;
const INLINE_FLAGS = /^\(\?[a-z-]+[):]/;
const NAMED_REFERENCES = /\\k<([^>]*)>/g;

const DIAGNOSER_BY_DETAIL: Record<string, Diagnoser> = {
  'Unterminated group': (pattern) => ({
    advice: 'This ( is never closed. Close it with ), or type \\( for a plain bracket.',
    index: findUnclosedGroup(pattern),
  }),
  "Unmatched ')'": (_, index) => ({
    advice: 'This ) closes nothing. Remove it, or type \\) for a plain bracket.',
    index,
  }),
  'Unterminated character class': (pattern) => ({
    advice: 'This [ is never closed. Close it with ], or type \\[ for a plain square bracket.',
    index: maskEscapesAndClasses(pattern).indexOf('['),
  }),
  'Range out of order in character class': (pattern, stopIndex) => ({
    advice: 'This range runs backwards. Write it like a-z or 0-9, or type \\- for a plain dash.',
    index: pattern.lastIndexOf('-', stopIndex - 2),
  }),
  'numbers out of order in {} quantifier': (pattern, stopIndex) => ({
    advice: 'Put the smaller number first, like {2,5}.',
    index: pattern.lastIndexOf('{', stopIndex - 1),
  }),
  'Duplicate capture group name': (pattern, stopIndex) => ({
    advice: 'Two groups have this name. Rename one of them.',
    index: pattern.lastIndexOf('(?<', stopIndex - 1),
  }),
  'Invalid capture group name': (pattern, stopIndex) => ({
    advice: 'Name a group like (?<order>…), starting with a letter.',
    index: pattern.lastIndexOf('(?<', stopIndex - 1),
  }),
  'Invalid named capture referenced': (pattern) => ({
    advice: 'No group has this name.',
    index: findUnknownReference(pattern),
  }),
  'Nothing to repeat': diagnoseQuantifier,
  'Invalid group': diagnoseGroup,
  'Invalid escape': diagnoseEscape,
  '\\ at end of pattern': diagnoseEscape,
  [TOO_DEEP]: (_, index) => ({
    advice: `Brackets can be nested up to ${MAX_REGEX_DEPTH} deep.`,
    index,
  }),
};

/** Explains, in the owner's words, why `source` is not a valid pattern. Returns null if it is. */
export function findPatternProblem(source: string): PatternProblem | null {
  const pattern = normalizeAppearance(source);
  const result = parsePattern(pattern);
  const diagnosis =
    result instanceof PatternError ? diagnoseError(pattern, result) : findEmptyAlternative(result);
  if (!diagnosis) return null;

  const index = findSourceIndex(source, diagnosis.index);
  const position = countCodePoints(source.slice(0, index + 1));
  return { message: `At character ${position}: ${diagnosis.advice}`, index };
}

function diagnoseError(pattern: string, { detail, index }: PatternError): Diagnosis {
  const fallback = { advice: 'This part isn’t a valid pattern.', index: index - 1 };
  return DIAGNOSER_BY_DETAIL[detail]?.(pattern, index) ?? fallback;
}

/** `price|` is valid, but it would answer every message. */
function findEmptyAlternative({ ast }: ParsedPattern): Diagnosis | null {
  const alternative = ast.alternatives.find(({ elements }) => elements.length === 0);
  if (!alternative || ast.alternatives.length === 1) return null;
  return {
    advice: 'This | has nothing on one side, so every message would match. Remove it.',
    index: Math.max(0, alternative.start - 1),
  };
}

function diagnoseQuantifier(pattern: string, stopIndex: number): Diagnosis {
  const index = pattern.slice(0, stopIndex).search(TRAILING_QUANTIFIER);
  const character = pattern.charAt(index);
  const advice =
    character === '*'
      ? 'Type .* instead of * to match any text, or \\* for a plain *.'
      : `This ${character} has nothing to repeat. Type \\${character} for a plain ${character}.`;
  return { advice, index };
}

function diagnoseGroup(pattern: string, stopIndex: number): Diagnosis {
  const index = pattern.lastIndexOf('(', stopIndex);
  return { advice: getGroupAdvice(pattern.slice(index)), index };
}

function getGroupAdvice(group: string): string {
  if (group.startsWith('(?P<')) return 'Type (?< instead of (?P< to name a group.';
  const [flags] = INLINE_FLAGS.exec(group) ?? [];
  if (!flags) return 'A group can’t start like this. Type \\(\\? for a plain (?.';

  const edit = flags.endsWith(':') ? `Type (?: instead of ${flags}` : `Remove ${flags}`;
  if (flags.includes('i')) return `${edit} and use the “Case-sensitive” switch instead.`;
  if (flags.includes('s')) return `${edit} and use [\\s\\S] instead of . to match line breaks too.`;
  return `${edit} because patterns here take no flags.`;
}

function diagnoseEscape(pattern: string, stopIndex: number): Diagnosis {
  const index = pattern.lastIndexOf('\\', stopIndex);
  const advice =
    index === pattern.length - 1
      ? 'A pattern can’t end with \\. Type \\\\ for a plain backslash.'
      : 'This \\ isn’t allowed here. Remove it, or type \\\\ for a plain backslash.';
  return { advice, index };
}

/** Replaces the parts in which a bracket is a plain character, and keeps every index. */
function maskEscapesAndClasses(pattern: string): string {
  return pattern.replace(ESCAPES_AND_CLASSES, (part) => '_'.repeat(part.length));
}

function findUnclosedGroup(pattern: string): number {
  const openIndexes: number[] = [];
  for (const bracket of maskEscapesAndClasses(pattern).matchAll(/[()]/g)) {
    if (bracket[0] === '(') openIndexes.push(bracket.index);
    else openIndexes.pop();
  }
  return openIndexes.at(-1) ?? 0;
}

function findUnknownReference(pattern: string): number {
  const references = [...pattern.matchAll(NAMED_REFERENCES)];
  return references.find(([, name]) => !pattern.includes(`(?<${name}>`))?.index ?? 0;
}

/** Maps an index in `normalizeAppearance(source)` to the start of that character in `source`. */
function findSourceIndex(source: string, normalizedIndex: number): number {
  let index = 0;
  for (const character of source) {
    const endIndex = index + character.length;
    if (normalizeAppearance(source.slice(0, endIndex)).length > normalizedIndex) break;
    index = endIndex;
  }
  return index;
}
