import type { PropsWithChildren } from 'react';

import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface EmptyStateProps extends PropsWithChildren {
  /** Drawn in the reply bubble of the illustration. */
  icon: IconName;
  title: string;
  message: string;
  /** Set where other content shares the screen. */
  isCompact?: boolean;
}

export function EmptyState({ icon, title, message, isCompact, children }: EmptyStateProps) {
  const colors = useColors();
  const incomingColors = { backgroundColor: colors.surfaceRaised, borderColor: colors.divider };
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <View style={styles.illustration}>
        <View style={[styles.shape, { backgroundColor: colors.secondaryContainer }]} />
        <View style={[styles.bubble, styles.incoming, incomingColors]}>
          <Icon name="more-horiz" size={30} />
        </View>
        <View style={[styles.bubble, styles.reply, { backgroundColor: colors.primary }]}>
          <Icon name={icon} size={20} color="onPrimary" />
        </View>
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="small" color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, paddingTop: 96 },
  compact: { paddingTop: SPACING.xl },
  illustration: { alignItems: 'center', width: 172, height: 132, marginBottom: SPACING.xs },
  shape: {
    width: 140,
    height: 132,
    borderTopLeftRadius: 78,
    borderTopRightRadius: 58,
    borderBottomRightRadius: 74,
    borderBottomLeftRadius: 54,
  },
  bubble: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: 92,
    height: 36,
    borderRadius: RADIUS.md,
  },
  incoming: { top: 26, left: 0, borderWidth: 1, borderBottomLeftRadius: RADIUS.xs },
  reply: { top: 70, right: 0, borderBottomRightRadius: RADIUS.xs },
  text: { maxWidth: 290, textAlign: 'center' },
  action: { maxWidth: '100%', marginTop: SPACING.sm },
});
