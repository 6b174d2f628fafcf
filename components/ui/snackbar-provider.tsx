import { type PropsWithChildren, useEffect, useState } from 'react';

import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RAISED_SHADOW, SPACING } from '@/constants/theme';
import { SnackbarContext } from '@/hooks/use-snackbar';

import { AppText } from './app-text';
import { Card } from './card';

const DURATION_MS = 4000;

/** Clears the tab bar and the floating button. */
const BOTTOM_OFFSET = 164;

export function SnackbarProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  // An object, so that showing the same message again restarts the timeout.
  const [snackbar, setSnackbar] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (!snackbar) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timeout = setTimeout(() => setSnackbar(null), DURATION_MS);
    return () => clearTimeout(timeout);
  }, [snackbar]);

  return (
    <SnackbarContext value={(message) => setSnackbar({ message })}>
      {children}
      {snackbar && (
        <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <Card color="text" style={styles.snackbar}>
            <AppText variant="small" color="background">
              {snackbar.message}
            </AppText>
          </Card>
        </View>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  snackbar: { paddingVertical: SPACING.md, boxShadow: RAISED_SHADOW },
});
