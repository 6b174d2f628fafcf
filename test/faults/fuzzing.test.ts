import * as fc from 'fast-check';

import { STORAGE_KEYS } from '@/engine/model/settings';
import { parseSnapshot } from '@/engine/notifications/parse-snapshot';
import { validateRule } from '@/engine/rules/validate-rule';
import { RulesFileError, parseRulesFile } from '@/engine/transfer/rules-file';
import { createRuntime } from '@/store/create-runtime';

import { buildRules, buildServices, receiveMessage } from '../builders';
import { SAMPLE_TIME } from '../fakes/fake-services';
import snapshotScenario from '../fixtures/scenarios/formats/whatsapp-group-unread-count.json';
import exportedFile from '../fixtures/version-1/export.json';
import storedData from '../fixtures/version-1/stored-data.json';
import { launchApp } from './launch-app';

const TITLE_PARTS = [
  'Ivo',
  'You',
  ': ',
  '：',
  ' @ ',
  '(',
  ')',
  '2',
  ' messages',
  ' ',
  '\u200B',
  '\uD83D',
  '|',
];
const title = fc
  .array(fc.constantFrom(...TITLE_PARTS), { maxLength: 7 })
  .map((parts) => parts.join(''));
const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  title,
  fc.constant(undefined),
);

/** Generates `value` with a few of its nested values replaced or removed. */
function mutate(value: unknown): fc.Arbitrary<unknown> {
  let original: fc.Arbitrary<unknown> = fc.constant(value);
  if (Array.isArray(value)) {
    original = fc.tuple(...value.map(mutate));
  } else if (typeof value === 'object' && value !== null) {
    original = fc.record(
      Object.fromEntries(Object.entries(value).map(([key, field]) => [key, mutate(field)])),
    );
  }
  return fc.oneof({ weight: 25, arbitrary: original }, { weight: 1, arbitrary: anyValue });
}

/** Generates the JSON of a mutated `value`, sometimes with a range of the text replaced. */
function mutateJson(value: unknown): fc.Arbitrary<string> {
  const json = mutate(value).map((mutatedValue) => JSON.stringify(mutatedValue) ?? '');
  const damagedJson = fc
    .tuple(json, fc.nat(2000), fc.nat(2000), fc.string({ unit: 'binary' }))
    .map(
      ([text, index, length, insertion]) =>
        text.slice(0, index) + insertion + text.slice(index + length),
    );
  return fc.oneof({ weight: 3, arbitrary: json }, { weight: 1, arbitrary: damagedJson });
}

const person = fc.option(fc.record({ name: fc.option(title), key: fc.option(title) }));
const wellFormedSnapshot = fc.record({
  packageName: fc.constantFrom('com.example.chat', 'jp.naver.line.android'),
  key: fc.string(),
  postedAt: fc.constant(SAMPLE_TIME),
  when: fc.double(),
  title: fc.option(title),
  text: fc.option(title),
  subText: fc.option(title),
  conversationTitle: fc.option(title, { freq: 2 }),
  user: person,
  messages: fc.array(
    fc.record({
      text: fc.option(title),
      timestamp: fc.constantFrom(0, -1, SAMPLE_TIME, 1e300),
      sender: person,
    }),
    { maxLength: 2 },
  ),
  hasRemoteInput: fc.constant(true),
});

it('turns any snapshot into null or a message that can be handled and stored', async () => {
  const snapshot = fc.oneof(
    wellFormedSnapshot,
    mutate(snapshotScenario.steps[1]?.snapshot),
    fc.anything(),
  );
  await fc.assert(
    fc.asyncProperty(snapshot, async (input) => {
      const notification = parseSnapshot(input);
      if (!notification) return;
      expect(notification.conversationTitle.trim()).not.toBe('');

      const services = buildServices({
        rules: buildRules({ matchType: 'all', skipGroups: false }),
      });
      createRuntime(services);
      await services.listener.emit(notification);
      expect((await launchApp(services)).store.getState().settings.corruptKeys).toEqual([]);
    }),
  );
});

it.each(STORAGE_KEYS)(
  'launches with any stored value of "%s", and repairs it once',
  async (key) => {
    await fc.assert(
      fc.asyncProperty(mutateJson(storedData[key]), async (text) => {
        const services = buildServices();
        services.storage.seed(storedData);
        services.storage.values.set(key, text);
        const { actions } = await launchApp(services);
        await actions.endOnboarding({ isSkipped: false });
        await receiveMessage(services);
        expect((await launchApp(services)).store.getState().settings.corruptKeys).toEqual([]);
      }),
    );
  },
);

it('reads any import text as valid rules, or throws a RulesFileError', () => {
  fc.assert(
    fc.property(
      fc.oneof(mutateJson(exportedFile), mutateJson(exportedFile.rules), fc.json()),
      (text) => {
        let drafts;
        try {
          drafts = parseRulesFile(text).drafts;
        } catch (error) {
          return void expect(error).toBeInstanceOf(RulesFileError);
        }
        for (const draft of drafts) expect(validateRule(draft, [])).toEqual({});
      },
    ),
  );
});

it('refuses an import text of 100,000 nested lists', () => {
  expect(() => parseRulesFile('['.repeat(100_000) + ']'.repeat(100_000))).toThrow(RulesFileError);
});
