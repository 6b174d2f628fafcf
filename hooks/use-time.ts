import { createContext, use, useEffect, useState } from 'react';

import { MINUTE_MS } from '@/engine/time';
import type { Clock } from '@/services/types';

import { useServices } from './use-runtime';

export interface DisplayTime {
  /** Epoch milliseconds, at most a minute old. */
  now: number;
  is24Hour: boolean;
}

export const TimeContext = createContext<DisplayTime | null>(null);

export function useTime(): DisplayTime {
  const time = use(TimeContext);
  if (!time) throw new Error('TimeContext has no provider');
  return time;
}

/** The value for `TimeContext`. It is read again each minute and on return to the foreground. */
export function useTickingTime(): DisplayTime {
  const { clock, onForeground } = useServices();
  const [time, setTime] = useState(() => readTime(clock));

  useEffect(() => {
    const updateTime = () => setTime(readTime(clock));
    const interval = setInterval(updateTime, MINUTE_MS);
    const unsubscribe = onForeground(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, onForeground]);

  return time;
}

function readTime(clock: Clock): DisplayTime {
  return { now: clock.now(), is24Hour: clock.uses24HourFormat() };
}
