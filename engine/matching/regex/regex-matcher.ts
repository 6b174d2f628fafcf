import { compileProgram } from './compile-program';
import type { ParsedPattern } from './parse-pattern';
import { type RegexText, createPrefilter } from './prefilter';
import type { Program } from './program';
import { type MatchStatus, runProgram } from './run-program';

export type RegexMatcher = (text: RegexText, isExpired: () => boolean) => MatchStatus;

/**
 * JavaScript cannot interrupt a `RegExp`, so the owner's pattern runs in an interpreter with a
 * deadline. With `ignoreCase`, the text must be in lower case: backreferences compare it exactly.
 */
export function createRegexMatcher(pattern: ParsedPattern, ignoreCase: boolean): RegexMatcher {
  const flags = { isUnicode: pattern.isUnicode, ignoreCase };
  const canMatch = createPrefilter(pattern.ast, flags);
  let program: Program | undefined;

  return (text, isExpired) => {
    if (!canMatch(text)) return 'noMatch';
    program ??= compileProgram(pattern.ast, flags);
    return runProgram(program, text.value, isExpired);
  };
}
