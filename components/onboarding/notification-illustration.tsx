import { StyleSheet, View } from 'react-native';

import { Initial } from '@/components/apps/app-avatar';
import { AppText } from '@/components/ui/app-text';
import { Bubble } from '@/components/ui/bubble';
import { Card } from '@/components/ui/card';
import { RADIUS, RAISED_SHADOW, SPACING } from '@/constants/theme';

export function NotificationIllustration() {
  return (
    <Card aria-hidden color="surfaceRaised" style={styles.card}>
      <View style={styles.message}>
        <Initial name="Sam" />
        <View style={styles.text}>
          <AppText variant="bodyStrong">Sam</AppText>
          <AppText variant="small">Are you free?</AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          now
        </AppText>
      </View>
      <Bubble kind="reply" text="In a meeting. I’ll write back at four." />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    marginHorizontal: SPACING.sm,
    marginTop: SPACING.xl,
    marginBottom: SPACING.xl,
    padding: 20,
    borderRadius: RADIUS.lg,
    borderTopStartRadius: RADIUS.xl,
    borderBottomEndRadius: RADIUS.xl,
    boxShadow: RAISED_SHADOW,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
