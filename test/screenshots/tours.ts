import { createDemoData } from '@/dev/demo-data';
import type { Rule } from '@/engine/model/rule';
import { serializeRules } from '@/engine/transfer/rules-file';
import { buildLogEntry, buildRules, buildWatchedApp } from '@/test/builders';
import { type Preview, START_TIME, type StartOptions } from '@/test/e2e/preview';

export type Capture = (name: string) => Promise<void>;

export interface Tour extends StartOptions {
  visit(preview: Preview, capture: Capture): Promise<void>;
}

const demo = createDemoData(START_TIME);
const withSettings = (fields: object) => ({ ...demo, settings: { ...demo.settings, ...fields } });

const EXTREME_RULES: Partial<Rule>[] = [
  {
    name: 'A sixty-character name that goes on and on until it has to e',
    matchType: 'all',
    reply: 'A very long reply. '.repeat(53).slice(0, 1000),
  },
  {
    name: 'الأسعار 🍞',
    trigger: 'كم السعر',
    reply: 'مرحبا! سعر الرغيف ٤ دنانير 🙂',
    appScope: ['com.viber.voip'],
  },
];

async function restartWithFaults(preview: Preview, applyFaults: () => void) {
  await preview.page.evaluate(applyFaults);
  await preview.page.evaluate(() => window.phone.restartProcess({ isAppOpen: true }));
}

/** Each tour starts from its own data, and captures the states that it passes through. */
export const TOURS: Record<string, Tour> = {
  onboarding: {
    async visit(preview, capture) {
      await capture('access');
      await preview.tap('Open system settings');
      await preview.page.getByRole('button', { name: 'Return to Awaynote' }).click();
      await capture('restricted');
      await preview.grantAccess();
      await capture('granted');
      await preview.tap('Continue');
      await preview.toggle('WhatsApp');
      await capture('apps');
      await preview.tap(/^Find another app/);
      await capture('app-picker');
      await preview.tap('Done');
      await preview.tap('Continue');
      await capture('templates');
      await preview.tap(/^Driving/);
      await preview.saveRule();
      await capture('finish');
    },
  },
  empty: {
    async visit(preview, capture) {
      await preview.tap('Skip');
      await capture('skipped');
      await preview.tap(/^Notification access is off/);
      await capture('access-sheet');
      await preview.page.keyboard.press('Escape');
      await preview.openTab('Apps');
      await capture('apps');
      await preview.openTab('Activity');
      await capture('activity');
      await preview.openTab('Settings');
      await preview.tap(/^Never reply to/);
      await capture('never-reply');
    },
  },
  'no-rules': { data: { ...demo, rules: [] }, visit: (_preview, capture) => capture('list') },
  rules: {
    data: demo,
    async visit(preview, capture) {
      await capture('list');
      await preview.startDrag('Prices', 130);
      await capture('dragging');
      await preview.page.mouse.up();
      await preview.tap(/^Sort/);
      await capture('sort');
      await preview.choose('Newest');
      await preview.app.getByRole('switch', { name: 'Auto-reply' }).click();
      await capture('paused-and-sorted');
      await preview.tap('Try a message');
      await capture('try-empty');
      await preview.getField('Sample message').fill('How much is the meeting room?');
      await preview.tap('Try it');
      await capture('try-result');
    },
  },
  editor: {
    data: demo,
    async visit(preview, capture) {
      await preview.tap(/^Checking in\./);
      await preview.getField('Sample message').fill('are u there');
      await capture('fuzzy');
      await preview.tap('Delete rule');
      await capture('delete');
      await preview.tap('Cancel');
      await preview.getButton(/^When/).scrollIntoViewIfNeeded();
      await capture('options');
      await preview.tap(/^Matching/);
      await preview.tap('Add another trigger');
      await preview.tap(/^Apps,/);
      await capture('matching-and-apps');
      await preview.tap(/^Who/);
      await preview.choose('Everyone except');
      await preview.tap('Add Dad');
      await capture('who');
      await preview.tap(/^When/);
      await preview.choose('Outside these hours');
      await preview.tap('Set an end date');
      await preview.pickInSystemPicker('date', '2027-01-18');
      await preview.toggle('Only once per chat');
      await capture('when');
      await preview.tap('Back');
      await capture('discard');
    },
  },
  'new-rule': {
    data: demo,
    async visit(preview, capture) {
      await preview.tap('Add rule');
      await capture('empty');
      await preview.tap('Templates');
      await capture('templates');
      await preview.page.keyboard.press('Escape');
      await preview.selectMatchType('Matches a pattern (regex)');
      await preview.getField('Trigger text').fill('order (\\d+');
      await preview.tap('Save rule');
      await capture('errors');
      await preview.page.goto('/rule/unknown');
      await preview.getText('This rule is gone').waitFor();
      await capture('not-found');
    },
  },
  apps: {
    data: {
      ...demo,
      watchedApps: [
        ...demo.watchedApps,
        buildWatchedApp({ packageName: 'com.viber.voip', label: 'Viber' }),
      ],
    },
    async visit(preview, capture) {
      await preview.openTab('Apps');
      await capture('list');
      await preview.getField('Search installed apps').fill('ca');
      await capture('search');
      await preview.getField('Search installed apps').fill('zebra');
      await capture('no-result');
      await restartWithFaults(preview, () => {
        window.phone.fakes.appDirectory.listInstalledApps = () => new Promise(() => {});
      });
      await preview.openTab('Apps');
      await preview.getField('Search installed apps').fill('ca');
      await capture('loading');
    },
  },
  activity: {
    data: demo,
    async visit(preview, capture) {
      await preview.openTab('Activity');
      await capture('list');
      for (const [name, title] of Object.entries({
        replied: /^Mira/,
        failed: /^Noor/,
        'no-match': /^Leo/,
      })) {
        await preview.tap(title);
        await capture(name);
        await preview.page.keyboard.press('Escape');
      }
      await preview.tap(/^Filter/);
      await capture('filter');
      await preview.page.keyboard.press('Escape');
      await preview.tap('Clear log');
      await capture('clear');
    },
  },
  'preview-off': {
    data: {
      ...withSettings({ storePreview: false }),
      log: [
        buildLogEntry({
          at: demo.log[0]?.at,
          packageName: 'com.whatsapp',
          reason: 'group',
          ruleId: 'deleted',
        }),
      ],
    },
    async visit(preview, capture) {
      await preview.openTab('Activity');
      await capture('deleted-rule');
      await preview.tap(/^Filter/);
      await preview.choose('Failed');
      await capture('empty-filter');
    },
  },
  settings: {
    data: withSettings({
      excludedConversations: ['com.whatsapp|Mum', 'org.telegram.messenger|Noor'],
    }),
    async visit(preview, capture) {
      await preview.openTab('Settings');
      await capture('list');
      const importedRules = buildRules(
        ...EXTREME_RULES,
        { name: 'Prices', trigger: 'cost' },
        { name: 'Blank' },
      );
      await preview.importFile(serializeRules([...importedRules, ...demo.rules.slice(1)]));
      await capture('import-preview');
      await preview.tap('Import 3 rules');
      await capture('import-result');
      await preview.page.keyboard.press('Escape');
      await preview.importFile('name,reply');
      await capture('import-refused');
      await preview.tap('Cancel');
      await preview.tap(/^Delete all data/);
      await capture('delete-all');
      await preview.tap('Cancel');
      await preview.app.getByRole('combobox').selectOption('Off');
      await preview.tap('Turn off');
      await preview.openTab('Activity');
      await capture('log-off');
      await preview.openTab('Settings');
      await preview.tap(/^Never reply to/);
      await capture('never-reply');
    },
  },
  problems: {
    data: { ...demo, rules: buildRules(...EXTREME_RULES), cooldowns: '{' },
    async visit(preview, capture) {
      await capture('corrupt');
      await preview.tap('Skip');
      await capture('long-text-and-warnings');
      await preview.page.evaluate(() => {
        window.phone.setBound(false);
        window.phone.store.setState({ isStorageFull: true });
      });
      await preview.toggle('الأسعار');
      await capture('disconnected-and-unsaved');
      await preview.tap(/^Android has disconnected/);
      await capture('reconnect');
      await restartWithFaults(preview, () => void window.phone.storage.unreadableKeys.add('rules'));
      await preview.getButton('Start fresh').waitFor();
      await capture('unreadable');
    },
  },
};
