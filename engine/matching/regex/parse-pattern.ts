import {
  type AST,
  RegExpParser,
  RegExpSyntaxError,
  visitRegExpAST,
} from '@eslint-community/regexpp';

import { MAX_REGEX_DEPTH } from '../../limits';

export interface ParsedPattern {
  ast: AST.Pattern;
  isUnicode: boolean;
}

export class PatternError extends Error {
  constructor(
    /** The cause in regexpp's words, such as "Unterminated group". */
    readonly detail: string,
    /** The UTF-16 index in the pattern at which parsing stopped. */
    readonly index: number,
  ) {
    super(`Invalid pattern at index ${index}: ${detail}`);
  }
}

export const TOO_DEEP = 'Groups nested too deeply';

// ES2025 adds inline modifiers and duplicate group names, which the matcher does not implement.
const parser = new RegExpParser({ ecmaVersion: 2024 });

/** Parses `source` in Unicode mode if it is valid there, and otherwise in legacy mode. */
export function parsePattern(source: string): ParsedPattern | PatternError {
  const unicodeResult = parseInMode(source, true);
  if (!(unicodeResult instanceof PatternError)) return unicodeResult;

  const legacyResult = parseInMode(source, false);
  if (!(legacyResult instanceof PatternError)) return legacyResult;

  // The mode that parsed further is the one that the pattern was written for.
  return unicodeResult.index > legacyResult.index ? unicodeResult : legacyResult;
}

function parseInMode(source: string, isUnicode: boolean): ParsedPattern | PatternError {
  try {
    const ast = parser.parsePattern(source, 0, source.length, { unicode: isUnicode });
    return findUnsupportedNode(ast) ?? { ast, isUnicode };
  } catch (error) {
    // The parser recurses, so thousands of nested groups overflow the stack.
    if (error instanceof RangeError) return new PatternError(TOO_DEEP, 0);
    if (!(error instanceof RegExpSyntaxError)) throw error;
    return new PatternError(error.message.slice(error.message.lastIndexOf(': ') + 2), error.index);
  }
}

function findUnsupportedNode(ast: AST.Pattern): PatternError | undefined {
  const errors: PatternError[] = [];
  let groupDepth = -1;
  visitRegExpAST(ast, {
    onAlternativeEnter(node) {
      groupDepth += 1;
      if (groupDepth > MAX_REGEX_DEPTH) errors.push(new PatternError(TOO_DEEP, node.parent.start));
    },
    onAlternativeLeave() {
      groupDepth -= 1;
    },
    onCharacterSetEnter(node) {
      if (node.kind === 'property' && !isPropertySupported(node.raw)) {
        errors.push(new PatternError('Invalid property name', node.start));
      }
    },
  });
  return errors[0];
}

/** The JavaScript engine's Unicode tables can be older than regexpp's. */
function isPropertySupported(escape: string): boolean {
  try {
    RegExp(escape, 'u');
    return true;
  } catch {
    return false;
  }
}
