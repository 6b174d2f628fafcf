import { useEffect, useState } from 'react';

import { useStore } from 'zustand';

import { SECOND_MS } from '@/engine/time';

import type { SimulatedPhone } from './simulated-phone';

export function usePhoneTime(phone: SimulatedPhone): number {
  const clockOffsetMs = useStore(phone.store, (state) => state.clockOffsetMs);
  const [realTime, setRealTime] = useState(Date.now);
  useEffect(() => {
    const updateTime = () => setRealTime(Date.now());
    const interval = setInterval(updateTime, 10 * SECOND_MS);
    const unsubscribe = phone.store.subscribe(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [phone]);
  return realTime + clockOffsetMs;
}
