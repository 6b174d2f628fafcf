import { Text, type TextProps } from 'react-native';

import { type ColorRole, MAX_FONT_SCALES, TYPOGRAPHY, type TextVariant } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
    />
  );
}
