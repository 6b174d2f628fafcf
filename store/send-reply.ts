import { type ReplyDecision, decideReply } from '@/engine/decision/decide-reply';
import { createMark, findMark, putMark, revertMark } from '@/engine/decision/reply-history';
import type { IncomingNotification } from '@/engine/model/incoming-notification';
import { MINUTE_MS } from '@/engine/time';

import type { AppState } from './app-state';
import type { StoreContext } from './store-context';

/**
 * The CPU can be suspended while the mark is being written. The echo window and the cooldown count
 * from the mark's time, so after a longer delay the decision is made again.
 */
const MAX_SEND_DELAY_MS = MINUTE_MS;

/** Decides on `notification`, sends at most one reply, and returns what happened. */
export async function decideAndReply(
  context: StoreContext,
  notification: IncomingNotification,
): Promise<ReplyDecision> {
  const { store, services, persistence } = context;
  const state = store.getState();
  const now = services.clock.now();
  const decision = decideReply(notification, state, {
    now,
    isDoNotDisturbOn: services.listener.isDoNotDisturbOn(),
    getElapsedMs: services.clock.getElapsedMs,
  });
  if (isBasedOnUnreadableData(decision, state)) return { ...decision, reason: 'storageError' };
  if (decision.reason) return decision;

  // The mark is stored first, so a process that is killed while sending never answers twice.
  const previousMark = findMark(state.cooldowns, notification);
  const mark = createMark(previousMark, notification, decision, now);
  await persistence.update('cooldowns', (marks) => putMark(marks, mark));

  const restorePreviousMark = () =>
    persistence.update('cooldowns', (marks) =>
      revertMark(marks, mark.conversationKey, previousMark),
    );

  const isDelayed = Math.abs(services.clock.now() - now) > MAX_SEND_DELAY_MS;
  if (isDelayed || hasConfigurationChanged(state, store.getState())) {
    await restorePreviousMark();
    return decideAndReply(context, notification);
  }
  try {
    await services.listener.reply(notification.key, decision.text);
    return decision;
  } catch {
    await restorePreviousMark();
    return { ...decision, reason: 'sendError' };
  }
}

function isBasedOnUnreadableData(decision: ReplyDecision, { unreadableKeys }: AppState): boolean {
  if (decision.reason === 'notWatched') return unreadableKeys.includes('watchedApps');
  if (decision.reason === 'noMatch') return unreadableKeys.includes('rules');
  return decision.reason === null && unreadableKeys.some((key) => key !== 'log');
}

/** The owner can pause, unwatch or edit while the mark is being written. */
function hasConfigurationChanged(before: AppState, after: AppState): boolean {
  return (
    before.settings !== after.settings ||
    before.watchedApps !== after.watchedApps ||
    before.rules !== after.rules
  );
}
