import { type RuleDraft, createRuleDraft } from '../model/rule';
import { cleanRuleDraft, validateRule } from './validate-rule';

function buildDraft(fields: Partial<RuleDraft>): RuleDraft {
  return {
    ...createRuleDraft({ name: 'Prices', trigger: 'price', reply: 'See the list' }),
    ...fields,
  };
}

function buildTriggers(triggerCount: number): string[] {
  return Array.from({ length: triggerCount }, (_, index) => `word ${index}`);
}

describe('validateRule', () => {
  it.each<[string, Partial<RuleDraft>]>([
    ['a name of 60 emoji', { name: '😀'.repeat(60) }],
    ['a trigger of 500 characters', { trigger: 'x'.repeat(500) }],
    ['a reply of 1,000 characters', { reply: 'x'.repeat(1000) }],
    ['a match-all rule without a trigger', { matchType: 'all', trigger: '' }],
    ['20 extra triggers', { extraTriggers: buildTriggers(20) }],
    ['a cooldown of 0', { cooldownMin: 0 }],
    ['a cooldown of 1,440', { cooldownMin: 1440 }],
    ['50 nested groups', { matchType: 'regex', trigger: `${'('.repeat(50)}a${')'.repeat(50)}` }],
  ])('accepts %s', (_description, fields) => {
    expect(validateRule(buildDraft(fields), ['Hours'])).toEqual({});
  });

  it.each<[string, keyof RuleDraft, Partial<RuleDraft>]>([
    ['an invisible name', 'name', { name: ' \u200B' }],
    ['a name of 61 characters', 'name', { name: 'x'.repeat(61) }],
    ['a name that differs from another in case only', 'name', { name: ' hours ' }],
    ['a blank trigger', 'trigger', { trigger: ' ' }],
    ['a trigger of 501 characters', 'trigger', { trigger: 'x'.repeat(501) }],
    ['a pattern of 501 characters', 'trigger', { matchType: 'regex', trigger: 'x'.repeat(501) }],
    ['an invalid pattern', 'trigger', { matchType: 'regex', trigger: '(abc' }],
    [
      '51 nested groups',
      'trigger',
      { matchType: 'regex', trigger: `${'('.repeat(51)}a${')'.repeat(51)}` },
    ],
    ['a trigger of ignored punctuation', 'trigger', { trigger: '?!', ignorePunctuation: true }],
    [
      'an extra trigger of ignored emoji',
      'extraTriggers',
      { extraTriggers: ['👍'], ignorePunctuation: true },
    ],
    ['21 extra triggers', 'extraTriggers', { extraTriggers: buildTriggers(21) }],
    ['a blank reply', 'reply', { reply: ' \n' }],
    ['a reply of 1,001 characters', 'reply', { reply: 'x'.repeat(1001) }],
    ['a cooldown of 1,441', 'cooldownMin', { cooldownMin: 1441 }],
    ['a cooldown that is not a number', 'cooldownMin', { cooldownMin: NaN }],
    [
      'a filter without titles',
      'conversationFilter',
      { conversationFilter: { mode: 'allowlist', titles: [' '] } },
    ],
    [
      'a schedule without weekdays',
      'schedule',
      { schedule: { mode: 'inside', weekdays: [], startTime: '09:00', endTime: '17:00' } },
    ],
  ])('rejects %s at the field %s', (_description, field, fields) => {
    expect(validateRule(buildDraft(fields), ['Hours'])).toEqual({ [field]: expect.any(String) });
  });
});

describe('cleanRuleDraft', () => {
  it('keeps the spaces around a pattern', () => {
    expect(cleanRuleDraft(buildDraft({ matchType: 'regex', trigger: ' a ' })).trigger).toBe(' a ');
  });

  it('resets the fields that a match-all rule does not use', () => {
    const draft = buildDraft({
      matchType: 'all',
      extraTriggers: ['cost'],
      wholeWord: true,
      ignoreDiacritics: true,
    });
    expect(cleanRuleDraft(draft)).toEqual(buildDraft({ matchType: 'all', trigger: '' }));
  });

  it('removes blank and repeated extra triggers', () => {
    expect(
      cleanRuleDraft(buildDraft({ extraTriggers: ['cost', ' ', ' cost'] })).extraTriggers,
    ).toEqual(['cost']);
  });
});
