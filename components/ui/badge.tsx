import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONES, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  const borderColor = colors[tone === 'neutral' ? 'divider' : background];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background], borderColor }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="labelStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
