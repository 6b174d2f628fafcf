import { useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';

import { combineDateAndTime, formatDate, formatTime } from '@/components/format/time';
import { Chip, ChipRow } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { TextField } from '@/components/ui/text-field';
import { SAMPLE_SENDER } from '@/constants/sample';
import { SPACING } from '@/constants/theme';
import { findApp } from '@/engine/model/watched-app';
import { useServices, useStoreSelector } from '@/hooks/use-runtime';
import { useTime } from '@/hooks/use-time';

import type { SampleContext } from './sample';

interface SampleControlsProps {
  context: SampleContext;
  onChange: (fields: Partial<SampleContext>) => void;
}

export function SampleControls({ context, onChange }: SampleControlsProps) {
  const { conversationTitle, isGroup, isDoNotDisturbOn } = context;
  return (
    <View style={styles.controls}>
      <TextField
        label="From"
        placeholder={SAMPLE_SENDER}
        value={conversationTitle}
        onChangeText={(value) => onChange({ conversationTitle: value })}
      />
      <ChipRow>
        <AppChip context={context} onChange={onChange} />
        <TimeChips context={context} onChange={onChange} />
        <Chip
          role="checkbox"
          icon="groups"
          label="Group"
          isSelected={isGroup}
          onPress={() => onChange({ isGroup: !isGroup })}
        />
        <Chip
          role="checkbox"
          icon="do-not-disturb-on"
          label="Do Not Disturb"
          isSelected={isDoNotDisturbOn}
          onPress={() => onChange({ isDoNotDisturbOn: !isDoNotDisturbOn })}
        />
      </ChipRow>
    </View>
  );
}

function AppChip({ context, onChange }: SampleControlsProps) {
  const router = useRouter();
  const apps = useStoreSelector((state) => state.watchedApps);
  const [isOpen, setIsOpen] = useState(false);
  const app = findApp(apps, context.packageName);
  if (!app)
    return <Chip icon="apps" label="Choose an app" onPress={() => router.dismissTo('/apps')} />;
  return (
    <>
      <Chip
        hasMenu
        label={app.label}
        accessibilityLabel={`App: ${app.label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Arrives in"
          options={apps.map(({ packageName, label, watched }) => ({
            value: packageName,
            label,
            description: watched ? undefined : 'Not watched',
          }))}
          selectedValue={app.packageName}
          onSelect={(packageName) => onChange({ packageName })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function TimeChips({ context, onChange }: SampleControlsProps) {
  const time = useTime();
  const { dateTimePicker } = useServices();
  const date = new Date(context.time ?? time.now);
  const label =
    context.time === null ? 'Now' : `${formatDate(date, time)}, ${formatTime(date, time)}`;

  async function pickDateAndTime() {
    const pickedDate = await dateTimePicker.pickDate(date);
    const pickedTime = pickedDate && (await dateTimePicker.pickTime(date));
    if (pickedDate && pickedTime)
      onChange({ time: combineDateAndTime(pickedDate, pickedTime).getTime() });
  }

  return (
    <>
      <Chip
        hasMenu
        icon="schedule"
        label={label}
        accessibilityLabel={`Time: ${label}`}
        onPress={pickDateAndTime}
      />
      {context.time !== null && (
        <Chip icon="undo" label="Back to now" onPress={() => onChange({ time: null })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs },
});
