import * as v from 'valibot';

import { CooldownMarkSchema } from '@/engine/model/cooldown-mark';
import { LogEntrySchema } from '@/engine/model/log-entry';
import { RuleSchema } from '@/engine/model/rule';
import { DEFAULT_SETTINGS, SettingsSchema, type StorageKey } from '@/engine/model/settings';
import { WatchedAppSchema } from '@/engine/model/watched-app';
import { renumberRules } from '@/engine/rules/rule-list';
import { isRecord } from '@/engine/transfer/coerce-rule';

import { EMPTY_DATA, type StoredData } from './app-state';

/** If `isCorrupt`, then `value` holds the items or fields that were valid. */
interface ParsedValue<Value> {
  value: Value;
  isCorrupt: boolean;
}

const PARSER_BY_KEY: { [Key in StorageKey]: (json: unknown) => ParsedValue<StoredData[Key]> } = {
  rules: parseRules,
  watchedApps: (json) => parseList(WatchedAppSchema, json),
  log: (json) => parseList(LogEntrySchema, json),
  cooldowns: (json) => parseList(CooldownMarkSchema, json),
  settings: parseSettings,
};

export function parseStoredValue<Key extends StorageKey>(
  key: Key,
  text: string | null,
): ParsedValue<StoredData[Key]> {
  if (text === null) return { value: EMPTY_DATA[key], isCorrupt: false };
  try {
    return PARSER_BY_KEY[key](JSON.parse(text));
  } catch {
    return { value: EMPTY_DATA[key], isCorrupt: true };
  }
}

function parseList<Item>(schema: v.GenericSchema<unknown, Item>, json: unknown) {
  if (!Array.isArray(json)) return { value: [], isCorrupt: true };
  const value = json.flatMap((item) => {
    const result = v.safeParse(schema, item);
    return result.success ? [result.output] : [];
  });
  return { value, isCorrupt: value.length < json.length };
}

function parseRules(json: unknown) {
  const { value, isCorrupt } = parseList(RuleSchema, json);
  const orderedRules = [...value].sort((left, right) => left.position - right.position);
  return { value: renumberRules(orderedRules), isCorrupt };
}

function parseSettings(json: unknown) {
  if (!isRecord(json)) return { value: DEFAULT_SETTINGS, isCorrupt: true };
  const fields = Object.entries(json);
  const validFields = fields.filter(([name, value]) => v.is(SettingsSchema, { [name]: value }));
  return {
    value: v.parse(SettingsSchema, Object.fromEntries(validFields)),
    isCorrupt: validFields.length < fields.length,
  };
}
