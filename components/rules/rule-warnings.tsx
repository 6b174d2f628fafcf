import type { PropsWithChildren } from 'react';

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import type { Rule } from '@/engine/model/rule';
import { isAppWatched } from '@/engine/model/watched-app';
import { findShadowingRule } from '@/engine/rules/shadowing';
import { selectIsAppMissing } from '@/hooks/use-app-info';
import { useColors } from '@/hooks/use-colors';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';
import type { AppState } from '@/store/app-state';

export function RuleWarnings({ rule }: { rule: Rule }) {
  const { moveRule } = useActions();
  const shadowingRule = useStoreSelector((state) => findShadowingRule(state.rules, rule));
  const scopeWarning = useStoreSelector((state) => findScopeWarning(state, rule));
  return (
    <>
      {scopeWarning && <Warning message={scopeWarning} />}
      {shadowingRule && (
        <Warning message={`“${shadowingRule.name}” always answers first.`}>
          <Chip
            icon="arrow-upward"
            label="Move up"
            accessibilityLabel={`Move ${rule.name} above ${shadowingRule.name}`}
            onPress={() => moveRule(rule.id, shadowingRule.position - 1)}
          />
        </Warning>
      )}
    </>
  );
}

function findScopeWarning(state: AppState, { appScope, enabled }: Rule): string | null {
  if (appScope.length === 0) return null;
  const missingCount = appScope.filter((name) => selectIsAppMissing(state, name)).length;
  if (missingCount === appScope.length) return 'None of this rule’s apps is on this phone.';
  if (missingCount > 0) return 'Some of this rule’s apps aren’t on this phone.';
  const isAnyWatched = appScope.some((name) => isAppWatched(state.watchedApps, name));
  return enabled && !isAnyWatched ? 'None of this rule’s apps is watched.' : null;
}

function Warning({ message, children }: PropsWithChildren<{ message: string }>) {
  const colors = useColors();
  return (
    <View style={[styles.warning, { backgroundColor: colors.warningContainer }]}>
      <View style={styles.message}>
        <Icon name="warning-amber" size={18} color="warning" />
        <AppText variant="caption" style={styles.text}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  message: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 140,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
