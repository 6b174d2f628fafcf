import { type AST, visitRegExpAST } from '@eslint-community/regexpp';

import { type RegexFlags, createCharacterTest, isCharacterNode } from './character-test';
import { type Branch, type Instruction, type Loop, MATCH, type Program } from './program';

interface Context {
  /** True inside a lookbehind, which reads the text from right to left. */
  isBackward: boolean;
  /** True if only optional elements precede the node in the whole pattern. */
  isLeading: boolean;
  /** True if only optional elements follow the node in the whole pattern. */
  isTrailing: boolean;
  /** True inside a counted loop, up to the nearest lookaround. */
  isInLoop: boolean;
}

export function compileProgram(ast: AST.Pattern, flags: RegexFlags): Program {
  // Only a group that a backreference names needs registers: one each for its start and its end.
  const capturedGroups = findReferencedGroups(ast);
  const getCaptureRegister = (group: AST.CapturingGroup) => 2 * capturedGroups.indexOf(group);
  const hasBackreferences = capturedGroups.length > 0;
  let registerCount = 2 * capturedGroups.length;
  let memoCount = 0;

  function compileAlternatives(
    alternatives: AST.Alternative[],
    next: Instruction,
    context: Context,
  ): Instruction {
    return alternatives
      .map(({ elements }) => compileSequence(elements, next, context))
      .reduceRight((second, first) => ({ kind: 'branch', first, second }));
  }

  function compileSequence(elements: AST.Element[], next: Instruction, context: Context) {
    const compileAt = (continuation: Instruction, element: AST.Element, index: number) =>
      compileElement(element, continuation, {
        ...context,
        isLeading: context.isLeading && elements.slice(0, index).every(isOptional),
        isTrailing: context.isTrailing && elements.slice(index + 1).every(isOptional),
      });
    return context.isBackward
      ? elements.reduce(compileAt, next)
      : elements.reduceRight(compileAt, next);
  }

  function compileElement(node: AST.Element, next: Instruction, context: Context): Instruction {
    const { isBackward } = context;
    if (isCharacterNode(node)) {
      return { kind: 'character', test: createCharacterTest(node, flags), isBackward, next };
    }
    switch (node.type) {
      case 'Group':
        return compileAlternatives(node.alternatives, next, context);
      case 'CapturingGroup':
        return compileCapturingGroup(node, next, context);
      case 'Quantifier':
        return compileQuantifier(node, next, context);
      case 'Assertion':
        return compileAssertion(node, next);
      case 'Backreference':
        return {
          kind: 'backreference',
          register: getCaptureRegister(getGroup(node)),
          isBackward,
          next,
        };
      case 'ExpressionCharacterClass':
        throw new Error(`${node.raw} needs the v flag, which parsePattern never sets`);
    }
  }

  function compileCapturingGroup(
    node: AST.CapturingGroup,
    next: Instruction,
    context: Context,
  ): Instruction {
    if (!capturedGroups.includes(node)) {
      return compileAlternatives(node.alternatives, next, context);
    }
    const register = getCaptureRegister(node);
    const [entryOffset, exitOffset] = context.isBackward ? [1, 0] : [0, 1];
    const exit: Instruction = { kind: 'saveIndex', register: register + exitOffset, next };
    const body = compileAlternatives(node.alternatives, exit, context);
    return { kind: 'saveIndex', register: register + entryOffset, next: body };
  }

  function compileAssertion(node: AST.Assertion, next: Instruction): Instruction {
    if (node.kind === 'lookahead' || node.kind === 'lookbehind') {
      const isBackward = node.kind === 'lookbehind';
      const context = { isBackward, isLeading: false, isTrailing: false, isInLoop: false };
      const body = compileAlternatives(node.alternatives, MATCH, context);
      return { kind: 'lookaround', body, isNegated: node.negate, next };
    }
    const boundary = node.kind === 'word' && node.negate ? 'nonWord' : node.kind;
    return { kind: 'boundary', boundary, next };
  }

  function compileQuantifier(node: AST.Quantifier, next: Instruction, context: Context) {
    // Repetitions past the minimum at either end of the pattern cannot change whether it matches.
    // Dropping them keeps `.*price.*` linear.
    const max = context.isLeading || context.isTrailing ? node.min : node.max;
    if (max === 0) return next;
    if (max === 1 && node.min === 1) return compileElement(node.element, next, context);

    const innerContext = { ...context, isLeading: false, isTrailing: false };
    return isCharacterNode(node.element) && node.min <= 1 && max === Infinity
      ? compileCharacterLoop(node, next, innerContext)
      : compileCountedLoop(node, max, next, { ...innerContext, isInLoop: true });
  }

  /** `x*` and `x+` on one character need no iteration count and no empty-match check. */
  function compileCharacterLoop(node: AST.Quantifier, next: Instruction, context: Context) {
    const branch: Branch = { kind: 'branch', first: next, second: next };
    // Without registers to read, the result from here on depends only on the text index. Recording
    // it keeps `(?=.*a)(?=.*b)` and `a.*b.*c` linear.
    const head = hasBackreferences || context.isInLoop ? branch : memoize(branch);
    const body = compileElement(node.element, head, context);
    branch[node.greedy ? 'first' : 'second'] = body;
    return node.min === 0 ? head : body;
  }

  function memoize(next: Instruction): Instruction {
    const memoIndex = memoCount++;
    return { kind: 'memo', memoIndex, onFailure: { kind: 'memoFailure', memoIndex }, next };
  }

  function compileCountedLoop(
    node: AST.Quantifier,
    max: number,
    next: Instruction,
    context: Context,
  ): Instruction {
    const countRegister = registerCount++;
    const startRegister = registerCount++;
    const loop: Loop = {
      kind: 'loop',
      min: node.min,
      max,
      isGreedy: node.greedy,
      countRegister,
      startRegister,
      body: next,
      next,
    };
    // Each iteration starts without the captures of the previous one.
    const registers = capturedGroups
      .filter((group) => group.start >= node.start && group.end <= node.end)
      .flatMap((group) => [getCaptureRegister(group), getCaptureRegister(group) + 1]);
    const element = compileElement(node.element, { kind: 'iterationEnd', loop }, context);
    loop.body = {
      kind: 'saveIndex',
      register: startRegister,
      next: { kind: 'clear', registers, next: element },
    };
    return { kind: 'clear', registers: [countRegister], next: loop };
  }

  // A backreference depends on how much a quantifier consumed, so then none may be shortened.
  const context = {
    isBackward: false,
    isLeading: !hasBackreferences,
    isTrailing: !hasBackreferences,
    isInLoop: false,
  };
  return {
    entry: compileAlternatives(ast.alternatives, MATCH, context),
    isUnicode: flags.isUnicode,
  };
}

/** Whether `node` compiles to nothing at an end of the pattern, like `.*` and `(.*)`. */
function isOptional(node: AST.Element): boolean {
  if (node.type === 'Group' || node.type === 'CapturingGroup') {
    return node.alternatives.every(({ elements }) => elements.every(isOptional));
  }
  return node.type === 'Quantifier' && node.min === 0;
}

function getGroup(node: AST.Backreference): AST.CapturingGroup {
  if (node.ambiguous) throw new Error(`${node.raw} names several groups, which needs ES2025`);
  return node.resolved;
}

function findReferencedGroups(ast: AST.Pattern): AST.CapturingGroup[] {
  const groups = new Set<AST.CapturingGroup>();
  visitRegExpAST(ast, { onBackreferenceEnter: (node) => groups.add(getGroup(node)) });
  return [...groups];
}
