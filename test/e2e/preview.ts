import { type FrameLocator, type Locator, type Page, expect } from '@playwright/test';

import { STORAGE_PREFIX } from '@/dev/simulator/browser-storage';
import type { SimulatorState } from '@/dev/simulator/simulator-state';
import type { StorageKey } from '@/engine/model/settings';

/** Monday 2027-01-11, 14:34 UTC. */
export const START_TIME = Date.UTC(2027, 0, 11, 14, 34);

const BUNDLING_TIMEOUT_MS = 100_000;

export interface StartOptions {
  /** A string is stored as it is, and any other value as JSON. */
  data?: Partial<Record<StorageKey, unknown>>;
  simulator?: Partial<SimulatorState>;
}

/** Drives the preview: the app in its iframe, and the simulator around it. */
export class Preview {
  readonly app: FrameLocator;
  readonly chat: Locator;

  constructor(readonly page: Page) {
    this.app = page.frameLocator('iframe');
    this.chat = page.getByRole('log', { name: 'Chat' });
  }

  /** Opens the preview at `START_TIME`. Without `data`, it is a fresh install. */
  async start({ data, simulator }: StartOptions = {}) {
    const state = {
      hasAccess: data !== undefined,
      clockOffsetMs: START_TIME - Date.now(),
      ...simulator,
    };
    const items = Object.entries(data ?? {}).map(([key, value]) => ({
      name: STORAGE_PREFIX + key,
      value: typeof value === 'string' ? value : JSON.stringify(value),
    }));
    items.push({ name: 'simulator', value: JSON.stringify({ state, version: 0 }) });
    await this.page.addInitScript((initialItems) => {
      if (localStorage.length > 0) return;
      for (const { name, value } of initialItems) localStorage.setItem(name, value);
    }, items);
    await this.page.goto('/');
    await this.app.getByRole('heading').first().waitFor({ timeout: BUNDLING_TIMEOUT_MS });
  }

  /** Screens below the top one stay in the page, so only visible elements count. */
  getText(text: string | RegExp): Locator {
    return this.app.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.app.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.app.getByRole('textbox', { name, exact: true });
  }

  getRuleCards(): Locator {
    return this.getButton(/\. Reply: /);
  }

  tap(name: string | RegExp) {
    return this.getButton(name).click();
  }

  toggle(name: string | RegExp) {
    return this.app.getByRole('switch', { name }).click();
  }

  choose(name: string | RegExp) {
    return this.app.getByRole('radio', { name }).click();
  }

  openTab(name: string) {
    return this.app.getByRole('tab', { name }).click();
  }

  async selectMatchType(label: string) {
    await this.app.getByRole('combobox', { name: 'Match type' }).selectOption({ label });
  }

  async saveRule() {
    await this.tap('Save rule');
    await expect(this.getButton('Save rule')).toBeHidden();
  }

  async grantAccess() {
    await this.tap('Open system settings');
    await this.page.getByRole('switch', { name: 'Allow Awaynote' }).click();
    await this.page.getByRole('button', { name: 'Return to Awaynote' }).click();
  }

  /** Takes a fresh install to onboarding step 3, with access granted and WhatsApp watched. */
  async reachFirstRuleStep() {
    await this.grantAccess();
    await this.tap('Continue');
    await this.toggle('WhatsApp');
    await this.tap('Continue');
  }

  async pickInSystemPicker(kind: 'date' | 'time', value: string) {
    await this.page.getByLabel(`Pick a ${kind}`).fill(value);
    await this.page.getByRole('button', { name: 'OK', exact: true }).click();
  }

  setClock(localTime: string) {
    return this.page.getByLabel('Clock').fill(localTime);
  }

  /** Sends a message from the simulator, and waits until the app has handled it. */
  async sendMessage(sender: string, text: string) {
    await this.page.getByLabel('Sender').fill(sender);
    await this.page.getByLabel('Message', { exact: true }).fill(text);
    await this.page.getByRole('button', { name: 'Send', exact: true }).click();
    await this.page.evaluate(() => window.phone.waitUntilIdle());
  }

  /** Asserts every message in the simulator's current chat, oldest first. */
  expectChat(texts: (string | RegExp)[]) {
    return expect(this.chat.locator('> *')).toHaveText(texts);
  }

  async importFile(text: string) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(/^Import rules/);
    const file = { name: 'rules.json', mimeType: 'application/json', buffer: Buffer.from(text) };
    await (await chooser).setFiles(file);
  }

  /** Presses the drag handle of a rule and moves the pointer by `distance`, without releasing it. */
  async startDrag(ruleName: string, distance: number) {
    const box = await this.app.getByTestId(`drag-handle-${ruleName}`).boundingBox();
    if (!box) throw new Error(`The rule "${ruleName}" has no visible drag handle`);
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x, y + distance, { steps: 12 });
  }

  readStoredRuleNames(): Promise<string[]> {
    return this.page.evaluate(() =>
      (window.phone.storage.readJson('rules') as { name: string }[]).map((rule) => rule.name),
    );
  }
}
