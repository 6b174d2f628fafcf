import type { Schedule } from '@/engine/model/rule';

/** The hours with which a new schedule starts. */
export const OFFICE_HOURS: Omit<Schedule, 'mode'> = {
  weekdays: [1, 2, 3, 4, 5],
  startTime: '09:00',
  endTime: '17:00',
};
