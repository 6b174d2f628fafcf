import type { PropsWithChildren } from 'react';

import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { RowPressable } from './row-pressable';

interface BannerProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  /** Makes the whole banner a button. Use `children` instead for several actions. */
  onPress?: () => void;
}

export function Banner({ icon, title, message, onPress, children }: BannerProps) {
  const colors = useColors();
  const content = (
    <>
      <Icon name={icon} color="warning" />
      <View style={styles.text}>
        <AppText variant="smallStrong">{title}</AppText>
        <AppText variant="caption">{message}</AppText>
        {children}
      </View>
    </>
  );
  return (
    <View style={[styles.banner, { backgroundColor: colors.warningContainer }]}>
      {onPress ? (
        <RowPressable aria-label={`${title}. ${message}`} onPress={onPress} style={styles.row}>
          {content}
          <Icon name="chevron-right" color="text" />
        </RowPressable>
      ) : (
        <View
          collapsable={false}
          role="alert"
          aria-live="polite"
          style={[styles.row, styles.topAligned]}
        >
          {content}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.md, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
    paddingVertical: SPACING.md,
  },
  topAligned: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
