import { expect } from '@playwright/test';

import { createDemoData, createLargeData } from '@/dev/demo-data';

import { test } from './fixtures';
import { START_TIME } from './preview';

const data = createDemoData(START_TIME);

test('moves a rule down by its handle', async ({ preview, page }) => {
  await preview.start({ data });

  await preview.startDrag('Prices', 200);
  await page.mouse.up();

  await expect
    .poll(() => preview.readStoredRuleNames())
    .toEqual(['Meetings', 'Prices', 'Checking in', 'Out of hours']);
});

test('moves a rule up after a long press on its card', async ({ preview, page }) => {
  await preview.start({ data });
  await preview.getText('Checking in').hover();
  await page.mouse.down();
  await expect(preview.getText('Checking in')).toHaveCount(2);

  await page.mouse.move(150, 220, { steps: 12 });
  await page.mouse.up();

  await expect
    .poll(() => preview.readStoredRuleNames())
    .toEqual(['Checking in', 'Prices', 'Meetings', 'Out of hours']);
  await expect(preview.getButton('Save rule')).toBeHidden();
});

test('scrolls while a rule is held at the bottom edge', async ({ preview, page }) => {
  await preview.start({ data: createLargeData(START_TIME) });

  await preview.startDrag('Prices 1', 530);
  await expect(preview.getText('Prices 25')).toBeInViewport();
  await page.mouse.up();

  await expect
    .poll(async () => (await preview.readStoredRuleNames()).indexOf('Prices 1'))
    .toBeGreaterThan(20);
});
