import { ScrollView, StyleSheet } from 'react-native';

import { type ErrorBoundaryProps, router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const colors = useColors();

  function returnToRules() {
    // `retry` alone renders the same route again if a link opened it.
    router.replace('/');
    void retry();
  }

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.center}
    >
      <EmptyState
        isCompact
        icon="priority-high"
        title="Something went wrong"
        message="This screen couldn’t be shown. Your saved rules and settings haven’t changed."
      >
        <Button label="Back to Awaynote" onPress={returnToRules} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  center: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: 2 * SPACING.xxl,
  },
});
