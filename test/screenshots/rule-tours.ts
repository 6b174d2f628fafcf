import { type Tour, demo } from './tour';

/** Onboarding, the Rules tab and the editor. */
export const RULE_TOURS: Record<string, Tour> = {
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
      await preview.toggle('Auto-reply');
      await capture('paused-and-sorted');
      await preview.toggle('Auto-reply');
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
      await preview.tap(/^Moved to another app/);
      await capture('app-choice');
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
};
