import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '@/hooks/use-colors';

/** A hexadecimal alpha of 8%. */
const PRESSED_ALPHA = '14';

interface RowPressableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Darkens while pressed. Rows and cards use it, since they are too wide to scale. */
export function RowPressable({ style, role = 'button', ...props }: RowPressableProps) {
  const colors = useColors();
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors.text + PRESSED_ALPHA }]}
    />
  );
}
