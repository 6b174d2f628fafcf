import * as v from 'valibot';

export const SORT_MODES = ['manual', 'name', 'lastFired', 'newest'] as const;
export const LOG_RETENTION_DAYS = [0, 7, 30] as const;

/** In deletion order: after an interrupted deletion, the remaining keys cannot cause a reply. */
export const STORAGE_KEYS = ['watchedApps', 'rules', 'log', 'cooldowns', 'settings'] as const;

export const SettingsSchema = v.object({
  masterOn: v.optional(v.boolean(), true),
  onboardingDone: v.optional(v.boolean(), false),
  onboardingSkipped: v.optional(v.boolean(), false),
  sortMode: v.optional(v.picklist(SORT_MODES), 'manual'),
  logRetentionDays: v.optional(v.picklist(LOG_RETENTION_DAYS), 7),
  storePreview: v.optional(v.boolean(), true),
  excludedConversations: v.optional(v.array(v.string()), []),
  /** The keys that failed to parse since onboarding last ended. */
  corruptKeys: v.optional(v.array(v.picklist(STORAGE_KEYS)), []),
});

export type SortMode = (typeof SORT_MODES)[number];
export type LogRetentionDays = (typeof LOG_RETENTION_DAYS)[number];
export type StorageKey = (typeof STORAGE_KEYS)[number];
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(SettingsSchema, {});
