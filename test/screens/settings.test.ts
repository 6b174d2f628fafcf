import { screen } from '@testing-library/react-native';

import { serializeRules } from '@/engine/transfer/rules-file';
import { buildLogEntry, buildRules, buildServices } from '@/test/builders';
import { renderApp } from '@/test/render-app';
import {
  getRuleNames,
  getTopLayer,
  pressButton,
  selectOption,
  toggleSwitch,
} from '@/test/user-actions';

const RULES = buildRules({ name: 'Free', trigger: 'free' });
const LOG = [buildLogEntry()];
const RETENTION_LABEL = /^Keep the log for/;
const NEW_RULE = { name: 'Away', matchType: 'all', reply: 'Later' };

const renderSettings = () => renderApp(buildServices({ rules: RULES, log: LOG }), '/settings');

async function previewFile(text: string) {
  const services = await renderSettings();
  services.fileTransfer.selectText(text);
  await pressButton(/^Import rules/);
  return services;
}

describe('the log settings', () => {
  it('erase the log only after turning it off is confirmed', async () => {
    const { storage } = await renderSettings();
    await selectOption(RETENTION_LABEL, 'Off');
    expect(storage.readJson('log')).toEqual(LOG);
    await pressButton('Turn off');
    expect(storage.readJson('settings')).toMatchObject({ logRetentionDays: 0 });
    expect(storage.readJson('log') ?? []).toEqual([]);
  });

  it('keep the retention when turning the log off is cancelled', async () => {
    const { storage } = await renderSettings();
    await selectOption(RETENTION_LABEL, 'Off');
    await pressButton('Cancel');
    expect(storage.readJson('settings')).toMatchObject({ logRetentionDays: 7 });
  });

  it('take a longer retention without a question', async () => {
    const { storage } = await renderSettings();
    await selectOption(RETENTION_LABEL, '30 days');
    expect(storage.readJson('settings')).toMatchObject({ logRetentionDays: 30 });
  });

  it('erase the stored previews only after a confirmation', async () => {
    const { storage } = await renderSettings();
    await toggleSwitch(/^Store message preview/);
    expect(storage.readJson('log')).toEqual(LOG);
    await pressButton('Erase previews');
    expect(storage.readJson('log')).toMatchObject([{ preview: null }]);
    expect(screen.getByRole('switch', { name: /^Store message preview/ })).not.toBeChecked();
  });
});

describe('an export', () => {
  it('shares the rules as a JSON file', async () => {
    const { fileTransfer } = await renderSettings();
    await pressButton(/^Export rules/);
    expect(fileTransfer.exportedFiles).toEqual([
      { fileName: 'awaynote-rules.json', text: serializeRules(RULES) },
    ]);
  });

  it('reports a failure to share', async () => {
    const { fileTransfer } = await renderSettings();
    jest.spyOn(fileTransfer, 'shareFile').mockRejectedValue(new Error('No share target'));
    await pressButton(/^Export rules/);
    expect(screen.getByText('The file couldn’t be shared. Try again.')).toBeOnTheScreen();
  });
});

describe('an import', () => {
  it('previews its new, renamed, duplicate and invalid rules', async () => {
    const fileRules = [
      NEW_RULE,
      { ...NEW_RULE, name: 'Free', reply: 'No' },
      RULES[0],
      { name: 'Bad' },
    ];
    await previewFile(JSON.stringify(fileRules));
    for (const text of ['2 new rules', '1 renamed', '1 already here', '1 can’t be imported']) {
      expect(getTopLayer().getByText(text)).toBeOnTheScreen();
    }
  });

  it('changes nothing when its preview is cancelled', async () => {
    const { storage } = await previewFile(JSON.stringify([NEW_RULE]));
    await pressButton('Cancel');
    expect(storage.readJson('rules')).toEqual(RULES);
  });

  it('shows its result, which leads to the imported rules', async () => {
    await previewFile(JSON.stringify([NEW_RULE]));
    await pressButton('Import 1 rule');
    expect(screen.getByRole('heading', { name: 'Imported 1 rule' })).toBeOnTheScreen();
    await pressButton('View rules');
    expect(getRuleNames()).toEqual(['Free', 'Away']);
  });

  it('has nothing to add from an export of the same rules', async () => {
    await previewFile(serializeRules(RULES));
    expect(screen.getByRole('heading', { name: 'Nothing to import' })).toBeOnTheScreen();
  });

  it('offers another file after a file that holds no rules', async () => {
    const { fileTransfer } = await previewFile('<html>');
    expect(screen.getByRole('heading', { name: 'Couldn’t import this file' })).toBeOnTheScreen();
    fileTransfer.selectText(JSON.stringify([NEW_RULE]));
    await pressButton('Choose another file');
    expect(screen.getByRole('heading', { name: 'Import these rules?' })).toBeOnTheScreen();
  });
});
