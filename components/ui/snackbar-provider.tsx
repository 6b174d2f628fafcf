import { type PropsWithChildren, useEffect, useState } from 'react';

import { AccessibilityInfo, StyleSheet } from 'react-native';

import { usePathname } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RAISED_SHADOW, SPACING } from '@/constants/theme';
import { SnackbarContext } from '@/hooks/use-snackbar';

import { AppText } from './app-text';
import { Card } from './card';

const DURATION_MS = 4000;

/** Clears the tab bar or a screen's footer. On the Rules tab it also clears the floating button. */
const BOTTOM_OFFSET = 96;
const RULES_TAB_BOTTOM_OFFSET = 164;

export function SnackbarProvider({ children }: PropsWithChildren) {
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
      {snackbar && <Snackbar message={snackbar.message} />}
    </SnackbarContext>
  );
}

function Snackbar({ message }: { message: string }) {
  const insets = useSafeAreaInsets();
  const offset = usePathname() === '/' ? RULES_TAB_BOTTOM_OFFSET : BOTTOM_OFFSET;
  return (
    <Card color="text" style={[styles.snackbar, { bottom: insets.bottom + offset }]}>
      <AppText variant="small" color="background">
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    paddingVertical: 14,
    boxShadow: RAISED_SHADOW,
    pointerEvents: 'none',
  },
});
