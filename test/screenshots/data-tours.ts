import { serializeRules } from '@/engine/transfer/rules-file';
import { buildLogEntry, buildRules, buildWatchedApp } from '@/test/builders';

import { EXTREME_RULES, type Tour, demo, restartWithFaults, withSettings } from './tour';

/** The Apps, Activity and Settings tabs, and the failure states. */
export const DATA_TOURS: Record<string, Tour> = {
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
      await restartWithFaults(preview, () => {
        window.phone.fakes.appDirectory.listInstalledApps = () =>
          Promise.reject(new Error('Simulated'));
      });
      await preview.openTab('Apps');
      await preview.getField('Search installed apps').fill('ca');
      await capture('failed');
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
  timeout: {
    data: {
      ...demo,
      rules: buildRules({ name: 'Words only', matchType: 'regex', trigger: '^(\\w+\\s?)+$' }),
    },
    async visit(preview, capture) {
      const text = 'hello can you tell me the price of this one and the other one too?';
      await preview.sendMessage('Sam R', text);
      await preview.openTab('Activity');
      await preview.tap(/^Sam R/);
      await capture('entry');
      await preview.tap('Edit “Words only”');
      await preview.getField('Sample message').fill(text);
      await preview.getText('Options').scrollIntoViewIfNeeded();
      await capture('test-box');
    },
  },
  crash: {
    data: demo,
    async visit(preview, capture) {
      await preview.page.evaluate(() => {
        window.phone.fakes.listener.isDoNotDisturbOn = () => {
          throw new Error('Simulated render failure');
        };
      });
      // React reports the caught error to the console, which would open the development overlay.
      await preview.app.locator('body').evaluate(() => void (console.error = () => {}));
      await preview.tap('Try a message');
      await capture('error-boundary');
    },
  },
};
