import { useState } from 'react';

import { WEEKDAY_NAMES } from '@/components/format/rule';
import { formatTime, parseTimeOfDay, toTimeOfDay } from '@/components/format/time';
import { OFFICE_HOURS } from '@/components/templates/templates';
import { AppText } from '@/components/ui/app-text';
import { Chip, ChipRow, ChoiceChips } from '@/components/ui/chip';
import { ControlRow } from '@/components/ui/collapsible';
import { ErrorText } from '@/components/ui/section-text';
import type { Schedule } from '@/engine/model/rule';
import { useServices } from '@/hooks/use-runtime';
import { useTime } from '@/hooks/use-time';

const MODE_OPTIONS: { value: Schedule['mode'] | null; label: string }[] = [
  { value: null, label: 'Any time' },
  { value: 'inside', label: 'During these hours' },
  { value: 'outside', label: 'Outside these hours' },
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

  function toggleWeekday(weekday: number) {
    const otherDays = weekdays.filter((other) => other !== weekday);
    onChange({
      ...schedule,
      weekdays: weekdays.includes(weekday) ? otherDays : [...weekdays, weekday].sort(),
    });
  }

  return (
    <>
      <AppText variant="smallStrong" color="textSecondary">
        Days and hours
      </AppText>
      <ChipRow>
        {WEEKDAY_NAMES.map((name, index) => (
          <Chip
            key={name}
            role="checkbox"
            label={name.slice(0, 3)}
            accessibilityLabel={name}
            isSelected={weekdays.includes(index + 1)}
            onPress={() => toggleWeekday(index + 1)}
          />
        ))}
      </ChipRow>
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
