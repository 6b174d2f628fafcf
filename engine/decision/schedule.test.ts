import type { Schedule } from '../model/rule';
import { isScheduleActive } from './schedule';

/** January 2024 starts on a Monday, so its days 1 to 7 are the weekday numbers. */
function isActiveAt(schedule: Schedule, weekday: number, time: string): boolean {
  return isScheduleActive(schedule, new Date(`2024-01-0${weekday}T${time}`).getTime());
}

describe.each<[string, Omit<Schedule, 'mode'>, [number, string, boolean][]]>([
  [
    'a range within a day',
    { weekdays: [1], startTime: '09:00', endTime: '17:00' },
    [
      [1, '08:59', false],
      [1, '09:00', true],
      [1, '16:59', true],
      [1, '17:00', false],
      [2, '12:00', false],
    ],
  ],
  [
    'an overnight range from Sunday',
    { weekdays: [7], startTime: '22:00', endTime: '07:00' },
    [
      [7, '06:00', false],
      [7, '22:00', true],
      [1, '06:59', true],
      [1, '07:00', false],
      [1, '23:00', false],
    ],
  ],
  [
    'a 24-hour range',
    { weekdays: [3], startTime: '09:00', endTime: '09:00' },
    [
      [3, '08:59', false],
      [3, '09:00', true],
      [4, '08:59', true],
      [4, '09:00', false],
    ],
  ],
])('%s', (_description, hours, cases) => {
  it.each(cases)('on weekday %d at %s is inside: %s', (weekday, time, isInside) => {
    expect({
      inside: isActiveAt({ ...hours, mode: 'inside' }, weekday, time),
      outside: isActiveAt({ ...hours, mode: 'outside' }, weekday, time),
    }).toEqual({ inside: isInside, outside: !isInside });
  });
});
