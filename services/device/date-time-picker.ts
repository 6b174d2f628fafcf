import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { Clock, DateTimePicker } from '../types';

type PickerOptions = Parameters<typeof DateTimePickerAndroid.open>[0];

export function createDateTimePicker(clock: Clock): DateTimePicker {
  return {
    pickDate: (value, minimumDate) => openPicker({ mode: 'date', value, minimumDate }),
    pickTime: (value) => openPicker({ mode: 'time', value, is24Hour: clock.uses24HourFormat() }),
  };
}

function openPicker(options: PickerOptions): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}
