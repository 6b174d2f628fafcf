import type { PropsWithChildren } from 'react';

import { StyleSheet, View } from 'react-native';

import { type Colors, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { ScalingPressable } from './scaling-pressable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  hasMenu?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

export function Chip(props: ChipProps) {
  const { label, onPress, accessibilityLabel, icon, hasMenu, role = 'button', isSelected } = props;
  const colors = useColors();
  const foreground = isSelected ? 'onPrimary' : 'text';
  return (
    <ScalingPressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, getSelectionColors(colors, isSelected)]}>
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <AppText variant="smallStrong" color={foreground} style={styles.label}>
          {label}
        </AppText>
        {hasMenu && <Icon name="arrow-drop-down" size={20} color={foreground} />}
      </View>
    </ScalingPressable>
  );
}

export function getSelectionColors(colors: Colors, isSelected = false) {
  return isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
}

export function ChipRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

export interface Choice<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface ChoiceChipsProps<Value> {
  options: Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceChips<Value>({ options, selectedValue, onSelect }: ChoiceChipsProps<Value>) {
  return (
    <View collapsable={false} role="radiogroup" style={styles.row}>
      {options.map(({ value, label, accessibilityLabel }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          accessibilityLabel={accessibilityLabel}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 36,
    paddingHorizontal: 11,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
