import * as v from 'valibot';

import { MAX_NAME_LENGTH, MAX_RULE_COUNT } from '../limits';
import {
  MATCH_TYPES,
  type Rule,
  type RuleDraft,
  RuleDraftSchema,
  createRuleDraft,
} from '../model/rule';
import { cleanRuleDraft, validateRule } from '../rules/validate-rule';
import { truncateCodePoints } from '../text';
import { coerceEnvelope, coerceRule, isRecord } from './coerce-rule';

const APP_ID = 'awaynote';
const FORMAT_VERSION = 1;
const REPLACEMENT_CHARACTER = '\uFFFD';

const EXPECTATION_BY_FIELD: Record<string, string> = {
  name: 'text in quotes',
  matchType: `one of ${MATCH_TYPES.join(', ')}`,
  trigger: 'text in quotes',
  reply: 'text in quotes',
  threshold: 'a whole number from 50 to 100',
  appScope: 'a list of package names',
  cooldownMin: 'a whole number from 0 to 1440',
  extraTriggers: 'a list of texts',
  conversationFilter: 'a mode (allowlist or denylist) and a list of titles',
  schedule: 'a mode (inside or outside), weekdays from 1 to 7, and times like 09:00',
  expiresAt: 'a date and time with its time zone, like 2027-01-18T00:00:00Z',
};

export interface InvalidRule {
  /** The rule's name, or "Rule 3" if it has none. */
  label: string;
  field: string;
  message: string;
}

export interface RulesFile {
  drafts: RuleDraft[];
  invalidRules: InvalidRule[];
}

/** A file that cannot be imported. `message` is in the owner's words. */
export class RulesFileError extends Error {}

/** Writes the editable fields only: no activity, and no conversation that a rule has answered. */
export function serializeRules(rules: Rule[]): string {
  const file = { app: APP_ID, version: FORMAT_VERSION, rules: rules.map(createRuleDraft) };
  // On import, a literal U+FFFD indicates a file in the wrong encoding.
  return `${JSON.stringify(file, null, 2).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd')}\n`;
}

/** Reads an export or a bare array of rules. Throws `RulesFileError` if the whole file is unusable. */
export function parseRulesFile(text: string): RulesFile {
  const items = extractItems(parseJson(text));
  if (items.length === 0) throw new RulesFileError('This file has no rules in it.');
  if (items.length > MAX_RULE_COUNT) {
    throw new RulesFileError(
      `This file has more than ${MAX_RULE_COUNT.toLocaleString('en')} rules, the most Awaynote holds.`,
    );
  }

  const records = items.map(coerceRule);
  if (!records.some((record) => isRecord(record) && ('reply' in record || 'matchType' in record))) {
    throw new RulesFileError('This isn’t an Awaynote rules file.');
  }

  const file: RulesFile = { drafts: [], invalidRules: [] };
  for (const { record, index } of orderByPosition(records)) {
    const result = parseRule(record);
    if ('message' in result) file.invalidRules.push({ label: getLabel(record, index), ...result });
    else file.drafts.push(result);
  }
  return file;
}

function parseJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') throw new RulesFileError('This file is empty.');
  if (json.includes(REPLACEMENT_CHARACTER) || json.includes('\0')) {
    throw new RulesFileError(
      'This file isn’t UTF-8 text. If it holds rules, save it again as UTF-8.',
    );
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new RulesFileError(describeInvalidJson(json));
  }
}

function describeInvalidJson(text: string): string {
  if (/^[[{]/.test(text)) {
    return 'This file isn’t valid JSON. Look for a missing or extra comma, quote or bracket.';
  }
  return text.includes('"matchType"')
    ? 'This file isn’t valid JSON. Remove the text before and after its outer brackets.'
    : 'This isn’t an Awaynote rules file. Choose the JSON file that “Export rules” made.';
}

function extractItems(json: unknown): unknown[] {
  if (Array.isArray(json)) return json;

  const envelope = coerceEnvelope(json);
  if (!isRecord(envelope)) throw new RulesFileError('This isn’t an Awaynote rules file.');
  if ((envelope.app ?? APP_ID) !== APP_ID) {
    throw new RulesFileError('This isn’t an Awaynote rules file: its “app” isn’t “awaynote”.');
  }
  const version = envelope.version ?? FORMAT_VERSION;
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new RulesFileError('This file is from a newer Awaynote. Update the app to import it.');
  }
  if (version !== FORMAT_VERSION) throw new RulesFileError('This file’s “version” should be 1.');
  if (!Array.isArray(envelope.rules)) throw new RulesFileError('This file has no list of rules.');
  return envelope.rules;
}

/** Uses the file's order, unless every rule has a `position`. */
function orderByPosition(records: unknown[]): { record: unknown; index: number }[] {
  const items = records.map((record, index) => {
    const position =
      isRecord(record) && typeof record.position === 'number' ? record.position : NaN;
    return { record, index, position };
  });
  const hasPositions = items.every(({ position }) => Number.isFinite(position));
  return hasPositions ? items.sort((left, right) => left.position - right.position) : items;
}

function parseRule(record: unknown): RuleDraft | Omit<InvalidRule, 'label'> {
  if (!isRecord(record)) return { field: 'rule', message: 'Should be a set of fields in { }.' };

  const result = v.safeParse(RuleDraftSchema, record, { abortEarly: true });
  if (!result.success) {
    const field = String(result.issues[0].path?.[0].key);
    const expectation = EXPECTATION_BY_FIELD[field] ?? 'true or false';
    return { field, message: field in record ? `Should be ${expectation}.` : 'Is missing.' };
  }

  const [firstError] = Object.entries(validateRule(result.output, []));
  return firstError
    ? { field: firstError[0], message: firstError[1] }
    : cleanRuleDraft(result.output);
}

function getLabel(record: unknown, index: number): string {
  const name = isRecord(record) && typeof record.name === 'string' ? record.name.trim() : '';
  return truncateCodePoints(name, MAX_NAME_LENGTH) || `Rule ${index + 1}`;
}
