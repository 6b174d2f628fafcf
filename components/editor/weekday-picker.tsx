import { StyleSheet, View } from 'react-native';

import { WEEKDAY_NAMES } from '@/components/format/rule';
import { AppText } from '@/components/ui/app-text';
import { getSelectionColors } from '@/components/ui/chip';
import { ScalingPressable } from '@/components/ui/scaling-pressable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface WeekdayPickerProps {
  /** Monday is 1. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  const colors = useColors();
  return (
    <View style={styles.week}>
      {WEEKDAY_NAMES.map((name, index) => {
        const weekday = index + 1;
        const isSelected = weekdays.includes(weekday);
        const otherDays = weekdays.filter((other) => other !== weekday);
        return (
          <ScalingPressable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? otherDays : [...otherDays, weekday].sort())}
            style={styles.target}
          >
            <View style={[styles.day, getSelectionColors(colors, isSelected)]}>
              <AppText variant="smallStrong" color={isSelected ? 'onPrimary' : 'text'}>
                {name.slice(0, 2)}
              </AppText>
            </View>
          </ScalingPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin fits seven touch targets on one line of a 390 dp screen.
  week: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
