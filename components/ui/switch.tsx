import { I18nManager, Pressable, StyleSheet, View } from 'react-native';

import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export const SWITCH_WIDTH = 52;

/** A right-to-left layout does not mirror `translateX`. */
const DIRECTION = I18nManager.isRTL ? -1 : 1;

/** The drawing alone, for a row that is itself the control. */
export function SwitchTrack({ value }: { value: boolean }) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const trackColors = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: value ? colors.onPrimary : colors.outline,
            transform: [{ translateX: (value ? 22 : 2) * DIRECTION }, { scale: value ? 1 : 2 / 3 }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : 200,
          },
        ]}
      />
    </View>
  );
}

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <SwitchTrack value={value} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  track: {
    justifyContent: 'center',
    width: SWITCH_WIDTH,
    height: 32,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
