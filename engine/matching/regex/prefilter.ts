import type { AST } from '@eslint-community/regexpp';

import {
  type RegexFlags,
  createEquivalentRegex,
  getCodePoint,
  isCharacterNode,
} from './character-test';

export interface RegexText {
  value: string;
  /** `foldCase(value)` */
  foldedValue: string;
}

/** Returns false only if the pattern cannot match `text`. */
export type Prefilter = (text: RegexText) => boolean;

// These bound the time that a prefilter spends before the deadline is first checked.
const MAX_SCAN_COUNT = 12;
const MAX_LITERAL_LENGTH = 16;
const MAX_CLASS_SCAN_LENGTH = 4096;

/** Maps the characters that match each other under the `i` flag to the same string. */
export function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase();
}

/** Builds a quick test for the literals and character classes that every match must contain. */
export function createPrefilter(ast: AST.Pattern, flags: RegexFlags): Prefilter {
  let scanCount = 0;

  function requireAny(alternatives: AST.Alternative[]): Prefilter[] {
    const options = alternatives.map(({ elements }) => requireAll(elements));
    if (options.length === 1) return options.flat();
    if (options.some((filters) => filters.length === 0)) return [];
    const combinedOptions = options.map(combineAll);
    return [(text) => combinedOptions.some((filter) => filter(text))];
  }

  function requireAll(elements: AST.Element[]): Prefilter[] {
    const literalFilters = findLiterals(elements, flags).flatMap(requireLiteral);
    const otherElements = elements.filter((element) => element.type !== 'Character');
    return [...literalFilters, ...otherElements.flatMap(requireElement)];
  }

  function requireLiteral(literal: string): Prefilter[] {
    const foldedLiteral = foldCase(literal);
    return limitScans((text) => text.foldedValue.includes(foldedLiteral));
  }

  function requireElement(node: AST.Element): Prefilter[] {
    if (isCharacterNode(node)) {
      const regex = createEquivalentRegex(node, flags);
      if (!regex) return [];
      return limitScans(({ value }) => value.length > MAX_CLASS_SCAN_LENGTH || regex.test(value));
    }
    if (node.type === 'Quantifier') return node.min > 0 ? requireElement(node.element) : [];
    const isNegated = 'negate' in node && node.negate;
    return 'alternatives' in node && !isNegated ? requireAny(node.alternatives) : [];
  }

  function limitScans(filter: Prefilter): Prefilter[] {
    scanCount += 1;
    return scanCount <= MAX_SCAN_COUNT ? [filter] : [];
  }

  return combineAll(requireAny(ast.alternatives));
}

function combineAll(filters: Prefilter[]): Prefilter {
  const [firstFilter] = filters;
  if (firstFilter && filters.length === 1) return firstFilter;
  return (text) => filters.every((filter) => filter(text));
}

/** Returns the runs of plain characters. Surrogates end a run, since half a pair cannot be folded. */
function findLiterals(elements: AST.Element[], flags: RegexFlags): string[] {
  const literals: string[][] = [[]];
  for (const element of elements) {
    if (element.type === 'Character' && (element.value < 0xd800 || element.value > 0xdfff)) {
      literals.at(-1)?.push(String.fromCodePoint(getCodePoint(element, flags)));
    } else {
      literals.push([]);
    }
  }
  return literals.map((run) => run.slice(0, MAX_LITERAL_LENGTH).join('')).filter(Boolean);
}
