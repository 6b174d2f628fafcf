import type { ReplyDecision } from './decision/decide-reply';
import { MAX_LOG_ENTRY_COUNT, MAX_STORED_BYTES, PREVIEW_LENGTH } from './limits';
import { type IncomingNotification, getConversationKey } from './model/incoming-notification';
import type { LogEntry, Outcome, Reason } from './model/log-entry';
import type { Settings } from './model/settings';
import { evictToFit } from './serialized-size';
import { truncateCodePoints } from './text';
import { DAY_MS, toIsoString } from './time';

const MAX_LOGGED_TIMEOUT_COUNT = 5;

export function createLogEntry(
  notification: IncomingNotification,
  decision: ReplyDecision,
  options: { id: string; now: number; isWatched: boolean; storePreview: boolean },
): LogEntry {
  const { packageName } = notification;
  const title = options.isWatched ? notification.conversationTitle : '';
  const entry: LogEntry = {
    id: options.id,
    at: toIsoString(options.now),
    packageName,
    conversationKey: getConversationKey({ packageName, conversationTitle: title }),
    title,
    preview: null,
    outcome: getOutcome(decision.reason),
    reason: decision.reason,
    ruleId: decision.rule?.id ?? null,
  };
  if (options.isWatched && options.storePreview) {
    entry.preview = truncateCodePoints(notification.text.trim(), PREVIEW_LENGTH);
    if (!decision.reason) entry.replyPreview = truncateCodePoints(decision.text, PREVIEW_LENGTH);
  }
  if (decision.timedOutRuleIds.length > 0) {
    entry.timedOutRuleIds = decision.timedOutRuleIds.slice(0, MAX_LOGGED_TIMEOUT_COUNT);
  }
  return entry;
}

export function isUnwatchedEntry(entry: LogEntry): boolean {
  return entry.title === '';
}

/** `log` is ordered newest first. Past a limit, entries of unwatched apps go first, then the oldest. */
export function addLogEntry(log: LogEntry[], entry: LogEntry): LogEntry[] {
  const entries = [entry, ...log];
  return evictToFit(entries, { maxCount: MAX_LOG_ENTRY_COUNT, maxBytes: MAX_STORED_BYTES }, () => {
    const oldestFirst = [...entries].reverse();
    return [
      ...oldestFirst.filter(isUnwatchedEntry),
      ...oldestFirst.filter((other) => !isUnwatchedEntry(other)),
    ];
  });
}

/** Removes the entries and previews that `settings` no longer allows. */
export function pruneLog(log: LogEntry[], settings: Settings, now: number): LogEntry[] {
  if (settings.logRetentionDays === 0) return [];
  const oldestTime = now - settings.logRetentionDays * DAY_MS;
  const entries = log.filter((entry) => Date.parse(entry.at) >= oldestTime);
  return settings.storePreview ? entries : entries.map(removePreview);
}

function removePreview(entry: LogEntry): LogEntry {
  return entry.preview === null ? entry : { ...entry, preview: null, replyPreview: undefined };
}

function getOutcome(reason: Reason | null): Outcome {
  if (reason === null) return 'replied';
  return reason === 'sendError' || reason === 'storageError' ? 'failed' : 'skipped';
}
