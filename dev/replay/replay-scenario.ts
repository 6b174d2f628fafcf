import * as v from 'valibot';

import type { LogEntry } from '@/engine/model/log-entry';
import { parseSnapshot } from '@/engine/notifications/parse-snapshot';
import { createRuntime } from '@/store/create-runtime';
import { buildRules, buildServices, buildWatchedApp } from '@/test/builders';

import type { Scenario, Step } from './scenario-file';

const PostSchema = v.object({ packageName: v.string(), postedAt: v.number() });

export interface StepResult {
  replyCount: number;
  replyText: string | null;
  outcome: LogEntry['outcome'] | null;
  reason: LogEntry['reason'];
  conversationTitle?: string;
  sender?: string;
  text?: string;
  isGroup?: boolean;
}

/** Runs `scenario` through the production store and handler. Returns one result per step. */
export async function replayScenario(scenario: Scenario): Promise<StepResult[]> {
  const packageNames = new Set(scenario.steps.flatMap((step) => getPost(step)?.packageName ?? []));
  const services = buildServices({
    rules: buildRules(...scenario.rules),
    watchedApps: [...packageNames].map((name) =>
      buildWatchedApp({ packageName: name, label: name }),
    ),
  });
  const { listener, clock } = services;
  const knownEntryIds = new Set<string>();
  const results: StepResult[] = [];
  let runtime = createRuntime(services);

  for (const step of scenario.steps) {
    clock.time = getPost(step)?.postedAt ?? clock.time;
    if (step.restart) runtime = createRuntime(services);

    const notification = step.notification ?? parseSnapshot(step.snapshot);
    if (notification) await listener.emit(notification);

    const replyCalls = listener.replyCalls.splice(0);
    const entry = runtime.store.getState().log.find(({ id }) => !knownEntryIds.has(id));
    if (entry) knownEntryIds.add(entry.id);
    results.push({
      replyCount: replyCalls.length,
      replyText: replyCalls[0]?.text ?? null,
      outcome: entry?.outcome ?? null,
      reason: entry?.reason ?? null,
      ...(notification && {
        conversationTitle: notification.conversationTitle,
        sender: notification.sender,
        text: notification.text,
        isGroup: notification.isGroup,
      }),
    });
  }
  return results;
}

function getPost(step: Step) {
  const post = step.notification ?? step.snapshot;
  return v.is(PostSchema, post) ? post : null;
}
