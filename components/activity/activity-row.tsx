import { memo } from 'react';

import { StyleSheet, View } from 'react-native';

import { AppAvatar } from '@/components/apps/app-avatar';
import { REASON_TEXT } from '@/components/format/reason';
import { joinParts } from '@/components/format/text';
import { formatTime } from '@/components/format/time';
import { AppText } from '@/components/ui/app-text';
import { RowPressable } from '@/components/ui/row-pressable';
import { SPACING } from '@/constants/theme';
import { isUnwatchedEntry } from '@/engine/activity-log';
import type { LogEntry } from '@/engine/model/log-entry';
import { useAppLabel } from '@/hooks/use-app-info';
import { useTime } from '@/hooks/use-time';

import { OUTCOME_BADGES, OutcomeBadge } from './outcome-badge';
import { useRuleName } from './use-rule-name';

interface ActivityRowProps {
  entry: LogEntry;
  onPress: (entry: LogEntry) => void;
}

export const ActivityRow = memo(function ActivityRow({ entry, onPress }: ActivityRowProps) {
  const time = useTime();
  const appLabel = useAppLabel(entry.packageName);
  const ruleName = useRuleName(entry.ruleId);

  const title = entry.title || appLabel;
  const clockTime = formatTime(entry.at, time);
  const details = joinParts([
    !isUnwatchedEntry(entry) && appLabel,
    entry.reason && REASON_TEXT[entry.reason].label,
    ruleName,
    entry.timedOutRuleIds && 'A pattern timed out',
  ]);
  const spokenParts = [
    title,
    clockTime,
    entry.preview,
    OUTCOME_BADGES[entry.outcome].label,
    details,
  ];

  return (
    <RowPressable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      accessibilityHint="Shows why"
      onPress={() => onPress(entry)}
      style={styles.row}
    >
      <AppAvatar packageName={entry.packageName} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {clockTime}
          </AppText>
        </View>
        <AppText variant="small" color={entry.preview === null ? 'textSecondary' : 'text'}>
          {entry.preview?.replace(/\s+/g, ' ') ?? 'Message not saved'}
        </AppText>
        <View style={styles.outcomeLine}>
          <OutcomeBadge entry={entry} />
          <AppText variant="caption" color="textSecondary" style={styles.details}>
            {details}
          </AppText>
        </View>
      </View>
    </RowPressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  title: { flex: 1 },
  outcomeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: 6,
  },
  details: { flexGrow: 1, flexBasis: 150 },
});
