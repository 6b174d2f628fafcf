import { createRuleDraft } from '../../model/rule';
import { matchRule } from '../match-rule';
import { createMessageText } from '../message-text';

const SENTENCE = 'hey the catalog came today and I think that the dogs are fine, see you later. ';

/** The fake clock advances by `stepMs` on each read, so the deadline bounds the step count. */
function matchPattern(trigger: string, text: string, stepMs = 0) {
  let elapsedMs = 0;
  const rule = createRuleDraft({ matchType: 'regex', trigger });
  return matchRule(rule, createMessageText(text), () => (elapsedMs += stepMs));
}

describe('word characters', () => {
  it.each([
    ['\\bolá\\b', 'olá tudo bem', 'match'],
    ['\\bol\\b', 'olá tudo bem', 'noMatch'],
    ['ol\\B', 'olá', 'match'],
    ['^\\w+$', 'नमस्ते', 'match'],
    ['^[\\w ]+$', 'كم سعر ٣', 'match'],
    ['\\W', 'añejo', 'noMatch'],
    ['^[^\\W\\d]+$', 'añejo', 'match'],
    ['^\\w$', '𠀀', 'match'],
  ])('%s on "%s" gives %s', (trigger, text, expectedStatus) => {
    expect(matchPattern(trigger, text)).toBe(expectedStatus);
  });
});

describe('letter case', () => {
  it.each([
    ['İNDİRİM', 'indirim'],
    ['οδός$', 'ΟΔΌΣ'],
    ['straße', 'STRAẞE'],
    ['(a)\\1', 'aA'],
    ['^\\D+$', 'HOLA'],
  ])('%s matches "%s" when case is ignored', (trigger, text) => {
    expect(matchPattern(trigger, text)).toBe('match');
  });
});

describe('backreferences', () => {
  it.each([
    ['retries a loop with each capture', '(.).*\\1', 'abb', 'match'],
    ['captures all of a leading repetition', '(a+)b\\1$', 'aabaa', 'match'],
    ['forgets the capture of the previous iteration', '^(?:(a)|b)*\\1$', 'ab', 'match'],
    ['reads a lookbehind from right to left', '(?<=\\1(a))b', 'cab', 'noMatch'],
    ['resolves a group name', '(?<word>\\w+) \\k<word>', 'bye bye', 'match'],
  ])('%s', (_, trigger, text, expectedStatus) => {
    expect(matchPattern(trigger, text)).toBe(expectedStatus);
  });
});

describe('modes', () => {
  it('reads an emoji as one character in Unicode mode', () => {
    expect(matchPattern('^.$', '👍')).toBe('match');
  });

  it('falls back to legacy mode for an escape that Unicode mode rejects', () => {
    expect(matchPattern('^\\#\\d+\\-\\d+', '#12-3')).toBe('match');
  });
});

describe('deadline', () => {
  it.each([
    ['^(\\w+\\s?)+$', `${'word '.repeat(20)}!`],
    ['^(?=(a|a)*$)', `${'a'.repeat(50)}!`],
    ['(?<=^(a|a)*)!$', `!${'a'.repeat(50)}!`],
    ['^(?:){1000000000}a', 'a'],
    ['^(.*)(.*)(.*)\\1\\2\\3!a', `${'a'.repeat(5000)}b!a`],
  ])('stops %s', (trigger, text) => {
    expect(matchPattern(trigger, text, 1)).toBe('timeout');
  });

  it('stops at the first clock read that is 50 ms after the start', () => {
    const getElapsedMs = jest.fn().mockReturnValueOnce(1000).mockReturnValueOnce(1049);
    getElapsedMs.mockReturnValue(1050);
    const rule = createRuleDraft({ matchType: 'regex', trigger: '^(a|a)*$' });

    matchRule(rule, createMessageText(`${'a'.repeat(50)}!`), getElapsedMs);

    expect(getElapsedMs).toHaveBeenCalledTimes(3);
  });

  it('does not turn a timeout inside a negative lookahead into a match', () => {
    expect(matchPattern('^(?!(a|a)*$)', `${'a'.repeat(50)}!`, 1)).toBe('timeout');
  });

  it('matches the next message after a timeout', () => {
    const rule = createRuleDraft({ matchType: 'regex', trigger: '^(a|a)*$' });
    let elapsedMs = 0;
    matchRule(rule, createMessageText(`${'a'.repeat(50)}!`), () => ++elapsedMs);

    expect(matchRule(rule, createMessageText('aaa'), () => ++elapsedMs)).toBe('match');
  });

  // A quarter of a millisecond per read allows 40,000 steps. A quadratic search needs millions.
  it.each([
    ['.*order.*', 'match'],
    ['(.*)\\bcat\\b(.*)', 'noMatch'],
    ['(?=.*today)(?=.*order)', 'match'],
    ['(?=.*\\bcat\\b)(?=.*\\bdog\\b)', 'noMatch'],
    ['(?=[\\s\\S]*\\bcat\\b)', 'noMatch'],
    ['^(?!.*order)', 'match'],
    ['(?!.*later)today', 'match'],
    ['^.*the.*see.*cat$', 'noMatch'],
  ])('runs %s on a long two-line message in linear time', (trigger, expectedStatus) => {
    expect(matchPattern(trigger, `${SENTENCE.repeat(25)}\norder today`, 0.25)).toBe(expectedStatus);
  });

  it('finds a class in a text that is too long for the prefilter to scan', () => {
    expect(matchPattern('\\d', `${'a'.repeat(5000)}1`)).toBe('match');
  });
});
