import * as fc from 'fast-check';

import { MAX_REGEX_DEPTH } from '../limits';
import { findPatternProblem } from './pattern-errors';

const nestGroups = (depth: number) => `${'('.repeat(depth)}a${')'.repeat(depth)}`;

describe('findPatternProblem', () => {
  it.each([
    '^order \\d+$',
    '\\#\\d+\\-\\d+',
    '[👍-👎]',
    '\\p{L}+',
    'a{b',
    'colo(u|)r',
    nestGroups(MAX_REGEX_DEPTH),
  ])('accepts %s', (source) => expect(findPatternProblem(source)).toBeNull());

  // Each row is a pattern that is split before the character at fault.
  it.each([
    ['', '(abc'],
    ['a', '(b(c)d'],
    ['\\([(]', '(a[)]\\)'],
    ['abc', ')d'],
    ['[a]\\[', '[b[c'],
    ['x[z', '-a]y'],
    ['x[👎', '-👍]y'],
    ['[👍-👎]', '(a'],
    ['[👍-👎]', '\\-a'],
    ['xa', '{5,2}y'],
    ['', '+34'],
    ['price', '|'],
    ['', '|price'],
    ['price', '||cost'],
    ['c+', '+ code'],
    ['a|', '*?b'],
    ['x|', '{2}y'],
    ['ab', '\\'],
    ['\\(?i\\)', '(?i)a'],
    ['(?<a>x)', '(?<a>y)z'],
    ['(?<a>x)\\k<a>', '\\k<b>z'],
    ['x', '(?<1a>b)'],
    ['❤\uFE0F e\u0301 ', '(a'],
    ['\u200B', '*a'],
    ['('.repeat(MAX_REGEX_DEPTH), `(a${')'.repeat(MAX_REGEX_DEPTH + 1)}`],
  ])('points between "%s" and "%s"', (before, after) => {
    expect(findPatternProblem(before + after)?.index).toBe(before.length);
  });

  it('counts an emoji as one character in the position', () => {
    expect(findPatternProblem('👍👍(a')?.message).toMatch(/^At character 3: /);
  });

  it.each([
    ['*price*', 'Type .* instead of *'],
    ['cost|*price', 'Type .* instead of *'],
    ['+34 600', 'Type \\+ for a plain +'],
    ['?', 'Type \\? for a plain ?'],
    [':)', 'type \\) for a plain bracket'],
    [':(', 'type \\( for a plain bracket'],
    ['[abc', 'Close it with ]'],
    ['C:\\', 'Type \\\\ for a plain backslash'],
    ['(?i)price', 'Remove (?i) and use the “Case-sensitive” switch'],
    ['(?i:price)', 'Type (?: instead of (?i: and use the “Case-sensitive” switch'],
    ['(?s)a.b', 'use [\\s\\S] instead of .'],
    ['(?m)^a', 'Remove (?m) because patterns here take no flags'],
    ['(?P<id>\\d+)', 'Type (?< instead of (?P<'],
    [nestGroups(MAX_REGEX_DEPTH + 1), `up to ${MAX_REGEX_DEPTH} deep`],
  ])('says what to type instead of %s', (source, expectedAdvice) => {
    expect(findPatternProblem(source)?.message).toContain(expectedAdvice);
  });

  it('reports nesting that would overflow the parser’s stack', () => {
    expect(findPatternProblem(nestGroups(20_000))?.message).toContain('nested');
  });

  it('points at a character of any invalid pattern', () => {
    const unit = fc.constantFrom(...'()[]{}\\|*+?^$-,<>=!:12akpu👍\u200B\u0301', '(?<', '\\k<');
    fc.assert(
      fc.property(fc.string({ unit }), (source) => {
        const problem = findPatternProblem(source);
        if (problem) expect(source[problem.index]).toBeDefined();
      }),
    );
  });
});
