import { buildRule, buildRules } from '@/test/builders';

import type { Rule } from '../model/rule';
import { appendRules, createUniqueName, moveRule, sortRules } from './rule-list';

const getNames = (rules: Rule[]) => rules.map((rule) => rule.name);

describe('moveRule', () => {
  const rules = buildRules({ name: 'A' }, { name: 'B' }, { name: 'C' });

  it.each([
    ['rule-3', 0, 'C1 A2 B3'],
    ['rule-1', 1, 'B1 A2 C3'],
    ['rule-1', 9, 'B1 C2 A3'],
    ['rule-2', -1, 'B1 A2 C3'],
    ['absent', 0, 'A1 B2 C3'],
  ])('moves %s to index %d and renumbers', (ruleId, targetIndex, expected) => {
    expect(
      moveRule(rules, ruleId, targetIndex)
        .map(({ name, position }) => name + position)
        .join(' '),
    ).toBe(expected);
  });

  it('keeps the identity of a rule that does not move', () => {
    expect(moveRule(rules, 'rule-1', 1)[2]).toBe(rules[2]);
  });
});

describe('sortRules', () => {
  const rules = buildRules(
    { name: 'Rule 10', createdAt: '2026-01-02T00:00:00Z' },
    { name: 'rule 2', createdAt: '2026-01-03T00:00:00Z', lastFiredAt: '2026-02-01T00:00:00Z' },
    { name: 'Été', createdAt: '2026-01-01T00:00:00Z', lastFiredAt: '2026-02-02T00:00:00Z' },
  );

  it.each([
    ['manual', ['Rule 10', 'rule 2', 'Été']],
    ['name', ['Été', 'rule 2', 'Rule 10']],
    ['lastFired', ['Été', 'rule 2', 'Rule 10']],
    ['newest', ['rule 2', 'Rule 10', 'Été']],
  ] as const)('orders by %s', (sortMode, expectedNames) => {
    expect(getNames(sortRules(rules, sortMode))).toEqual(expectedNames);
  });

  it('leaves the evaluation order unchanged', () => {
    sortRules(rules, 'name');
    expect(rules.map((rule) => rule.position)).toEqual([1, 2, 3]);
  });
});

describe('unique names', () => {
  it('numbers each appended rule whose name is taken', () => {
    const rule = buildRule({ name: 'Away' });
    expect(getNames(appendRules([buildRule({ name: 'away' })], [rule, rule]))).toEqual([
      'away',
      'Away (2)',
      'Away (3)',
    ]);
  });

  it('stays within 60 characters', () => {
    const name = 'x'.repeat(60);
    expect(createUniqueName(name, new Set([name]))).toBe(`${'x'.repeat(56)} (2)`);
  });
});
