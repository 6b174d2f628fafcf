import { type ConversationFilter, type Schedule, createRuleDraft } from '@/engine/model/rule';

import { describeFilter, describeMatchType, describeTiming, describeTriggers } from './rule';

const TIME = { now: Date.parse('2026-05-28T20:00'), is24Hour: true };
const SCHEDULE: Schedule = {
  mode: 'inside',
  weekdays: [1, 2, 3, 4, 5],
  startTime: '09:00',
  endTime: '17:00',
};

it('describeMatchType adds the threshold of a fuzzy rule', () => {
  expect(describeMatchType(createRuleDraft({ matchType: 'fuzzy' }))).toBe('Similar · 80%');
});

it('describeTriggers lists every alternative', () => {
  expect(describeTriggers(createRuleDraft({ trigger: 'a', extraTriggers: ['b'] }))).toBe('a / b');
});

it('describeTriggers ignores the trigger of a match-all rule', () => {
  expect(describeTriggers(createRuleDraft({ matchType: 'all', trigger: 'a' }))).toBe('Any message');
});

it.each<[ConversationFilter, string]>([
  [{ mode: 'allowlist', titles: ['Ana', ' '] }, 'Only Ana'],
  [{ mode: 'allowlist', titles: [] }, 'Only chats you list'],
  [{ mode: 'denylist', titles: ['Ana', 'Ben', 'Cy', 'Di'] }, 'Except Ana, Ben and 2 more'],
])('describeFilter writes %j as "%s"', (filter, expected) => {
  expect(describeFilter(filter)).toBe(expected);
});

describe('describeTiming', () => {
  it('is empty for a rule with the defaults', () => {
    expect(describeTiming(createRuleDraft(), TIME)).toEqual([]);
  });

  it.each<[Partial<Schedule>, string]>([
    [{ mode: 'outside' }, 'Outside Mon–Fri 9:00–17:00'],
    [{ weekdays: [1, 2, 3, 6, 7] }, 'During Mon–Wed, Sat, Sun 9:00–17:00'],
    [
      { weekdays: [1, 2, 3, 4, 5, 6, 7], startTime: '22:00', endTime: '07:00' },
      'During 22:00–7:00',
    ],
    [{ weekdays: [7], startTime: '00:00', endTime: '00:00' }, 'During Sun all day'],
  ])('writes the schedule %j as "%s"', (fields, expected) => {
    const draft = createRuleDraft({ schedule: { ...SCHEDULE, ...fields } });
    expect(describeTiming(draft, TIME)).toEqual([expected]);
  });

  it.each([
    ['2026-06-01T00:00', 'Until Mon 1 Jun, 0:00'],
    ['2026-06-01T08:30', 'Until Mon 1 Jun, 8:30'],
    ['2026-05-28T00:00', 'Ended Thu 28 May, 0:00'],
  ])('writes the end date %s as "%s"', (localTime, expected) => {
    const draft = createRuleDraft({ expiresAt: new Date(localTime).toISOString() });
    expect(describeTiming(draft, TIME)).toEqual([expected]);
  });

  it('lists the Do Not Disturb and reply-once conditions', () => {
    const draft = createRuleDraft({ requiresDoNotDisturb: true, replyOnce: true });
    expect(describeTiming(draft, TIME)).toEqual(['During Do Not Disturb', 'Once per chat']);
  });
});
