import { createRuleDraft } from '@/engine/model/rule';
import { parseRulesFile, serializeRules } from '@/engine/transfer/rules-file';
import { needsOnboarding } from '@/store/app-state';

import { receiveMessage } from './builders';
import { FakeServices } from './fakes/fake-services';
import { launchApp } from './faults/launch-app';
import exportedFile from './fixtures/version-1/export.json';
import minimalData from './fixtures/version-1/stored-data-minimal.json';
import storedData from './fixtures/version-1/stored-data.json';

async function launchWithData(data: Record<string, unknown>) {
  const services = new FakeServices();
  services.storage.seed(data);
  return { services, state: (await launchApp(services)).store.getState() };
}

describe.each([
  ['every field', storedData],
  ['no optional field', minimalData],
])('stored data of version 1 with %s', (_description, data) => {
  it('opens whole', async () => {
    const { state } = await launchWithData(data);
    expect(state).toMatchObject(data);
    expect(needsOnboarding(state)).toBe(false);
  });

  it('keeps its cooldown and answers other conversations', async () => {
    const { services } = await launchWithData(data);
    await receiveMessage(services, { text: 'Meeting moved' });
    await receiveMessage(services, {
      text: 'Meeting at 3?',
      key: 'other',
      conversationTitle: 'Ana',
      sender: 'Ana',
    });
    expect(services.listener.replyCalls.map((call) => call.key)).toEqual(['other']);
  });
});

describe('an export of version 1', () => {
  it('imports whole', () => {
    expect(parseRulesFile(JSON.stringify(exportedFile))).toMatchObject({
      drafts: exportedFile.rules,
      invalidRules: [],
    });
  });

  it('is what the stored rules of version 1 export', async () => {
    const { state } = await launchWithData(storedData);
    expect(JSON.parse(serializeRules(state.rules))).toMatchObject(exportedFile);
  });

  it('imports with every option off if its rules have no optional field', async () => {
    const { state } = await launchWithData(minimalData);
    const { drafts } = parseRulesFile(
      JSON.stringify({ app: 'awaynote', version: 1, rules: minimalData.rules }),
    );
    expect(drafts).toEqual(state.rules.map(createRuleDraft));
    expect(drafts[0]).toMatchObject({
      extraTriggers: [],
      wholeWord: false,
      ignoreDiacritics: false,
      ignorePunctuation: false,
      conversationFilter: null,
      schedule: null,
      expiresAt: null,
      requiresDoNotDisturb: false,
      replyOnce: false,
    });
  });
});
