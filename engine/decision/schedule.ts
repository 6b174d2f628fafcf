import type { Schedule } from '../model/rule';

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Compares local wall-clock time, so the hours hold across daylight-saving changes. */
export function isScheduleActive(schedule: Schedule, now: number): boolean {
  return isInsideHours(schedule, new Date(now)) === (schedule.mode === 'inside');
}

function isInsideHours({ weekdays, startTime, endTime }: Schedule, date: Date): boolean {
  const minute = date.getHours() * 60 + date.getMinutes();
  const startMinute = toMinuteOfDay(startTime);
  const endMinute = toMinuteOfDay(endTime);
  const weekday = date.getDay() || 7;
  const hasStartedToday = weekdays.includes(weekday) && minute >= startMinute;
  if (startMinute < endMinute) return hasStartedToday && minute < endMinute;

  // An overnight or 24-hour range belongs to the weekday on which it starts.
  const previousWeekday = weekday - 1 || 7;
  return hasStartedToday || (weekdays.includes(previousWeekday) && minute < endMinute);
}

export function isExpired(expiresAt: string | null, now: number): boolean {
  return expiresAt !== null && now >= Date.parse(expiresAt);
}
