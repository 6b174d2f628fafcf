import { useConditionSummary } from '@/components/rules/use-condition-summary';
import { MAX_LOG_ENTRY_COUNT, MAX_RULE_COUNT } from '@/engine/limits';
import { buildLogEntry, buildRule, buildServices } from '@/test/builders';
import { deliverMessage, renderApp } from '@/test/render-app';
import { enterText, getActivityLabels, pressButton, queryRuleCards } from '@/test/user-actions';

// `RuleCard` calls this hook on every render, so its calls count the renders of each card.
jest.mock('@/components/rules/use-condition-summary', () => {
  const actual = jest.requireActual('@/components/rules/use-condition-summary');
  return { ...actual, useConditionSummary: jest.fn(actual.useConditionSummary) };
});

/** The viewport of `setup-ui-libraries.ts` holds 9 rows. FlashList mounts a few more ahead. */
const VISIBLE_ROW_COUNT = 9;
const MAX_MOUNTED_ROW_COUNT = 20;

const renderSpy = jest.mocked(useConditionSummary);

function renderRules(ruleCount: number) {
  const rules = Array.from({ length: ruleCount }, (_, index) =>
    buildRule({ matchType: 'exact', trigger: `word ${index + 1}` }, index + 1),
  );
  return renderApp(buildServices({ rules }));
}

async function recordRenderedCards(runAction: () => Promise<void>): Promise<string[]> {
  renderSpy.mockClear();
  await runAction();
  return renderSpy.mock.calls.map(([rule]) => rule.name);
}

describe('rule cards', () => {
  it('do not render for the log entry of an unanswered message', async () => {
    const services = await renderRules(5);
    expect(await recordRenderedCards(() => deliverMessage(services))).toEqual([]);
    expect(services.storage.readJson('log')).toHaveLength(1);
  });

  it('render only for the rule that answered', async () => {
    const services = await renderRules(5);
    const names = await recordRenderedCards(() => deliverMessage(services, { text: 'word 2' }));
    expect(names).toEqual(['Rule 2']);
  });

  it('do not render for a keystroke in the editor', async () => {
    await renderRules(5);
    await pressButton(/^Rule 2\./);
    expect(await recordRenderedCards(() => enterText('Reply text', 'Reply 2!'))).toEqual([]);
  });

  it('render only for the rule that is saved', async () => {
    await renderRules(5);
    await pressButton(/^Rule 2\./);
    await enterText('Reply text', 'Reply 2!');
    expect(await recordRenderedCards(() => pressButton('Save rule'))).toEqual(['Rule 2']);
  });
});

describe('a full list', () => {
  it('of 1,000 rules mounts only about the cards in view', async () => {
    await renderRules(MAX_RULE_COUNT);
    const cardCount = queryRuleCards().length;
    expect(cardCount).toBeGreaterThanOrEqual(VISIBLE_ROW_COUNT);
    expect(cardCount).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });

  it('of 2,000 log entries mounts only about the rows in view', async () => {
    const log = Array.from({ length: MAX_LOG_ENTRY_COUNT }, (_, index) =>
      buildLogEntry({ id: `entry-${index}` }),
    );
    await renderApp(buildServices({ log }), '/activity');
    const rowCount = getActivityLabels().length;
    expect(rowCount).toBeGreaterThanOrEqual(VISIBLE_ROW_COUNT);
    expect(rowCount).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });
});
