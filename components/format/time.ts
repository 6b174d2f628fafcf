import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { set } from 'date-fns/set';

import { toMinuteOfDay } from '@/engine/decision/schedule';
import { HOUR_MS, MINUTE_MS } from '@/engine/time';
import type { DisplayTime } from '@/hooks/use-time';

type DateValue = Date | number | string;

export function formatTime(date: DateValue, { is24Hour }: DisplayTime): string {
  return format(date, is24Hour ? 'H:mm' : 'h:mm aaa');
}

/** "Mon 18 Jan", with the year if it is not the current one. */
export function formatDate(date: DateValue, { now }: DisplayTime): string {
  return format(date, isSameYear(date, now) ? 'EEE d MMM' : 'd MMM yyyy');
}

export function formatDay(date: DateValue, time: DisplayTime): string {
  const dayCount = differenceInCalendarDays(time.now, date);
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Yesterday' : formatDate(date, time);
}

/** Completes a sentence such as "Last fired …". */
export function formatAge(isoTime: string, time: DisplayTime): string {
  const ageMs = time.now - Date.parse(isoTime);
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  const dayCount = differenceInCalendarDays(time.now, isoTime);
  if (dayCount === 0) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return dayCount === 1 ? 'yesterday' : formatDate(isoTime, time);
}

/** Converts a schedule's `HH:mm` to a date, on a day that has no daylight-saving change. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return new Date(2001, 0, 1, 0, toMinuteOfDay(timeOfDay));
}

export function toTimeOfDay(date: Date): string {
  return format(date, 'HH:mm');
}

export function combineDateAndTime(date: Date, time: Date): Date {
  return set(date, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}
