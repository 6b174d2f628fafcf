import { addLogEntry, createLogEntry } from '@/engine/activity-log';
import type { ReplyDecision } from '@/engine/decision/decide-reply';
import { findMark, limitMarks } from '@/engine/decision/reply-history';
import { type IncomingNotification, getSentAt } from '@/engine/model/incoming-notification';
import { findApp, isAppWatched } from '@/engine/model/watched-app';
import { createSerialQueue } from '@/engine/serial-queue';
import { toIsoString } from '@/engine/time';

import { areSettingsTrusted } from './app-state';
import { pruneDataDaily } from './prune';
import { decideAndReply } from './send-reply';
import type { StoreContext } from './store-context';

/** The log is not among them: reading it would delay the reply on a cold start. */
const DECISION_KEYS = ['settings', 'watchedApps', 'rules', 'cooldowns'] as const;

/** Returns a handler that takes notifications one at a time, and resolves when all is stored. */
export function createNotificationHandler(context: StoreContext) {
  const enqueue = createSerialQueue();
  return (notification: IncomingNotification) =>
    enqueue(async () => {
      await handleNotification(context, notification);
      await pruneDataDaily(context);
    });
}

async function handleNotification(context: StoreContext, notification: IncomingNotification) {
  const { store, services, persistence, repostFilter, deletionCount } = context;
  await persistence.load(DECISION_KEYS);

  const state = store.getState();
  if (!areSettingsTrusted(state)) return;
  const isWatched = isAppWatched(state.watchedApps, notification.packageName);
  if (notification.isMessagingStyle === false && !isWatched) return;
  const kind = repostFilter.register(notification, state.cooldowns, services.clock.now());
  if (kind === 'repost') return;

  const decision = await decideAndReply(context, notification);
  if (context.deletionCount !== deletionCount) return;

  await Promise.all([
    decision.reason === null && countFiring(context, decision.rule.id),
    decision.reason !== null && kind === 'incoming' && advanceMark(context, notification),
    appendToLog(context, notification, decision, isWatched),
    discoverApp(context, notification.packageName),
  ]);
}

function countFiring({ persistence, services }: StoreContext, ruleId: string) {
  const lastFiredAt = toIsoString(services.clock.now());
  return persistence.update('rules', (rules) =>
    rules.map((rule) =>
      rule.id === ruleId ? { ...rule, lastFiredAt, fireCount: rule.fireCount + 1 } : rule,
    ),
  );
}

/** Keeps a message that was skipped in a cooldown from being answered as a repost after a restart. */
async function advanceMark(
  { persistence, store }: StoreContext,
  notification: IncomingNotification,
) {
  const { cooldowns, watchedApps } = store.getState();
  const mark = findMark(cooldowns, notification);
  if (!mark || !isAppWatched(watchedApps, notification.packageName)) return;
  const advancedMark = { ...mark, newestSentAt: getSentAt(notification) };
  await persistence.update('cooldowns', (marks) =>
    limitMarks(marks.map((other) => (other === mark ? advancedMark : other))),
  );
}

async function appendToLog(
  { persistence, services, store }: StoreContext,
  notification: IncomingNotification,
  decision: ReplyDecision,
  wasWatched: boolean,
) {
  const { settings, watchedApps } = store.getState();
  if (settings.logRetentionDays === 0) return;
  const entry = createLogEntry(notification, decision, {
    id: services.createId(),
    now: services.clock.now(),
    isWatched: wasWatched && isAppWatched(watchedApps, notification.packageName),
    storePreview: settings.storePreview,
  });
  await persistence.update('log', (log) => addLogEntry(log, entry));
}

async function discoverApp(context: StoreContext, packageName: string) {
  const { persistence, services, store, deletionCount } = context;
  const { watchedApps, unreadableKeys } = store.getState();
  if (findApp(watchedApps, packageName) || unreadableKeys.includes('watchedApps')) return;

  const label = await services.appDirectory.getAppLabel(packageName).catch(() => null);
  if (context.deletionCount !== deletionCount) return;
  const firstSeenAt = toIsoString(services.clock.now());
  await persistence.update('watchedApps', (apps) =>
    findApp(apps, packageName)
      ? apps
      : [...apps, { packageName, label: label ?? packageName, watched: false, firstSeenAt }],
  );
}
