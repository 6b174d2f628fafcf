import { createDemoData } from '@/dev/demo-data';
import type { Rule } from '@/engine/model/rule';
import { type Preview, START_TIME, type StartOptions } from '@/test/e2e/preview';

type Capture = (name: string) => Promise<void>;

/** A tour starts from its own data, and captures the states that it passes through. */
export interface Tour extends StartOptions {
  visit(preview: Preview, capture: Capture): Promise<void>;
}

export const demo = createDemoData(START_TIME);
export const withSettings = (fields: object) => ({
  ...demo,
  settings: { ...demo.settings, ...fields },
});

export const EXTREME_RULES: Partial<Rule>[] = [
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

export async function restartWithFaults(preview: Preview, applyFaults: () => void) {
  await preview.page.evaluate(applyFaults);
  await preview.page.evaluate(() => window.phone.restartProcess({ isAppOpen: true }));
}
