import { buildRules } from '@/test/builders';

import { type Rule, type RuleDraft, createRuleDraft } from '../model/rule';
import { planImport } from './plan-import';

const DRAFT = createRuleDraft({ name: 'Away', matchType: 'all', reply: 'Back on Monday' });

function getAddedNames(drafts: RuleDraft[], ...existingRules: Partial<Rule>[]): string[] {
  const plan = planImport({ drafts, invalidRules: [] }, buildRules(...existingRules));
  return plan.additions.map(({ draft }) => draft.name);
}

it('counts a rule that is already there as a duplicate', () => {
  const plan = planImport(
    { drafts: [DRAFT], invalidRules: [] },
    buildRules({ ...DRAFT, fireCount: 4 }),
  );
  expect(plan).toMatchObject({ additions: [], duplicateCount: 1 });
});

it('does not bring back a rule that the owner switched off', () => {
  expect(getAddedNames([DRAFT], { ...DRAFT, enabled: false })).toEqual([]);
});

it('adds a rule once if the file repeats it', () => {
  expect(getAddedNames([DRAFT, DRAFT])).toEqual(['Away']);
});

it('renames a different rule of the same name', () => {
  expect(getAddedNames([DRAFT], { ...DRAFT, name: 'away', reply: 'Driving' })).toEqual([
    'Away (2)',
  ]);
});

it('adds an equal rule of another name', () => {
  expect(getAddedNames([DRAFT], { ...DRAFT, name: 'Holiday' })).toEqual(['Away']);
});

it.each(['Away', 'x'.repeat(60)])('skips the rule "%s" after an import that renamed it', (name) => {
  const draft = { ...DRAFT, name };
  const collidingRule = { ...draft, reply: 'Driving' };
  const [newName] = getAddedNames([draft], collidingRule);
  expect(getAddedNames([draft], collidingRule, { ...draft, name: newName })).toEqual([]);
});
