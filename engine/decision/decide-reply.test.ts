import { buildNotification, buildRules, buildWatchedApp } from '@/test/builders';
import { SAMPLE_TIME } from '@/test/fakes/fake-services';

import type { IncomingNotification } from '../model/incoming-notification';
import type { Rule, Schedule } from '../model/rule';
import { DEFAULT_SETTINGS } from '../model/settings';
import { DAY_MS, MINUTE_MS, toIsoString } from '../time';
import { type DecisionState, decideReply, evaluateAllRules } from './decide-reply';

const ENVIRONMENT = { now: SAMPLE_TIME, isDoNotDisturbOn: false, getElapsedMs: () => 0 };
const MATCH_ALL = { matchType: 'all' } as const;
const MONDAY_ONLY: Schedule = {
  mode: 'inside',
  weekdays: [1],
  startTime: '00:00',
  endTime: '00:00',
};

function buildState(fields: Partial<DecisionState> = {}): DecisionState {
  return {
    settings: DEFAULT_SETTINGS,
    rules: buildRules(MATCH_ALL),
    watchedApps: [buildWatchedApp()],
    cooldowns: [],
    ...fields,
  };
}

function decideFor(
  notification: Partial<IncomingNotification>,
  state: Partial<DecisionState> = {},
) {
  return decideReply(buildNotification(notification), buildState(state), ENVIRONMENT);
}

function decideWithRules(...rules: Partial<Rule>[]) {
  return decideFor({}, { rules: buildRules(...rules) });
}

describe('order of checks', () => {
  const stale = { sentAt: SAMPLE_TIME - 11 * MINUTE_MS };
  const unrepliable = { ...stale, hasRemoteInput: false };
  const own = { ...unrepliable, isSelf: true };
  const unwatched = { ...own, packageName: 'com.example.other' };
  const settings = { ...DEFAULT_SETTINGS, excludedConversations: ['com.example.chat|sam r'] };

  it.each<[string, Partial<IncomingNotification>, Partial<DecisionState>]>([
    ['paused', unwatched, { settings: { ...settings, masterOn: false } }],
    ['notWatched', unwatched, { settings }],
    ['selfMessage', own, { settings }],
    ['noQuickReply', unrepliable, { settings }],
    ['staleMessage', stale, { settings }],
    ['excludedConversation', {}, { settings }],
    ['noMatch', {}, {}],
  ])('gives %s before any later reason', (reason, notification, state) => {
    expect(decideFor(notification, { rules: [], ...state }).reason).toBe(reason);
  });

  it('does not answer an app that is known but not watched', () => {
    expect(decideFor({}, { watchedApps: [buildWatchedApp({ watched: false })] }).reason).toBe(
      'notWatched',
    );
  });
});

describe('message age', () => {
  it.each([
    [10 * MINUTE_MS, null],
    [10 * MINUTE_MS + 1, 'staleMessage'],
    [-MINUTE_MS, null],
    [-DAY_MS - 1, 'staleMessage'],
  ])('at %d ms gives the reason %s', (ageMs, reason) => {
    expect(decideFor({ sentAt: SAMPLE_TIME - ageMs }).reason).toBe(reason);
  });
});

describe('rule selection', () => {
  it('takes the first rule that matches', () => {
    expect(decideWithRules({ trigger: 'price' }, { trigger: 'free' }, MATCH_ALL)).toMatchObject({
      reason: null,
      text: 'Reply 2',
    });
  });

  it.each<[Partial<Rule>, string | null]>([
    [{ enabled: false }, 'noMatch'],
    [{ appScope: ['com.example.absent'] }, 'noMatch'],
    [{ appScope: ['com.example.chat'] }, null],
    [{ conversationFilter: { mode: 'allowlist', titles: ['Mum'] } }, 'excludedConversation'],
    [{ conversationFilter: { mode: 'allowlist', titles: [' sam\u00A0r'] } }, null],
    [{ conversationFilter: { mode: 'denylist', titles: ['SAM R'] } }, 'excludedConversation'],
    [{ conversationFilter: { mode: 'denylist', titles: ['Sam'] } }, null],
    [{ schedule: MONDAY_ONLY }, 'outsideSchedule'],
    [{ expiresAt: toIsoString(SAMPLE_TIME) }, 'outsideSchedule'],
    [{ expiresAt: toIsoString(SAMPLE_TIME + 1) }, null],
    [{ requiresDoNotDisturb: true }, 'doNotDisturbOff'],
  ])('with the condition %j gives the reason %s', (condition, reason) => {
    expect(decideWithRules({ ...MATCH_ALL, ...condition }).reason).toBe(reason);
  });

  it('answers by a Do Not Disturb rule while that mode is on', () => {
    const state = buildState({ rules: buildRules({ ...MATCH_ALL, requiresDoNotDisturb: true }) });
    expect(
      decideReply(buildNotification(), state, { ...ENVIRONMENT, isDoNotDisturbOn: true }).reason,
    ).toBeNull();
  });

  it('yields to the next rule when a condition fails', () => {
    const rules = buildRules(MATCH_ALL, { ...MATCH_ALL, skipGroups: false });
    expect(decideFor({ isGroup: true }, { rules })).toMatchObject({ text: 'Reply 2' });
  });

  it('reports the first failed condition of a rule whose text matches', () => {
    const decision = decideWithRules(
      { trigger: 'price', schedule: MONDAY_ONLY },
      { ...MATCH_ALL, requiresDoNotDisturb: true },
      { ...MATCH_ALL, schedule: MONDAY_ONLY },
    );
    expect(decision).toMatchObject({ reason: 'doNotDisturbOff', rule: { id: 'rule-2' } });
  });

  it('names a rule that timed out and goes on to the next', () => {
    let elapsedMs = 0;
    const state = buildState({
      rules: buildRules({ matchType: 'regex', trigger: '(a+)+\\1$' }, MATCH_ALL),
    });
    const decision = decideReply(buildNotification({ text: `${'a'.repeat(60)}!` }), state, {
      ...ENVIRONMENT,
      getElapsedMs: () => (elapsedMs += 30),
    });
    expect(decision).toMatchObject({ text: 'Reply 2', timedOutRuleIds: ['rule-1'] });
  });

  it('matches a text over 65,536 characters by match-all rules only', () => {
    const rules = buildRules({ trigger: 'a' }, MATCH_ALL);
    expect(decideFor({ text: 'a'.repeat(65_537) }, { rules })).toMatchObject({ text: 'Reply 2' });
  });

  it('gives a verdict for the rules after the selected one', () => {
    const state = buildState({
      rules: buildRules(MATCH_ALL, { trigger: 'price' }, { enabled: false }),
    });
    const verdicts = evaluateAllRules(buildNotification(), state, ENVIRONMENT).map(
      ({ verdict }) => verdict,
    );
    expect(verdicts).toEqual(['match', 'noMatch', 'disabled']);
  });
});

describe('placeholders', () => {
  it.each([
    ['Sam R', 'Sam R/Sam/Chat/{other}'],
    ['~ Ana Lima', '~ Ana Lima/Ana/Chat/{other}'],
    ['+1 202 555', '+1 202 555/+1 202 555/Chat/{other}'],
    ['{app} $1', '{app} $1/{app}/Chat/{other}'],
    ['', 'Sam R/Sam/Chat/{other}'],
  ])('expand once for the sender "%s"', (sender, text) => {
    const rules = buildRules({ ...MATCH_ALL, reply: '{name}/{first_name}/{app}/{other}' });
    expect(decideFor({ sender }, { rules })).toMatchObject({ text });
  });
});
