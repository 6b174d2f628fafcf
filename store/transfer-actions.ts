import { MAX_IMPORT_BYTES } from '@/engine/limits';
import type { Rule } from '@/engine/model/rule';
import {
  appendRules,
  createRule,
  findCapacityError,
  keepWithinCapacity,
} from '@/engine/rules/rule-list';
import { type ImportPlan, planImport } from '@/engine/transfer/plan-import';
import { RulesFileError, parseRulesFile, serializeRules } from '@/engine/transfer/rules-file';

import type { StoreContext } from './store-context';

const EXPORT_FILE_NAME = 'awaynote-rules.json';

export type ImportPreview =
  | { status: 'cancelled' }
  | { status: 'refused'; message: string }
  | { status: 'ready'; plan: ImportPlan };

export function createTransferActions({ store, services, persistence }: StoreContext) {
  const { fileTransfer, clock, createId } = services;

  function createAppender({ additions }: ImportPlan) {
    const newRules = additions.map(({ draft }) => createRule(draft, createId(), clock.now()));
    return (rules: Rule[]) => appendRules(rules, newRules);
  }

  async function readPickedText(): Promise<string | null> {
    const file = await fileTransfer.pickFile();
    if (!file) return null;
    if (file.byteCount > MAX_IMPORT_BYTES) {
      throw new RulesFileError(
        `This file is over ${MAX_IMPORT_BYTES / 1_000_000} MB, too large to be a rules file.`,
      );
    }
    return file.readText();
  }

  return {
    exportRules: () =>
      fileTransfer.shareFile(EXPORT_FILE_NAME, serializeRules(store.getState().rules)),

    /** Lets the owner pick a file, and reports what importing it would do. It changes nothing. */
    async previewImport(): Promise<ImportPreview> {
      try {
        const text = await readPickedText();
        if (text === null) return { status: 'cancelled' };

        const { rules } = store.getState();
        const plan = planImport(parseRulesFile(text), rules);
        const message = findCapacityError(createAppender(plan)(rules));
        return message ? { status: 'refused', message } : { status: 'ready', plan };
      } catch (error) {
        const message =
          error instanceof RulesFileError
            ? error.message
            : 'The file couldn’t be opened. Copy it to this phone and try again.';
        return { status: 'refused', message };
      }
    },

    /** Appends the rules of `plan`, except those that an earlier call has already added. */
    applyImport(plan: ImportPlan) {
      const file = { drafts: plan.additions.map(({ draft }) => draft), invalidRules: [] };
      const append = createAppender(planImport(file, store.getState().rules));
      return persistence.update('rules', (rules) => keepWithinCapacity(rules, append(rules)));
    },
  };
}
