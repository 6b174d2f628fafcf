import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorRole, MIN_TOUCH_SIZE, RADIUS, SPACING, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { ScalingPressable } from './scaling-pressable';

type ButtonVariant = 'primary' | 'tonal' | 'danger' | 'text';

const ROLES_BY_VARIANT: Record<ButtonVariant, { background?: ColorRole; foreground: ColorRole }> = {
  primary: TONES.solid,
  tonal: TONES.moss,
  danger: TONES.error,
  text: { foreground: 'primary' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', icon, style }: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = ROLES_BY_VARIANT[variant];
  return (
    <ScalingPressable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'primary' && styles.large,
        background ? { backgroundColor: colors[background] } : styles.bare,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={22} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </ScalingPressable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps) {
  return (
    <ScalingPressable aria-label={label} onPress={onPress} style={styles.iconButton}>
      <Icon name={icon} color={color} />
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.xl,
  },
  large: { minHeight: 56 },
  bare: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
});
