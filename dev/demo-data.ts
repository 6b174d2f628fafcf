import { OFFICE_HOURS } from '@/constants/office-hours';
import { MAX_LOG_ENTRY_COUNT, MAX_RULE_COUNT } from '@/engine/limits';
import { getConversationKey } from '@/engine/model/incoming-notification';
import type { LogEntry } from '@/engine/model/log-entry';
import { DEFAULT_SETTINGS } from '@/engine/model/settings';
import { MINUTE_MS, toIsoString } from '@/engine/time';
import type { InstalledApp } from '@/services/types';
import type { StoredData } from '@/store/app-state';
import { buildLogEntry, buildRules, buildWatchedApp } from '@/test/builders';

export const WHATSAPP = { packageName: 'com.whatsapp', label: 'WhatsApp' };
const SIGNAL = { packageName: 'org.thoughtcrime.securesms', label: 'Signal' };
const TELEGRAM = { packageName: 'org.telegram.messenger', label: 'Telegram' };
const MESSAGES = { packageName: 'com.google.android.apps.messaging', label: 'Messages' };

export const CHAT_APPS = [WHATSAPP, SIGNAL, TELEGRAM, MESSAGES];

export const INSTALLED_APPS = [
  ...CHAT_APPS,
  { packageName: 'io.element.android.x', label: 'Element' },
  { packageName: 'com.example.calendar', label: 'Calendar' },
  { packageName: 'com.example.camera', label: 'Camera' },
  { packageName: 'com.example.marketplace', label: 'Marketplace' },
];

export function createDemoData(now: number): StoredData {
  const getTime = (minutesAgo: number) => toIsoString(now - minutesAgo * MINUTE_MS);
  const createEntry = (
    minutesAgo: number,
    app: InstalledApp,
    title: string,
    fields: Partial<LogEntry>,
  ) =>
    buildLogEntry({
      id: `demo-${minutesAgo}`,
      at: getTime(minutesAgo),
      packageName: app.packageName,
      conversationKey: getConversationKey({
        packageName: app.packageName,
        conversationTitle: title,
      }),
      title,
      ...fields,
    });
  const pricesReply = 'Loaves are £4.50, pastries £2.80.';
  const awayReply = 'Away from my phone. Call if it’s urgent.';
  const replied = { outcome: 'replied', reason: null } as const;

  return {
    settings: { ...DEFAULT_SETTINGS, onboardingDone: true },
    cooldowns: [],
    watchedApps: CHAT_APPS.map((app) => buildWatchedApp({ ...app, watched: app !== MESSAGES })),
    rules: buildRules(
      {
        name: 'Prices',
        trigger: 'how much',
        reply: pricesReply,
        lastFiredAt: getTime(2),
        fireCount: 14,
      },
      { name: 'Meetings', trigger: 'meeting', reply: 'In a meeting. I’ll write back at four.' },
      {
        name: 'Checking in',
        matchType: 'fuzzy',
        trigger: 'are you there',
        reply: awayReply,
        lastFiredAt: getTime(1040),
        fireCount: 3,
      },
      {
        name: 'Out of hours',
        matchType: 'all',
        reply: 'Hi {first_name}, we’re closed now. I’ll answer in the morning.',
        schedule: {
          mode: 'outside',
          ...OFFICE_HOURS,
        },
        conversationFilter: { mode: 'denylist', titles: ['Mum', 'Dad'] },
        enabled: false,
      },
    ),
    log: [
      createEntry(2, WHATSAPP, 'Mira Holt', {
        ...replied,
        preview: 'Hi! How much is the sourdough?',
        replyPreview: pricesReply,
        ruleId: 'rule-1',
      }),
      createEntry(14, SIGNAL, 'Ivo Marsh', {
        preview: 'and how much for two?',
        reason: 'cooldown',
        ruleId: 'rule-1',
      }),
      createEntry(89, WHATSAPP, 'Five-a-side', {
        preview: 'Team meeting before kick-off',
        reason: 'group',
        ruleId: 'rule-2',
      }),
      createEntry(167, TELEGRAM, 'Noor', {
        preview: 'how much is delivery',
        outcome: 'failed',
        reason: 'sendError',
        ruleId: 'rule-1',
      }),
      createEntry(1040, SIGNAL, 'Dad', {
        ...replied,
        preview: 'are u there',
        replyPreview: awayReply,
        ruleId: 'rule-3',
      }),
      createEntry(1230, WHATSAPP, 'Leo Park', { preview: 'Thanks, see you then' }),
      createEntry(1300, MESSAGES, '', { preview: null, reason: 'notWatched' }),
    ],
  };
}

/** The demo data, repeated up to the limits on rules and log entries. */
export function createLargeData(now: number): StoredData {
  const data = createDemoData(now);
  const repeatItems = <Item>(items: Item[], count: number) =>
    Array.from({ length: count }, () => items)
      .flat()
      .slice(0, count);
  return {
    ...data,
    rules: repeatItems(data.rules, MAX_RULE_COUNT).map((rule, index) => ({
      ...rule,
      id: `rule-${index + 1}`,
      position: index + 1,
      name: `${rule.name} ${index + 1}`,
      trigger: rule.trigger && `${rule.trigger} #${index + 1}.`,
    })),
    log: repeatItems(data.log, MAX_LOG_ENTRY_COUNT).map((entry, index) => ({
      ...entry,
      id: `demo-${index}`,
      at: toIsoString(now - index * 4 * MINUTE_MS),
    })),
  };
}
