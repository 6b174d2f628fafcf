import * as fc from 'fast-check';

import { buildNotification, buildRules, buildWatchedApp } from '@/test/builders';
import { SAMPLE_TIME } from '@/test/fakes/fake-services';

import { decideReply } from '../decision/decide-reply';
import { createMark } from '../decision/reply-history';
import type { IncomingNotification } from '../model/incoming-notification';
import { MATCH_TYPES, type Rule, type Schedule } from '../model/rule';
import { DEFAULT_SETTINGS } from '../model/settings';
import { DAY_MS, HOUR_MS, toIsoString } from '../time';
import { findShadowingRule } from './shadowing';

type Fields = Partial<Rule>;

const APPS = ['app.one', 'app.two'];
const TITLES = ['Sam', 'SAM', 'Ana'];
const OFFICE_HOURS: Schedule = {
  mode: 'inside',
  weekdays: [1, 2, 3, 4, 5],
  startTime: '09:00',
  endTime: '17:00',
};

const getTimeAfter = (hourCount: number) => toIsoString(SAMPLE_TIME + hourCount * HOUR_MS);
const allowTitles = (...titles: string[]): Fields => ({
  conversationFilter: { mode: 'allowlist', titles },
});
const denyTitles = (...titles: string[]): Fields => ({
  conversationFilter: { mode: 'denylist', titles },
});

function isLastShadowed(rules: Rule[]): boolean {
  return rules.slice(-1).some((rule) => findShadowingRule(rules, rule) !== null);
}

const buildPair = (earlier: Fields, later: Fields) =>
  buildRules({ trigger: 'price', ...earlier }, { trigger: 'price', ...later });

describe('findShadowingRule', () => {
  it('returns the first of the earlier rules that shadow a rule', () => {
    const rules = buildRules(
      { trigger: 'x' },
      { trigger: 'a' },
      { matchType: 'all' },
      { trigger: 'ab' },
    );
    expect(rules.map((rule) => findShadowingRule(rules, rule)?.position)).toEqual([
      undefined,
      undefined,
      undefined,
      2,
    ]);
  });

  it.each<[string, Fields, Fields]>([
    ['an all rule', { matchType: 'all' }, { matchType: 'regex' }],
    ['a shorter keyword', {}, { trigger: 'Price list' }],
    [
      'a shorter prefix',
      { matchType: 'startsWith' },
      { matchType: 'startsWith', trigger: 'prices' },
    ],
    [
      'a fuzzy rule that matches the exact text',
      { matchType: 'fuzzy' },
      { matchType: 'exact', trigger: 'prize' },
    ],
    ['a lower threshold', { matchType: 'fuzzy', threshold: 70 }, { matchType: 'fuzzy' }],
    ['the same pattern', { matchType: 'regex' }, { matchType: 'regex' }],
    ['a wider app scope', { appScope: APPS }, { appScope: ['app.one'] }],
    ['the same schedule', { schedule: OFFICE_HOURS }, { schedule: { ...OFFICE_HOURS } }],
    ['a later expiry', { expiresAt: getTimeAfter(2) }, { expiresAt: getTimeAfter(1) }],
    ['a denylist that allows the listed chats', denyTitles('Ana'), allowTitles('Sam')],
  ])('warns after %s', (_, earlier, later) => {
    expect(isLastShadowed(buildPair(earlier, later))).toBe(true);
  });

  it.each<[string, Fields, Fields]>([
    ['a disabled rule', { enabled: false }, {}],
    ['a longer keyword', { trigger: 'price list' }, {}],
    ['a rule that misses an extra trigger', {}, { extraTriggers: ['cost'] }],
    ['a whole-word rule', { wholeWord: true }, {}],
    ['a case-sensitive rule', { caseSensitive: true }, {}],
    ['a prefix', { matchType: 'startsWith' }, {}],
    ['a higher threshold', { matchType: 'fuzzy', threshold: 90 }, { matchType: 'fuzzy' }],
    [
      'a rule that matches the trigger only once it is normalized again',
      { matchType: 'fuzzy', trigger: 'á', ignorePunctuation: true },
      { matchType: 'exact', trigger: 'a,\u0301', ignorePunctuation: true },
    ],
    ['a rule that skips groups', {}, { skipGroups: false }],
    ['a narrower app scope', { appScope: APPS }, {}],
    ['a scheduled rule', { schedule: OFFICE_HOURS }, {}],
    ['an expiring rule', { expiresAt: getTimeAfter(1) }, {}],
    ['a Do Not Disturb rule', { requiresDoNotDisturb: true }, {}],
    ['a reply-once rule', { replyOnce: true }, { replyOnce: true }],
    ['a denylist', denyTitles('Ana'), {}],
  ])('does not warn after %s', (_, earlier, later) => {
    expect(isLastShadowed(buildPair(earlier, later))).toBe(false);
  });
});

describe('whenever findShadowingRule warns', () => {
  const fragment = fc.string({ unit: fc.constantFrom(...'aaabAá ,你\u0301'), maxLength: 2 });
  const titles = fc.subarray(TITLES, { minLength: 1 });

  const textOptions = fc.record({
    caseSensitive: fc.boolean(),
    ignoreDiacritics: fc.boolean(),
    ignorePunctuation: fc.boolean(),
  });
  const textFields = fc.record({
    matchType: fc.constantFrom(...MATCH_TYPES, 'contains', 'startsWith', 'exact'),
    trigger: fc.tuple(fragment, fragment).map(([before, after]) => `${before}a${after}`),
    extraTriggers: fc.array(fragment, { maxLength: 1 }),
    wholeWord: fc.boolean(),
    threshold: fc.constantFrom(50, 60, 100),
  });
  const conditions = fc.record(
    {
      skipGroups: fc.boolean(),
      requiresDoNotDisturb: fc.boolean(),
      replyOnce: fc.boolean(),
      appScope: fc.subarray(APPS),
      expiresAt: fc.constantFrom(getTimeAfter(6), getTimeAfter(18)),
      schedule: fc.constantFrom<Schedule>(OFFICE_HOURS, { ...OFFICE_HOURS, mode: 'outside' }),
      conversationFilter: fc.record({ mode: fc.constantFrom('allowlist', 'denylist'), titles }),
    },
    { requiredKeys: [] },
  );
  const situation = fc.record({
    packageName: fc.constantFrom(...APPS),
    conversationTitle: fc.constantFrom(...TITLES, 'Lee'),
    isGroup: fc.boolean(),
    postedAt: fc.nat(23).map((hourCount) => SAMPLE_TIME + hourCount * HOUR_MS),
    isDoNotDisturbOn: fc.boolean(),
  });

  /** The earlier rule has answered the conversation before, which exhausts a reply-once rule. */
  function selectRule(
    rules: Rule[],
    fields: Partial<IncomingNotification>,
    isDoNotDisturbOn = false,
  ) {
    const notification = buildNotification(fields);
    const now = notification.postedAt;
    const cooldowns = rules
      .slice(0, 1)
      .map((rule) => createMark(undefined, notification, { rule, text: '' }, now - 2 * DAY_MS));
    const watchedApps = [buildWatchedApp({ packageName: notification.packageName })];
    const state = { settings: DEFAULT_SETTINGS, rules, watchedApps, cooldowns };
    const decision = decideReply(notification, state, {
      now,
      isDoNotDisturbOn,
      getElapsedMs: () => 0,
    });
    return decision.reason === null ? decision.rule : null;
  }

  it('no text selects the later rule', () => {
    const pair = fc
      .tuple(textOptions, fc.option(textOptions, { freq: 2 }), textFields, textFields)
      .map(([options, laterOptions, earlier, later]) =>
        buildRules({ ...options, ...earlier }, { ...(laterOptions ?? options), ...later }),
      )
      .filter((rules) => rules[0]?.matchType !== 'all' && isLastShadowed(rules));
    const affixes = fc.array(fc.tuple(fragment, fragment), { minLength: 10 });

    fc.assert(
      fc.property(pair, affixes, (rules, affixList) => {
        const triggers = rules.flatMap((rule) => [rule.trigger, ...rule.extraTriggers]);
        const texts = triggers.flatMap((trigger) => [
          trigger,
          ...affixList.map((affix) => affix.join(trigger)),
        ]);
        expect(texts.filter((text) => selectRule(rules, { text }) === rules[1])).toEqual([]);
      }),
    );
  });

  it('no app, chat or time selects the later rule', () => {
    const pair = fc
      .tuple(conditions, conditions)
      .map(([earlier, later]) => buildPair(earlier, later))
      .filter(isLastShadowed);

    fc.assert(
      fc.property(pair, fc.array(situation, { minLength: 20 }), (rules, situations) => {
        for (const { isDoNotDisturbOn, ...fields } of situations) {
          expect(selectRule(rules, { ...fields, text: 'price' }, isDoNotDisturbOn)).not.toBe(
            rules[1],
          );
        }
      }),
    );
  });
});
