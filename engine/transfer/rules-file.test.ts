import { buildRules } from '@/test/builders';

import { type RuleDraft, createRuleDraft } from '../model/rule';
import { parseRulesFile, serializeRules } from './rules-file';

const RULE = {
  name: 'Precios',
  matchType: 'startsWith',
  trigger: 'cuánto',
  reply: 'سعر\n価格 👍',
} as const;
const CLEAN_TEXT = JSON.stringify({ app: 'awaynote', version: 1, rules: [RULE] }, null, 2);

function parseRule(fields: object) {
  return parseRulesFile(JSON.stringify([{ ...RULE, ...fields }]));
}

describe('export', () => {
  it('holds the editable fields and no activity', () => {
    const rules = buildRules({ ...RULE, fireCount: 3, lastFiredAt: '2026-01-01T00:00:00Z' });
    expect(JSON.parse(serializeRules(rules))).toEqual({
      app: 'awaynote',
      version: 1,
      rules: [createRuleDraft(RULE)],
    });
  });

  it('can be imported when a reply holds U+FFFD', () => {
    const text = serializeRules(buildRules({ ...RULE, reply: '\uFFFD' }));
    expect(parseRulesFile(text).drafts[0]?.reply).toBe('\uFFFD');
  });
});

describe('a file as people save it', () => {
  it.each([
    ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
    ['CRLF line endings', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['a bare array', JSON.stringify([RULE])],
    [
      'reordered keys',
      JSON.stringify({ rules: [Object.fromEntries(Object.entries(RULE).reverse())], version: 1 }),
    ],
    ['unknown fields', JSON.stringify({ note: 'Mine', rules: [{ ...RULE, color: 'red' }] })],
    ['a version in quotes', CLEAN_TEXT.replace('"version": 1', '"version": "1"')],
    [
      'field names in another case',
      CLEAN_TEXT.replace('matchType', 'match_type').replace('rules', 'Rules'),
    ],
  ])('imports with %s like a clean file', (_description, text) => {
    expect(parseRulesFile(text)).toEqual({ drafts: [createRuleDraft(RULE)], invalidRules: [] });
  });

  it.each<[object, Partial<RuleDraft>]>([
    [{ matchType: 'STARTS WITH' }, {}],
    [
      { cooldownMin: '0', threshold: ' 90 ' },
      { cooldownMin: 0, threshold: 90 },
    ],
    [
      { enabled: 'False', skipGroups: 0 },
      { enabled: false, skipGroups: false },
    ],
    [{ cooldownMin: null, schedule: '' }, {}],
    [{ trigger: 1 }, { trigger: '1' }],
    [{ appScope: 'com.whatsapp' }, { appScope: ['com.whatsapp'] }],
    [{ appScope: [' com.whatsapp '] }, { appScope: ['com.whatsapp'] }],
    [
      { schedule: { mode: 'Outside', weekdays: ['5', 1], startTime: '9:00', endTime: '17:00' } },
      { schedule: { mode: 'outside', weekdays: [1, 5], startTime: '09:00', endTime: '17:00' } },
    ],
  ])('reads %j', (fields, expectedFields) => {
    expect(parseRule(fields).drafts).toEqual([createRuleDraft({ ...RULE, ...expectedFields })]);
  });

  it('is ordered by `position` if every rule has one', () => {
    const text = JSON.stringify([
      { ...RULE, name: 'B', position: 2 },
      { ...RULE, name: 'A', position: 1 },
    ]);
    expect(parseRulesFile(text).drafts.map((draft) => draft.name)).toEqual(['A', 'B']);
  });
});

describe('an invalid rule', () => {
  it.each([
    [{ matchType: 'like' }, 'matchType'],
    [{ reply: undefined }, 'reply'],
    [{ trigger: 4.5 }, 'trigger'],
    [{ matchType: 'regex', trigger: '(abc' }, 'trigger'],
    [{ threshold: 0.8 }, 'threshold'],
    [{ cooldownMin: '1,000' }, 'cooldownMin'],
    [{ enabled: 'maybe' }, 'enabled'],
    [{ appScope: [null] }, 'appScope'],
    [{ conversationFilter: { mode: 'allowlist' } }, 'conversationFilter'],
    [{ expiresAt: '01/02/2027' }, 'expiresAt'],
    [{ expiresAt: '2027-02-01T00:00:00' }, 'expiresAt'],
  ])('with %j is named with its field', (fields, field) => {
    expect(parseRule(fields)).toEqual({
      drafts: [],
      invalidRules: [{ label: 'Precios', field, message: expect.any(String) }],
    });
  });

  it('is named by its number if it has no name, and keeps no other rule out', () => {
    expect(parseRulesFile(JSON.stringify([RULE, 7]))).toMatchObject({
      drafts: [RULE],
      invalidRules: [{ label: 'Rule 2' }],
    });
  });
});

describe('an unusable file', () => {
  it.each([
    ['empty', ' \n', /is empty/],
    ['in UTF-16', Buffer.from(CLEAN_TEXT, 'utf16le').toString(), /UTF-8/],
    ['in Latin-1', Buffer.from('[{"name": "Menú"}]', 'latin1').toString(), /UTF-8/],
    ['truncated', CLEAN_TEXT.slice(0, -5), /valid JSON/],
    ['headed by a comment', `// My rules\n${CLEAN_TEXT}`, /text before and after/],
    ['CSV', 'name,reply\nAway,Later', /isn’t an Awaynote rules file/],
    ['from another app', '{"app": "other", "rules": []}', /isn’t an Awaynote rules file/],
    [
      'a list of other records',
      '[{"name": "Sam", "phone": "555"}]',
      /isn’t an Awaynote rules file/,
    ],
    ['from a newer version', '{"app": "awaynote", "version": 2, "items": []}', /newer Awaynote/],
    ['without rules', '[]', /no rules/],
    ['over 1,000 rules', JSON.stringify(Array(1001).fill(RULE)), /1,000/],
  ])('that is %s gets a message that names the cause', (_description, text, message) => {
    expect(() => parseRulesFile(text)).toThrow(message);
  });
});
