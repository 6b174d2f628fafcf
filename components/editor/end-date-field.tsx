import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import { combineDateAndTime, formatDate, formatTime } from '@/components/format/time';
import { AppText } from '@/components/ui/app-text';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ControlRow } from '@/components/ui/collapsible';
import { isExpired } from '@/engine/decision/schedule';
import { useServices } from '@/hooks/use-runtime';
import { useTime } from '@/hooks/use-time';

interface EndDateFieldProps {
  expiresAt: string | null;
  onChange: (expiresAt: string | null) => void;
}

export function EndDateField({ expiresAt, onChange }: EndDateFieldProps) {
  const time = useTime();
  const { dateTimePicker } = useServices();
  const endDate = expiresAt ? new Date(expiresAt) : addDays(startOfDay(time.now), 1);

  async function pickDate() {
    const today = new Date(time.now);
    const date = await dateTimePicker.pickDate(
      endDate < today ? today : endDate,
      startOfDay(today),
    );
    if (!date) return;
    // Today at 0:00 has passed, so a rule that ends today ends at 23:59.
    const candidate = combineDateAndTime(date, endDate);
    onChange(
      (candidate > today ? candidate : combineDateAndTime(date, endOfDay(date))).toISOString(),
    );
  }

  async function pickTime() {
    const pickedTime = await dateTimePicker.pickTime(endDate);
    if (pickedTime) onChange(combineDateAndTime(endDate, pickedTime).toISOString());
  }

  if (!expiresAt) {
    return (
      <ControlRow>
        <ChipRow>
          <Chip icon="event" label="Set an end date" onPress={pickDate} />
        </ChipRow>
      </ControlRow>
    );
  }
  const dateLabel = formatDate(endDate, time);
  const timeLabel = formatTime(endDate, time);
  return (
    <ControlRow>
      <AppText variant="smallStrong" color="textSecondary">
        {isExpired(expiresAt, time.now) ? 'Stopped replying on' : 'Stops replying on'}
      </AppText>
      <ChipRow>
        <Chip
          icon="event"
          label={dateLabel}
          accessibilityLabel={`End date: ${dateLabel}`}
          onPress={pickDate}
        />
        <Chip
          icon="schedule"
          label={timeLabel}
          accessibilityLabel={`End time: ${timeLabel}`}
          onPress={pickTime}
        />
        <Chip
          icon="close"
          label="Never"
          accessibilityLabel="Remove the end date"
          onPress={() => onChange(null)}
        />
      </ChipRow>
    </ControlRow>
  );
}
