import { AppState, Linking } from 'react-native';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { getCalendars } from 'expo-localization';

import {
  appDirectory,
  createNotificationListener,
  quickSettingsTile,
} from '@/modules/notification-listener';

import type { Clock, HapticEvent, Services } from '../types';
import { createDateTimePicker } from './date-time-picker';
import { fileTransfer } from './file-transfer';

/** These effects need no VIBRATE permission, and exist on every supported Android version. */
const HAPTIC_BY_EVENT: Record<HapticEvent, AndroidHaptics> = {
  pickup: AndroidHaptics.Long_Press,
  drop: AndroidHaptics.Clock_Tick,
  save: AndroidHaptics.Context_Click,
};

const clock: Clock = {
  now: () => Date.now(),
  getElapsedMs: () => performance.now(),
  uses24HourFormat: () => getCalendars()[0].uses24hourClock ?? true,
};

export function createDeviceServices(): Services {
  return {
    listener: createNotificationListener(),
    appDirectory,
    tile: quickSettingsTile,
    storage: AsyncStorage,
    fileTransfer,
    clock,
    dateTimePicker: createDateTimePicker(clock),
    createId: randomUUID,
    playHaptic(event) {
      // A missing haptic effect must not fail the action that it accompanies.
      performAndroidHapticsAsync(HAPTIC_BY_EVENT[event]).catch(() => undefined);
    },
    async copyText(text) {
      await setStringAsync(text);
    },
    openAppInfo: () => Linking.openSettings(),
    onForeground(handler) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') handler();
      });
      return () => subscription.remove();
    },
  };
}
