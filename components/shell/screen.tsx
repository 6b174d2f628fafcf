import type { PropsWithChildren, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useGoBack } from '@/hooks/use-go-back';

import { WriteFailureNotice } from './storage-notices';

interface ScreenProps extends PropsWithChildren {
  title: string;
  actions?: ReactNode;
}

/** The tab bar below it takes the bottom inset. */
export function TabScreen({ title, actions, children }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.tabHeader}>
        <AppText role="heading" variant="display" style={styles.tabTitle}>
          {title}
        </AppText>
        {actions}
      </View>
      <WriteFailureNotice />
      {children}
    </View>
  );
}

/**
 * A screen with a back arrow. It shrinks above the keyboard, so `footer` stays visible and Android's
 * scroll view brings the focused field back into view.
 */
export function StackScreen(props: ScreenProps & { footer?: ReactNode }) {
  const { title, actions, footer, children } = props;
  const colors = useColors();
  const goBack = useGoBack();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <View
        style={[
          styles.fill,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <View style={styles.stackHeader}>
          <IconButton icon="arrow-back" label="Back" color="text" onPress={goBack} />
          <AppText role="heading" variant="title" style={styles.stackTitle}>
            {title}
          </AppText>
          {actions}
        </View>
        <View style={styles.fill}>{children}</View>
        {footer && (
          <View style={[styles.footer, { borderTopColor: colors.divider }]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tabHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  tabTitle: { flexGrow: 1, paddingStart: SPACING.xs },
  stackTitle: { flexGrow: 1 },
  stackHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 64,
    paddingHorizontal: SPACING.xs,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
});
