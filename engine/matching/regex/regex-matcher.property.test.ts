import * as fc from 'fast-check';

import { createRuleDraft } from '../../model/rule';
import { matchRule } from '../match-rule';
import { createMessageText } from '../message-text';
import { PatternError, parsePattern } from './parse-pattern';

// No letter is outside ASCII, because `\w` and `\b` differ from native RegExp there by design.
const TEXT_UNITS = [...'aaabbAB1 -\n👍👎'];
const ATOMS = [
  ...'aaabbAB1 -.👍',
  ...['ab', '\\d', '\\D', '\\s', '\\S', '\\w', '\\W', '\\n', '\\x61', '\\u{1F44D}', '\\p{Lu}'],
  ...['[ab]', '[^a]', '[A-Z]', '[^\\W\\d]', '[\\w ]', '[👍👎]', '[^👍]', '[^]', '[]'],
];
const ASSERTIONS = ['^', '$', '\\b', '\\B'];
const QUANTIFIERS = ['*', '*', '+', '+', '?', '{0}', '{1}', '{2}', '{0,2}', '{1,2}', '{2,}'];

/** Matches nothing and is invalid in Unicode mode, so it selects legacy mode. */
const LEGACY_SUFFIX = '\\#{0}';

const quantifier = fc
  .tuple(fc.constantFrom(...QUANTIFIERS), fc.constantFrom('', '', '?'))
  .map((parts) => parts.join(''));

function createPatternArbitrary(atoms: string[], depth: number): fc.Arbitrary<string> {
  const atom = fc.constantFrom(...atoms);
  const quantify = (element: fc.Arbitrary<string>) =>
    fc.tuple(element, quantifier).map((parts) => parts.join(''));
  const elements = [atom, atom, quantify(atom), quantify(atom), fc.constantFrom(...ASSERTIONS)];

  if (depth > 0) {
    const body = createPatternArbitrary(atoms, depth - 1);
    const wrap = (...openers: string[]) =>
      fc.tuple(fc.constantFrom(...openers), body).map(([opener, source]) => `${opener}${source})`);
    const group = wrap('(', '(', '(?:');
    elements.push(group, quantify(group), wrap('(?=', '(?!', '(?<=', '(?<!'));
  }
  const sequence = fc.array(fc.oneof(...elements), { maxLength: 4 }).map((parts) => parts.join(''));
  return fc.oneof(
    sequence,
    sequence,
    fc.tuple(sequence, sequence).map((parts) => parts.join('|')),
  );
}

const createTextsArbitrary = (units: string[]) =>
  fc.array(
    fc.string({ unit: fc.constantFrom(...units), maxLength: 8 }).map((text) => text.trim()),
    { minLength: 10, maxLength: 10 },
  );

/** V8 also tries the middle of a surrogate pair, which ECMAScript skips in Unicode mode. */
function testNatively(regex: RegExp, text: string): boolean {
  const characters = regex.unicode ? [...text] : text.split('');
  return [...characters, ''].some((_, count) => {
    regex.lastIndex = characters.slice(0, count).join('').length;
    return regex.test(text);
  });
}

function expectNativeResults(trigger: string, caseSensitive: boolean, texts: string[]) {
  const pattern = parsePattern(trigger);
  fc.pre(trigger !== '' && !(pattern instanceof PatternError));
  const regex = new RegExp(trigger, `y${pattern.isUnicode ? 'u' : ''}${caseSensitive ? '' : 'i'}`);
  const rule = createRuleDraft({ matchType: 'regex', trigger, caseSensitive });

  for (const text of texts) {
    let elapsedMs = 0;
    const status = matchRule(rule, createMessageText(text), () => (elapsedMs += 0.01));
    // An exponential search would hang the native RegExp.
    fc.pre(status !== 'timeout');
    expect([text, status]).toEqual([text, testNatively(regex, text) ? 'match' : 'noMatch']);
  }
}

describe.each([
  ['Unicode', ''],
  ['legacy', LEGACY_SUFFIX],
])('in %s mode', (_, suffix) => {
  it.each([
    ['classes and astral characters', ATOMS, TEXT_UNITS],
    ['overlapping repetitions', [...'ab.'], [...'ab']],
    ['backreferences', [...'abA.', '(a)', '(.)', '([ab]*)', '\\1', '\\1', '\\2'], [...'aabA']],
  ])('agrees with native RegExp on %s', (_title, atoms, textUnits) => {
    fc.assert(
      fc.property(
        createPatternArbitrary(atoms, 2),
        fc.constantFrom(['', ''], ['^(?:', ')$']),
        fc.boolean(),
        createTextsArbitrary(textUnits),
        (source, [start, end], caseSensitive, texts) =>
          expectNativeResults(`${start}${source}${end}${suffix}`, caseSensitive, texts),
      ),
    );
  });

  it('agrees with native RegExp on letters with irregular case pairs', () => {
    const letters = [...'sSßσςΣéÉµμǆǅǄ'];
    const atoms = [...letters, ...letters.map((letter) => `[^${letter}]`)];
    const source = fc.string({ unit: fc.constantFrom(...atoms), minLength: 1, maxLength: 2 });
    fc.assert(
      fc.property(
        source,
        fc.boolean(),
        createTextsArbitrary(letters),
        (start, caseSensitive, texts) => expectNativeResults(start + suffix, caseSensitive, texts),
      ),
    );
  });
});

it('returns a status for any string as a pattern', () => {
  const syntaxUnit = fc.constantFrom(...'()[]{}\\\\|*+?^$.-,<>=!:019abckpuwxL👍', '\uD83D', '(?');
  const trigger = fc.oneof(
    fc.string({ unit: syntaxUnit }),
    fc.string({ unit: fc.oneof(syntaxUnit, fc.string({ unit: 'binary', maxLength: 1 })) }),
  );
  fc.assert(
    fc.property(trigger, trigger, fc.boolean(), (source, text, caseSensitive) => {
      let elapsedMs = 0;
      const rule = createRuleDraft({ matchType: 'regex', trigger: source, caseSensitive });
      const status = matchRule(rule, createMessageText(text + source), () => ++elapsedMs);
      expect(['match', 'noMatch', 'timeout']).toContain(status);
    }),
  );
});
