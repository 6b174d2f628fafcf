import { MATCH_TYPES, RuleDraftSchema } from '../model/rule';

type Coercion = (value: unknown) => unknown;

const COERCION_BY_FIELD: Record<string, Coercion> = {
  name: toText,
  matchType: (value) => toOption(value, MATCH_TYPES),
  trigger: toText,
  reply: toText,
  threshold: toNumber,
  appScope: toListOf(trimText),
  cooldownMin: toNumber,
  extraTriggers: toListOf(toText),
  conversationFilter: toRecordOf({
    mode: (value) => toOption(value, ['allowlist', 'denylist']),
    titles: toListOf(toText),
  }),
  schedule: toRecordOf({
    mode: (value) => toOption(value, ['inside', 'outside']),
    weekdays: toListOf(toNumber),
    startTime: toTimeOfDay,
    endTime: toTimeOfDay,
  }),
  expiresAt: trimText,
};

/**
 * Rewrites the unambiguous variations of a hand-edited rule, such as `"10"` for `10` or
 * `"Starts With"` for `"startsWith"`. Every other value is left for the schema to reject.
 */
export const coerceRule = toRecordOf({
  ...Object.fromEntries(Object.keys(RuleDraftSchema.entries).map((field) => [field, toBoolean])),
  ...COERCION_BY_FIELD,
  position: toNumber,
});

export const coerceEnvelope = toRecordOf({
  app: (value) => toOption(value, ['awaynote']),
  version: toNumber,
  rules: (value) => value,
});

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function toOption(value: unknown, options: readonly string[]): unknown {
  if (typeof value !== 'string' || options.includes(value)) return value;
  const simplified = value.toLowerCase().replace(/[\s_-]/g, '');
  return options.find((option) => option.toLowerCase() === simplified) ?? value;
}

function toText(value: unknown): unknown {
  if (typeof value === 'string') return value.replaceAll('\r\n', '\n');
  // Other numbers have lost their spelling: 4.50 would be sent as "4.5".
  return Number.isSafeInteger(value) ? String(value) : value;
}

function trimText(value: unknown): unknown {
  return typeof value === 'string' ? value.trim() : value;
}

function toNumber(value: unknown): unknown {
  return typeof value === 'string' && /^\s*\d+(\.0)?\s*$/.test(value) ? Number(value) : value;
}

function toBoolean(value: unknown): unknown {
  const spelling = typeof value === 'object' ? '' : String(value).trim().toLowerCase();
  if (['true', 'yes', '1'].includes(spelling)) return true;
  return ['false', 'no', '0'].includes(spelling) ? false : value;
}

function toTimeOfDay(value: unknown): unknown {
  return typeof value === 'string' ? value.trim().padStart('HH:mm'.length, '0') : value;
}

function toListOf(coerceItem: Coercion): Coercion {
  return (value) => (Array.isArray(value) ? value : [value]).map(coerceItem);
}

/** Keeps the known fields. A null or empty value counts as absent, and so takes its default. */
function toRecordOf(coercionByField: Record<string, Coercion>): Coercion {
  const fields = Object.keys(coercionByField);
  return (value) => {
    if (!isRecord(value)) return value;
    const record: Record<string, unknown> = {};
    for (const [key, fieldValue] of Object.entries(value)) {
      const field = String(toOption(key, fields));
      if (fields.includes(field) && fieldValue !== null && fieldValue !== '') {
        record[field] = coercionByField[field]?.(fieldValue);
      }
    }
    return record;
  };
}
