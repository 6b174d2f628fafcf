import type { PropsWithChildren, ReactNode } from 'react';

import { ScrollView, StyleSheet, View } from 'react-native';

import { SafeAreaView } from 'react-native-safe-area-context';

import { WriteFailureNotice } from '@/components/shell/storage-notices';
import { AppText } from '@/components/ui/app-text';
import { Button, IconButton } from '@/components/ui/button';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useGoBack } from '@/hooks/use-go-back';
import { useActions } from '@/hooks/use-runtime';

const STEP_NUMBERS = [1, 2, 3];

interface OnboardingStepProps extends PropsWithChildren {
  stepNumber: number;
  title: string;
  description: string;
  /** Shown above the title. */
  hero?: ReactNode;
  footer: ReactNode;
}

export function OnboardingStep(props: OnboardingStepProps) {
  const { stepNumber, title, description, hero, footer, children } = props;
  const colors = useColors();
  const goBack = useGoBack();
  const { endOnboarding } = useActions();
  return (
    <View style={styles.page}>
      <View style={[styles.topShape, { backgroundColor: colors.secondaryContainer }]} />
      {hero && <View style={[styles.sideShape, { backgroundColor: colors.primaryContainer }]} />}
      <SafeAreaView style={styles.page}>
        <View style={[styles.topBar, stepNumber > 1 && styles.topBarWithBack]}>
          {stepNumber > 1 && (
            <IconButton icon="arrow-back" label="Back" color="text" onPress={goBack} />
          )}
          <View
            accessible
            role="progressbar"
            aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
            style={styles.progress}
          >
            {STEP_NUMBERS.map((number) => (
              <View
                key={number}
                style={[
                  styles.segment,
                  { backgroundColor: number <= stepNumber ? colors.primary : colors.divider },
                ]}
              />
            ))}
          </View>
          <Button variant="text" label="Skip" onPress={() => endOnboarding({ isSkipped: true })} />
        </View>
        <WriteFailureNotice />
        <ScrollView contentContainerStyle={styles.content}>
          {hero}
          <View style={styles.introduction}>
            <AppText role="heading" variant="display">
              {title}
            </AppText>
            <AppText color="textSecondary">{description}</AppText>
          </View>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  topShape: {
    position: 'absolute',
    top: 56,
    end: -110,
    width: 300,
    height: 270,
    borderTopLeftRadius: 170,
    borderTopRightRadius: 120,
    borderBottomRightRadius: 130,
    borderBottomLeftRadius: 150,
  },
  sideShape: {
    position: 'absolute',
    top: 180,
    start: -110,
    width: 250,
    height: 230,
    borderRadius: 115,
    opacity: 0.45,
  },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.xl,
    paddingEnd: SPACING.md,
    paddingTop: SPACING.xs,
  },
  topBarWithBack: { paddingStart: SPACING.sm },
  progress: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: { width: 44, height: 5, borderRadius: RADIUS.pill },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
  introduction: { gap: SPACING.sm },
  footer: { gap: SPACING.md, padding: SPACING.xl, paddingTop: SPACING.md },
});
