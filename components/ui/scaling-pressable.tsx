import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.95;
const TIMING = { duration: 150 };

interface ScalingPressableProps extends PressableProps {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

export function ScalingPressable({ style, role = 'button', ...props }: ScalingPressableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      {...props}
      role={role}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, TIMING))}
      onPressOut={() => scale.set(withTiming(1, TIMING))}
      style={[style, scaleStyle]}
    />
  );
}
