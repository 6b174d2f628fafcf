import type { IncomingNotification } from '@/engine/model/incoming-notification';
import type { LogEntry } from '@/engine/model/log-entry';
import { type Rule, createRuleDraft } from '@/engine/model/rule';
import { DEFAULT_SETTINGS, type Settings } from '@/engine/model/settings';
import type { WatchedApp } from '@/engine/model/watched-app';
import { createRule } from '@/engine/rules/rule-list';
import { toIsoString } from '@/engine/time';
import type { StoredData } from '@/store/app-state';

import { FakeServices, SAMPLE_TIME } from './fakes/fake-services';

export const CHAT_APP = { packageName: 'com.example.chat', label: 'Chat' };

/** Without overrides, returns the sample event. */
export function buildNotification(
  fields: Partial<IncomingNotification> = {},
): IncomingNotification {
  return {
    packageName: CHAT_APP.packageName,
    key: '0|com.example.chat|42',
    conversationTitle: 'Sam R',
    sender: 'Sam R',
    text: 'are you free?',
    isGroup: false,
    hasRemoteInput: true,
    isSelf: false,
    postedAt: SAMPLE_TIME,
    ...fields,
  };
}

export function buildRule(fields: Partial<Rule> = {}, position = 1): Rule {
  const draft = createRuleDraft({ name: `Rule ${position}`, reply: `Reply ${position}` });
  return { ...createRule(draft, `rule-${position}`, SAMPLE_TIME), position, ...fields };
}

export function buildRules(...fieldsList: Partial<Rule>[]): Rule[] {
  return fieldsList.map((fields, index) => buildRule(fields, index + 1));
}

export function buildWatchedApp(fields: Partial<WatchedApp> = {}): WatchedApp {
  return { ...CHAT_APP, watched: true, firstSeenAt: toIsoString(SAMPLE_TIME), ...fields };
}

export function buildLogEntry(fields: Partial<LogEntry> = {}): LogEntry {
  return {
    id: 'entry-1',
    at: toIsoString(SAMPLE_TIME),
    packageName: CHAT_APP.packageName,
    conversationKey: 'com.example.chat|Sam R',
    title: 'Sam R',
    preview: 'are you free?',
    outcome: 'skipped',
    reason: 'noMatch',
    ruleId: null,
    ...fields,
  };
}

export type SeedData = Partial<Omit<StoredData, 'settings'>> & { settings?: Partial<Settings> };

/** Returns a phone that is past onboarding, with access granted and `CHAT_APP` watched. */
export function buildServices(data: SeedData = {}): FakeServices {
  const services = new FakeServices();
  services.storage.seed({
    watchedApps: [buildWatchedApp()],
    ...data,
    settings: { ...DEFAULT_SETTINGS, onboardingDone: true, ...data.settings },
  });
  return services;
}

/** Delivers a message that is sent and posted at the fake clock's current time. */
export function receiveMessage(services: FakeServices, fields: Partial<IncomingNotification> = {}) {
  return services.listener.emit(buildNotification({ postedAt: services.clock.now(), ...fields }));
}

export function getReplyTexts(services: FakeServices): string[] {
  return services.listener.replyCalls.map((call) => call.text);
}
