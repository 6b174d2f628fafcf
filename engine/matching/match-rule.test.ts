import { MAX_MESSAGE_LENGTH } from '../limits';
import { MATCH_TYPES, type RuleDraft, createRuleDraft } from '../model/rule';
import { getSimilarity, matchRule } from './match-rule';
import { createMessageText } from './message-text';

const TRIGGER_MATCH_TYPES = MATCH_TYPES.filter((matchType) => matchType !== 'all');

function isMatch(fields: Partial<RuleDraft>, text: string): boolean {
  return matchRule(createRuleDraft(fields), createMessageText(text), () => 0) === 'match';
}

describe('matchRule', () => {
  it.each([
    ['exact', ' PRICE ', true],
    ['exact', 'price?', false],
    ['contains', 'the prices', true],
    ['contains', 'the prize', false],
    ['startsWith', 'prices please', true],
    ['startsWith', 'the price', false],
    ['regex', 'the PRICE', true],
    ['fuzzy', 'prize', true],
    ['fuzzy', 'pride!', false],
    ['all', '', true],
  ] as const)('%s "price" on "%s" is %s', (matchType, text, expectedResult) => {
    expect(isMatch({ matchType, trigger: 'price' }, text)).toBe(expectedResult);
  });

  it.each(TRIGGER_MATCH_TYPES)('respects case in a case-sensitive %s rule', (matchType) => {
    expect(isMatch({ matchType, trigger: 'PRICE', caseSensitive: true }, 'price')).toBe(false);
  });

  it.each(TRIGGER_MATCH_TYPES)('never matches an invisible %s trigger', (matchType) => {
    expect(isMatch({ matchType, trigger: '\u200B' }, 'hello')).toBe(false);
  });

  it('never matches an invalid pattern', () => {
    expect(isMatch({ matchType: 'regex', trigger: '(abc' }, '(abc')).toBe(false);
  });

  it('normalizes the quotes of a pattern', () => {
    expect(isMatch({ matchType: 'regex', trigger: 'what’s' }, "what's up")).toBe(true);
  });

  it('keeps the spaces around a pattern', () => {
    expect(isMatch({ matchType: 'regex', trigger: ' hi ' }, 'this')).toBe(false);
  });

  it('applies no folding option to a pattern', () => {
    const options = { ignoreDiacritics: true, ignorePunctuation: true };
    expect(isMatch({ matchType: 'regex', trigger: 'qué\\?', ...options }, 'qué?')).toBe(true);
  });

  it('matches an extra trigger', () => {
    expect(isMatch({ trigger: 'precio', extraTriggers: ['costo'] }, 'el costo')).toBe(true);
  });

  it('gives each rule its own form of a shared message', () => {
    const message = createMessageText('Olá!');
    const rules = [
      { trigger: 'olá!' },
      { trigger: 'Olá!', caseSensitive: true },
      { trigger: 'ola!', ignoreDiacritics: true },
      { trigger: 'olá', ignorePunctuation: true },
    ].map((fields) => createRuleDraft({ matchType: 'exact', ...fields }));

    expect(rules.filter((rule) => matchRule(rule, message, () => 0) !== 'match')).toEqual([]);
  });
});

describe('matchRule with wholeWord', () => {
  it.each([
    ['hi', 'this', false],
    ['hi', 'this, hi!', true],
    ['ol', 'olá', false],
    ['कम', 'कमी', false],
    ['a', '𝐛a', false],
    ['hi', 'hi👋', true],
    ['#1', 'order#1', true],
    ['价格', '请问价格多少', true],
  ])('contains "%s" on "%s" is %s', (trigger, text, expectedResult) => {
    expect(isMatch({ trigger, wholeWord: true }, text)).toBe(expectedResult);
  });

  it('rejects a startsWith trigger that ends inside a word', () => {
    expect(isMatch({ matchType: 'startsWith', trigger: 'hi', wholeWord: true }, 'his')).toBe(false);
  });

  it('finds a word that only ignored punctuation separates from its neighbor', () => {
    const rule = { trigger: 'precio', wholeWord: true, ignorePunctuation: true };
    expect(isMatch(rule, 'hola,precio')).toBe(true);
  });
});

describe('matchRule at the message length limit', () => {
  it('counts an emoji as one character', () => {
    expect(isMatch({ trigger: '👍' }, '👍'.repeat(MAX_MESSAGE_LENGTH))).toBe(true);
  });

  it.each(MATCH_TYPES)('matches a longer message only for all, given %s', (matchType) => {
    const text = 'a'.repeat(MAX_MESSAGE_LENGTH + 1);
    expect(isMatch({ matchType, trigger: 'a' }, text)).toBe(matchType === 'all');
  });
});

describe('getSimilarity', () => {
  const getScore = (fields: Partial<RuleDraft>, text: string) =>
    getSimilarity(createRuleDraft({ matchType: 'fuzzy', ...fields }), createMessageText(text));

  it('returns the best score among the triggers', () => {
    expect(getScore({ trigger: 'hello', extraTriggers: ['price'] }, 'PRIZE')).toBe(80);
  });

  it('returns 0 for an empty trigger', () => {
    expect(getScore({ trigger: '' }, 'price')).toBe(0);
  });

  it('returns null for another match type', () => {
    expect(getScore({ matchType: 'contains', trigger: 'price' }, 'price')).toBeNull();
  });
});
