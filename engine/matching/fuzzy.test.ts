import * as fc from 'fast-check';

import { MAX_THRESHOLD, MIN_THRESHOLD } from '../limits';
import { createFuzzyMatcher, maskSurrogates } from './fuzzy';

const toFuzzyText = (value: string) => ({ value, maskedValue: maskSurrogates(value) });
const getScore = (trigger: string, text: string) =>
  createFuzzyMatcher(trigger, 80).getScore(toFuzzyText(text));

/** Returns the edit distance from `trigger` to all of `text`, or to its closest substring. */
function getReferenceDistance(trigger: string[], text: string[], scope: 'whole' | 'substring') {
  let row = Array.from({ length: text.length + 1 }, (_, index) => (scope === 'whole' ? index : 0));
  trigger.forEach((triggerCharacter, rowIndex) => {
    const nextRow = [rowIndex + 1];
    text.forEach((character, index) => {
      const substitution = (row[index] ?? 0) + (character === triggerCharacter ? 0 : 1);
      nextRow.push(Math.min(substitution, (row[index + 1] ?? 0) + 1, (nextRow[index] ?? 0) + 1));
    });
    row = nextRow;
  });
  return scope === 'whole' ? (row.at(-1) ?? 0) : Math.min(...row);
}

function getReferenceScore(trigger: string[], text: string[]): number {
  const getPercent = (scope: 'whole' | 'substring', length: number) =>
    Math.floor((100 * (length - getReferenceDistance(trigger, text, scope))) / length);
  const wholeScore = getPercent('whole', Math.max(trigger.length, text.length));
  if (text.length <= 2 * trigger.length) return wholeScore;
  return Math.max(wholeScore, getPercent('substring', trigger.length));
}

/** A trigger, and a text that holds an edited copy of it, so that scores lie near the thresholds. */
const triggerAndText = fc
  .constantFrom([...'ab'], [...'abcdefghijklmnop '], [...'abé你👍👎😀', '\uD83D'])
  .chain((alphabet) => {
    const character = fc.constantFrom(...alphabet);
    const padding = fc.array(fc.oneof(character, fc.constant('🎉')), {
      maxLength: 120,
      size: 'max',
    });
    const edit = fc.tuple(fc.nat(), fc.nat(1), fc.array(character, { maxLength: 1 }));
    return fc.record({
      trigger: fc.oneof(
        fc.array(character, { minLength: 1 }),
        fc.array(character, { minLength: 1, maxLength: 100, size: 'max' }),
      ),
      edits: fc.array(edit, { maxLength: 30 }),
      before: fc.oneof(fc.constant([]), padding),
      after: fc.oneof(fc.constant([]), padding),
    });
  })
  .map(({ trigger, edits, before, after }) => {
    const copy = [...trigger];
    for (const [index, deleteCount, insertion] of edits) {
      copy.splice(index % (copy.length + 1), deleteCount, ...insertion);
    }
    return { trigger, text: [...before, ...copy, ...after] };
  });

describe('getScore', () => {
  it('rounds the score down', () => {
    expect(getScore('are you there', 'are u there')).toBe(84);
  });

  it('scores the closest substring of a text over twice as long as the trigger', () => {
    expect(getScore('are you there', 'hello my friend, are u there today?')).toBe(84);
  });

  it('scores all of a text that is exactly twice as long as the trigger', () => {
    expect(getScore('price', 'price list')).toBe(50);
  });

  it('gives no credit for the surrogate that two emoji share', () => {
    expect(getScore('👍', '👎')).toBe(0);
  });

  it('scores an empty text as 0', () => {
    expect(getScore('price', '')).toBe(0);
  });

  it('equals the dynamic-programming reference over code points', () => {
    fc.assert(
      fc.property(triggerAndText, ({ trigger, text }) => {
        expect(getScore(trigger.join(''), text.join(''))).toBe(getReferenceScore(trigger, text));
      }),
    );
  });
});

describe('isMatch', () => {
  it('holds up to the reference score and fails above it', () => {
    const anyThreshold = fc.integer({ min: MIN_THRESHOLD, max: MAX_THRESHOLD });
    fc.assert(
      fc.property(triggerAndText, anyThreshold, ({ trigger, text }, otherThreshold) => {
        const score = getReferenceScore(trigger, text);
        const thresholds = [score, score + 1, otherThreshold].filter(
          (threshold) => threshold >= MIN_THRESHOLD && threshold <= MAX_THRESHOLD,
        );
        for (const threshold of thresholds) {
          const matcher = createFuzzyMatcher(trigger.join(''), threshold);
          expect(matcher.isMatch(toFuzzyText(text.join('')))).toBe(score >= threshold);
        }
      }),
    );
  });

  it('finds a window at any offset around the end of a chunk', () => {
    const matcher = createFuzzyMatcher('abcdefghij', 80);
    // The padding repeats a piece of the trigger, so the whole text is a candidate.
    const padding = 'abc'.repeat(400);
    for (let offset = 1000; offset < 1040; offset += 1) {
      const text = `${padding.slice(0, offset)}abcd-ef-ghij${padding}`;
      expect(matcher.isMatch(toFuzzyText(text))).toBe(true);
    }
  });
});
