import type { IconName } from '@/components/ui/icon';
import { isExpired } from '@/engine/decision/schedule';
import {
  type ConversationFilter,
  type MatchType,
  type RuleDraft,
  type Schedule,
} from '@/engine/model/rule';
import type { DisplayTime } from '@/hooks/use-time';

import { summarizeList } from './text';
import { formatDate, formatTime, parseTimeOfDay } from './time';

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

interface MatchTypeText {
  /** Completes "When a message …". */
  option: string;
  badge: string;
  icon: IconName;
}

export const MATCH_TYPE_TEXT: Record<MatchType, MatchTypeText> = {
  contains: { option: 'Contains', badge: 'Contains', icon: 'search' },
  exact: { option: 'Is exactly', badge: 'Exact', icon: 'drag-handle' },
  startsWith: { option: 'Starts with', badge: 'Starts with', icon: 'start' },
  fuzzy: { option: 'Is similar to', badge: 'Similar', icon: 'compare-arrows' },
  regex: { option: 'Matches a pattern (regex)', badge: 'Pattern', icon: 'code' },
  all: { option: 'Says anything at all', badge: 'All messages', icon: 'all-inclusive' },
};

export function describeMatchType({ matchType, threshold }: RuleDraft): string {
  const { badge } = MATCH_TYPE_TEXT[matchType];
  return matchType === 'fuzzy' ? `${badge} · ${threshold}%` : badge;
}

export function describeTriggers({ matchType, trigger, extraTriggers }: RuleDraft): string {
  return matchType === 'all' ? 'Any message' : [trigger, ...extraTriggers].join(' / ');
}

export function describeFilter({ mode, titles }: ConversationFilter): string {
  const names =
    summarizeList(
      titles.filter((title) => title.trim()),
      2,
    ) || 'chats you list';
  return `${mode === 'allowlist' ? 'Only' : 'Except'} ${names}`;
}

/** The conditions on time and repetition that `rule` sets, each in a few words. */
export function describeTiming(rule: RuleDraft, time: DisplayTime): string[] {
  return [
    rule.schedule && describeSchedule(rule.schedule, time),
    rule.expiresAt && describeExpiry(rule.expiresAt, time),
    rule.requiresDoNotDisturb && 'During Do Not Disturb',
    rule.replyOnce && 'Once per chat',
  ].filter((text) => typeof text === 'string');
}

function describeSchedule({ mode, weekdays, startTime, endTime }: Schedule, time: DisplayTime) {
  const [start, end] = [startTime, endTime].map((value) => formatTime(parseTimeOfDay(value), time));
  const isAllDay = startTime === '00:00' && endTime === '00:00';
  const hours = isAllDay ? 'all day' : `${start}–${end}`;
  return [mode === 'outside' ? 'Outside' : 'During', describeWeekdays(weekdays), hours]
    .filter(Boolean)
    .join(' ');
}

/** "Mon–Fri" or "Mon, Wed, Sat". Empty for the whole week. */
function describeWeekdays(weekdays: number[]): string {
  if (weekdays.length === WEEKDAY_NAMES.length) return '';
  const runs: string[][] = [];
  WEEKDAY_NAMES.forEach((name, index) => {
    if (!weekdays.includes(index + 1)) return;
    if (!weekdays.includes(index)) runs.push([]);
    runs.at(-1)?.push(name.slice(0, 3));
  });
  return runs
    .map((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.join(', ')))
    .join(', ');
}

function describeExpiry(expiresAt: string, time: DisplayTime): string {
  const date = `${formatDate(expiresAt, time)}, ${formatTime(expiresAt, time)}`;
  return `${isExpired(expiresAt, time.now) ? 'Ended' : 'Until'} ${date}`;
}
