import { memo } from 'react';

import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';

import { describeMatchType, describeTriggers } from '@/components/format/rule';
import { formatAge } from '@/components/format/time';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Bubble } from '@/components/ui/bubble';
import { Icon } from '@/components/ui/icon';
import { RowPressable } from '@/components/ui/row-pressable';
import { SWITCH_WIDTH, Switch } from '@/components/ui/switch';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import type { Rule } from '@/engine/model/rule';
import { useColors } from '@/hooks/use-colors';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';
import { useSnackbar } from '@/hooks/use-snackbar';
import { useTime } from '@/hooks/use-time';

import { RuleWarnings } from './rule-warnings';
import { useConditionSummary } from './use-condition-summary';

interface RuleCardProps {
  rule: Rule;
  /** Absent outside manual sort. */
  startDrag?: (index: number) => void;
}

export const RuleCard = memo(function RuleCard({ rule, startDrag }: RuleCardProps) {
  const colors = useColors();
  const router = useRouter();
  const time = useTime();
  const showSnackbar = useSnackbar();
  const { setRuleEnabled, moveRule } = useActions();
  const isLast = useStoreSelector((state) => state.rules.length === rule.position);
  const conditions = useConditionSummary(rule);

  const index = rule.position - 1;
  const startRuleDrag = startDrag && (() => startDrag(index));
  const lastFired = rule.lastFiredAt
    ? `Last fired ${formatAge(rule.lastFiredAt, time)}`
    : 'Never fired';
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(isLast ? [] : [{ name: 'moveDown', label: 'Move down' }]),
  ];
  const spokenParts = [
    rule.name,
    `${describeMatchType(rule)}: ${describeTriggers(rule)}`,
    `Reply: ${rule.reply}`,
    conditions,
    lastFired,
  ];

  function handleMoveAction({ nativeEvent }: AccessibilityActionEvent) {
    if (!moveActions.some((action) => action.name === nativeEvent.actionName)) return;
    const targetIndex = index + (nativeEvent.actionName === 'moveUp' ? -1 : 1);
    void moveRule(rule.id, targetIndex);
    showSnackbar(`“${rule.name}” is now rule ${targetIndex + 1}`);
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <RowPressable
        aria-label={spokenParts.filter(Boolean).join('. ')}
        accessibilityHint="Opens the rule"
        accessibilityActions={startRuleDrag && moveActions}
        onAccessibilityAction={handleMoveAction}
        onPress={() => router.navigate(`/rule/${rule.id}`)}
        onLongPress={startRuleDrag}
        style={styles.content}
      >
        <AppText variant="heading" style={[styles.name, startRuleDrag && styles.nameAfterHandle]}>
          {rule.name}
        </AppText>
        <Bubble kind="incoming" text={describeTriggers(rule)} maxLineCount={2} />
        <Bubble kind="reply" text={rule.reply} maxLineCount={3} />
        {conditions !== '' && (
          <View style={styles.conditions}>
            <Icon name="tune" size={16} color="secondary" />
            <AppText variant="caption" color="secondary" style={styles.conditionText}>
              {conditions}
            </AppText>
          </View>
        )}
        <View style={styles.footer}>
          <Badge tone="clay" label={describeMatchType(rule)} />
          <AppText variant="caption" color="textSecondary">
            {lastFired}
          </AppText>
        </View>
      </RowPressable>
      {startRuleDrag && (
        <View
          testID={`drag-handle-${rule.name}`}
          onStartShouldSetResponder={() => true}
          onResponderGrant={startRuleDrag}
          style={styles.handle}
        >
          <Icon name="drag-indicator" size={20} />
        </View>
      )}
      <View style={styles.switch}>
        <Switch
          key={rule.id}
          label={`${rule.name} enabled`}
          value={rule.enabled}
          onChange={(enabled) => setRuleEnabled(rule.id, enabled)}
        />
      </View>
      <RuleWarnings rule={rule} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.md, overflow: 'hidden' },
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.md },
  name: { marginEnd: SWITCH_WIDTH + SPACING.md, marginVertical: 2 },
  nameAfterHandle: { marginStart: 22 },
  conditions: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  conditionText: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  handle: {
    position: 'absolute',
    top: 6,
    start: 0,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingStart: 11,
  },
  switch: { position: 'absolute', top: 6, end: SPACING.lg },
});
