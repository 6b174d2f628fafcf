import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="overline" color="primary" style={styles.label}>
      {children}
    </AppText>
  );
}

export function Footnote({ children }: { children: string }) {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.footnote}>
      {children}
    </AppText>
  );
}

export function ErrorText({ children }: { children: string }) {
  return (
    <AppText
      role="alert"
      accessibilityLiveRegion="polite"
      variant="caption"
      color="error"
      style={styles.error}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: SPACING.xl, paddingBottom: SPACING.md, paddingHorizontal: SPACING.xs },
  footnote: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs },
  error: { paddingHorizontal: SPACING.xs },
});
