import type { AST } from '@eslint-community/regexpp';

import { isWordCodePoint } from '../word-boundary';

export interface RegexFlags {
  isUnicode: boolean;
  ignoreCase: boolean;
}

export type CharacterNode = AST.Character | AST.CharacterSet | AST.CharacterClass;
export type CharacterTest = (codePoint: number) => boolean;

const CACHED_CODE_POINT_COUNT = 256;
const DOTTED_CAPITAL_I = 0x130;
const SMALL_I = 0x69;

export const isWordCharacter = cacheLatinResults(isWordCodePoint);

export function isCharacterNode(node: AST.Node): node is CharacterNode {
  return (
    node.type === 'Character' || node.type === 'CharacterSet' || node.type === 'CharacterClass'
  );
}

/** Returns the code point that `node` must match. Lower-cased text has `i` in place of `İ`. */
export function getCodePoint(node: AST.Character, flags: RegexFlags): number {
  return flags.ignoreCase && node.value === DOTTED_CAPITAL_I ? SMALL_I : node.value;
}

export function createCharacterTest(node: CharacterNode, flags: RegexFlags): CharacterTest {
  const members = getMembers(node);
  const wordSets = members.filter(isWordSet);
  const nativeRegex = createNativeRegex(members, flags);
  const isNegated = node.type === 'CharacterClass' && node.negate;

  return cacheLatinResults((codePoint) => {
    const isMember =
      nativeRegex.test(String.fromCodePoint(codePoint)) ||
      wordSets.some((wordSet) => wordSet.negate !== isWordCharacter(codePoint));
    return isMember !== isNegated;
  });
}

/** Returns a one-character `RegExp` that is equivalent to `node`, if there is a plain one. */
export function createEquivalentRegex(node: CharacterNode, flags: RegexFlags): RegExp | null {
  const members = getMembers(node);
  const isNegated = node.type === 'CharacterClass' && node.negate;
  return isNegated || members.some(isWordSet) ? null : createNativeRegex(members, flags);
}

function getMembers(node: CharacterNode): AST.Node[] {
  return node.type === 'CharacterClass' ? node.elements : [node];
}

function isWordSet(node: AST.Node): node is AST.EscapeCharacterSet {
  return node.type === 'CharacterSet' && node.kind === 'word';
}

/** Matches one character of `members`, except for `\w` and `\W`, which are ASCII-only natively. */
function createNativeRegex(members: AST.Node[], flags: RegexFlags): RegExp {
  const escapeCodePoint = (codePoint: number) => {
    const hex = codePoint.toString(16).padStart(4, '0');
    return flags.isUnicode ? `\\u{${hex}}` : `\\u${hex}`;
  };
  const toSource = (member: AST.Node) => {
    if (member.type === 'Character') return escapeCodePoint(getCodePoint(member, flags));
    if (member.type === 'CharacterClassRange') {
      return `${escapeCodePoint(member.min.value)}-${escapeCodePoint(member.max.value)}`;
    }
    return isWordSet(member) ? '' : member.raw;
  };
  const isDot = members.some((member) => member.type === 'CharacterSet' && member.kind === 'any');
  return new RegExp(
    isDot ? '.' : `[${members.map(toSource).join('')}]`,
    (flags.isUnicode ? 'u' : '') + (flags.ignoreCase ? 'i' : ''),
  );
}

function cacheLatinResults(test: CharacterTest): CharacterTest {
  const results: boolean[] = [];
  return (codePoint) =>
    codePoint < CACHED_CODE_POINT_COUNT
      ? (results[codePoint] ??= test(codePoint))
      : test(codePoint);
}
