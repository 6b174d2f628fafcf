import { StyleSheet, View } from 'react-native';

import { AppAvatar } from '@/components/apps/app-avatar';
import { REASON_TEXT } from '@/components/format/reason';
import { joinWords } from '@/components/format/text';
import { formatDay, formatTime } from '@/components/format/time';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Bubble } from '@/components/ui/bubble';
import { RowGroup } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/check-row';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/theme';
import { PREVIEW_LENGTH } from '@/engine/limits';
import type { LogEntry } from '@/engine/model/log-entry';
import { countCodePoints } from '@/engine/text';
import { useAppLabel } from '@/hooks/use-app-info';
import { useStoreSelector } from '@/hooks/use-runtime';
import { useTime } from '@/hooks/use-time';

import { getChecks } from './checks';
import { ExclusionButton, FixButtons } from './entry-actions';
import { OutcomeBadge } from './outcome-badge';
import { selectRuleName, useRuleName } from './use-rule-name';

export function EntrySheet({ entry, onClose }: { entry: LogEntry; onClose: () => void }) {
  const time = useTime();
  const appLabel = useAppLabel(entry.packageName);
  const ruleName = useRuleName(entry.ruleId);
  const timedOutNames = useStoreSelector((state) =>
    joinWords((entry.timedOutRuleIds ?? []).map((id) => `“${selectRuleName(state, id)}”`)),
  );
  const advice = entry.reason ? REASON_TEXT[entry.reason].advice : undefined;

  return (
    <Sheet onClose={onClose}>
      <View style={styles.header}>
        <AppAvatar packageName={entry.packageName} />
        <View style={styles.heading}>
          <AppText role="heading" variant="title" numberOfLines={3}>
            {entry.title || appLabel}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {appLabel} · {formatDay(entry.at, time)}, {formatTime(entry.at, time)}
          </AppText>
        </View>
        <OutcomeBadge entry={entry} />
      </View>
      {entry.preview !== null && <Bubble kind="incoming" text={markTruncation(entry.preview)} />}
      {entry.replyPreview !== undefined && (
        <Bubble kind="reply" text={markTruncation(entry.replyPreview)} />
      )}
      <AppText role="heading" variant="overline" color="primary" style={styles.label}>
        {entry.reason ? 'Why there was no reply' : 'Why it was answered'}
      </AppText>
      <RowGroup>
        {getChecks(entry, appLabel, ruleName).map(({ text, hasPassed }) => (
          <CheckRow
            key={text}
            state={hasPassed ? 'passed' : 'failed'}
            text={text}
            isEmphasized={!hasPassed}
            detail={hasPassed ? undefined : advice}
          />
        ))}
      </RowGroup>
      {timedOutNames !== '' && (
        <Banner
          icon="timer-off"
          title={`${timedOutNames} timed out`}
          message="The pattern took too long on this message, so it counted as no match. Try a simpler one."
        />
      )}
      <FixButtons entry={entry} onClose={onClose} />
      <ExclusionButton entry={entry} onClose={onClose} />
    </Sheet>
  );
}

function markTruncation(preview: string): string {
  return countCodePoints(preview) < PREVIEW_LENGTH ? preview : `${preview}…`;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  heading: { flexGrow: 1, flexBasis: 130 },
  label: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
