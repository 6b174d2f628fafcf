import { useState } from 'react';

import { formatTime, parseTimeOfDay, toTimeOfDay } from '@/components/format/time';
import { AppText } from '@/components/ui/app-text';
import { Chip, ChipRow, type Choice, ChoiceChips } from '@/components/ui/chip';
import { ControlRow } from '@/components/ui/collapsible';
import { ErrorText } from '@/components/ui/section-text';
import { OFFICE_HOURS } from '@/constants/office-hours';
import type { Schedule } from '@/engine/model/rule';
import { useServices } from '@/hooks/use-runtime';
import { useTime } from '@/hooks/use-time';

import { WeekdayPicker } from './weekday-picker';

const MODE_OPTIONS: Choice<Schedule['mode'] | null>[] = [
  { value: null, label: 'Any time' },
  { value: 'inside', label: 'During', accessibilityLabel: 'During these hours' },
  { value: 'outside', label: 'Outside', accessibilityLabel: 'Outside these hours' },
];

interface ScheduleFieldProps {
  schedule: Schedule | null;
  onChange: (schedule: Schedule | null) => void;
  error?: string;
}

export function ScheduleField({ schedule, onChange, error }: ScheduleFieldProps) {
  // Outlives "Any time", so that switching back loses no hours.
  const [previousHours, setPreviousHours] = useState(OFFICE_HOURS);

  function changeMode(mode: Schedule['mode'] | null) {
    if (schedule) setPreviousHours(schedule);
    onChange(mode && { ...(schedule ?? previousHours), mode });
  }

  return (
    <ControlRow>
      <ChoiceChips
        options={MODE_OPTIONS}
        selectedValue={schedule?.mode ?? null}
        onSelect={changeMode}
      />
      {schedule && <HoursControls schedule={schedule} onChange={onChange} error={error} />}
    </ControlRow>
  );
}

function HoursControls({ schedule, onChange, error }: ScheduleFieldProps & { schedule: Schedule }) {
  const { weekdays, startTime, endTime } = schedule;

  return (
    <>
      <WeekdayPicker
        weekdays={weekdays}
        onChange={(value) => onChange({ ...schedule, weekdays: value })}
      />
      {error !== undefined && <ErrorText>{error}</ErrorText>}
      <ChipRow>
        <TimeChip
          prefix="From"
          value={startTime}
          onChange={(value) => onChange({ ...schedule, startTime: value })}
        />
        <TimeChip
          prefix="To"
          value={endTime}
          onChange={(value) => onChange({ ...schedule, endTime: value })}
        />
      </ChipRow>
      {endTime <= startTime && (
        <AppText variant="caption" color="textSecondary">
          {endTime === startTime
            ? 'That’s a full 24 hours, starting on each chosen day.'
            : 'The hours start on each chosen day and end on the next.'}
        </AppText>
      )}
    </>
  );
}

interface TimeChipProps {
  prefix: string;
  value: string;
  onChange: (value: string) => void;
}

function TimeChip({ prefix, value, onChange }: TimeChipProps) {
  const time = useTime();
  const { dateTimePicker } = useServices();
  const date = parseTimeOfDay(value);

  async function pickTime() {
    const pickedDate = await dateTimePicker.pickTime(date);
    if (pickedDate) onChange(toTimeOfDay(pickedDate));
  }

  return <Chip icon="schedule" label={`${prefix} ${formatTime(date, time)}`} onPress={pickTime} />;
}
