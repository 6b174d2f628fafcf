import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { createDemoData } from '@/dev/demo-data';

import { test } from './fixtures';
import { START_TIME } from './preview';

const data = createDemoData(START_TIME);
const MEETING_REPLY = 'In a meeting. I’ll write back at four.';

test('answers with a rule that was written during onboarding', async ({ preview }) => {
  await preview.start();
  await preview.reachFirstRuleStep();
  await preview.tap('Write my own');
  await preview.getField('Name').fill('Lunch');
  await preview.getField('Trigger text').fill('lunch');
  await preview.getField('Reply text').fill('Back at two.');
  await preview.saveRule();
  await preview.tap('Finish');

  await preview.sendMessage('Sam R', 'Lunch?');

  await expect(preview.getText('Auto-reply is on')).toBeVisible();
  await preview.expectChat(['Lunch?', 'Back at two.']);
});

test('logs the reply to "Meeting at 3?" with the demo data', async ({ preview, page }) => {
  await preview.start();
  await page.getByRole('button', { name: 'Load demo data' }).click();
  await preview.openTab('Activity');

  await preview.sendMessage('Sam R', 'Meeting at 3?');

  await preview.expectChat(['Meeting at 3?', MEETING_REPLY]);
  await expect(preview.getButton(/^Sam R.*Replied.*Meetings/)).toBeVisible();
});

test('answers while the app is closed', async ({ preview, page }) => {
  await preview.start({ data });
  await page.getByRole('button', { name: 'Close app' }).click();

  await preview.sendMessage('Sam R', 'Meeting at 3?');

  await preview.expectChat(['Meeting at 3?', MEETING_REPLY]);
});

test('keeps a cooldown across a page reload', async ({ preview, page }) => {
  await preview.start({ data });
  await preview.sendMessage('Sam R', 'Meeting at 3?');
  await page.reload();

  await preview.sendMessage('Sam R', 'Or a meeting at 4?');

  await preview.expectChat(['Meeting at 3?', MEETING_REPLY, 'Or a meeting at 4?']);
});

test('updates the Test box while typing', async ({ preview }) => {
  await preview.start({ data });
  await preview.tap(/^Checking in\./);

  await preview.getField('Sample message').pressSequentially('are u there');

  await expect(preview.getText('Match · 84%')).toBeVisible();
});

test('scrolls to the first error on Save', async ({ preview }) => {
  await preview.start({ data });
  await preview.tap(/^Prices\./);
  await preview.getField('Cooldown in minutes').fill('2000');
  await preview.getField('Name').scrollIntoViewIfNeeded();

  await preview.tap('Save rule');

  await expect(preview.getText('Enter a whole number from 0 to 1440.')).toBeInViewport();
});

test('inserts a placeholder at the cursor', async ({ preview }) => {
  await preview.start({ data });
  await preview.tap('Add rule');
  await preview.getField('Reply text').pressSequentially('Hi !');
  await preview.getField('Reply text').press('ArrowLeft');

  await preview.tap('Insert first name');

  await expect(preview.getField('Reply text')).toHaveValue('Hi {first_name}!');
});

test('restores exported rules after "Delete all data"', async ({ preview, page }) => {
  await preview.start({ data });
  await preview.openTab('Settings');
  const download = page.waitForEvent('download');
  await preview.tap(/^Export rules/);
  const exportedText = readFileSync(await (await download).path(), 'utf8');
  await preview.tap(/^Delete all data/);
  await preview.tap('Delete everything');
  await preview.tap('Skip');
  await expect(preview.getText('No rules yet')).toBeVisible();

  await preview.openTab('Settings');
  await preview.importFile(exportedText);
  await preview.tap('Import 4 rules');
  await preview.tap('View rules');

  await expect(preview.getRuleCards()).toHaveText(
    data.rules.map((rule) => new RegExp(`^${rule.name}`)),
  );
});
