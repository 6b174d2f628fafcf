import { useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { joinParts } from '@/components/format/text';
import { AppText } from '@/components/ui/app-text';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Bubble } from '@/components/ui/bubble';
import { Card } from '@/components/ui/card';
import { TextField } from '@/components/ui/text-field';
import { MAX_SAMPLE_LENGTH, SAMPLE_SENDER } from '@/constants/sample';
import { SPACING } from '@/constants/theme';
import { expandPlaceholders } from '@/engine/decision/placeholders';
import { REGEX_TIMEOUT_MS } from '@/engine/limits';
import { getSimilarity, matchRule } from '@/engine/matching/match-rule';
import { createMessageText } from '@/engine/matching/message-text';
import type { RuleDraft } from '@/engine/model/rule';
import { cleanRuleDraft, validateRule } from '@/engine/rules/validate-rule';
import type { ElapsedTimeReader } from '@/engine/time';
import { selectAppLabel } from '@/hooks/use-app-info';
import { useServices, useStoreSelector } from '@/hooks/use-runtime';

const BADGE_BY_STATUS = {
  match: { label: 'Match', tone: 'moss', icon: 'check' },
  noMatch: { label: 'No match', tone: 'neutral', icon: 'close' },
  timeout: { label: 'Timed out', tone: 'warning', icon: 'timer-off' },
  invalid: { label: 'Check the trigger', tone: 'warning', icon: 'warning-amber' },
} satisfies Record<string, BadgeProps>;

export function TestBox({ draft, initialSample }: { draft: RuleDraft; initialSample: string }) {
  const { clock } = useServices();
  const [sample, setSample] = useState(initialSample);
  const appLabel = useStoreSelector((state) => {
    const packageName =
      draft.appScope[0] ?? state.watchedApps.find((app) => app.watched)?.packageName;
    return packageName ? selectAppLabel(state, packageName) : 'this app';
  });
  const result = sample.trim() === '' ? null : testSample(draft, sample, clock.getElapsedMs);

  return (
    <Card style={styles.card}>
      <View collapsable={false} aria-live="polite" style={styles.header}>
        <AppText role="heading" variant="heading">
          Test
        </AppText>
        {result && <Badge {...BADGE_BY_STATUS[result.status]} label={result.label} />}
      </View>
      <TextField
        isLabelHidden
        label="Sample message"
        placeholder="Type a sample message"
        value={sample}
        onChangeText={setSample}
        maxLength={MAX_SAMPLE_LENGTH}
      />
      {result?.status === 'match' && draft.reply.trim() !== '' && (
        <Bubble
          kind="reply"
          text={expandPlaceholders(draft.reply.trim(), SAMPLE_SENDER, appLabel)}
        />
      )}
      {result?.status === 'timeout' && (
        <AppText variant="caption" color="textSecondary">
          This rule’s pattern took over {REGEX_TIMEOUT_MS} ms, which counts as no match. Avoid a
          repeat inside a repeat, like (a+)+.
        </AppText>
      )}
    </Card>
  );
}

function testSample(draft: RuleDraft, sample: string, getElapsedMs: ElapsedTimeReader) {
  if (validateRule(draft, []).trigger) {
    return { status: 'invalid' as const, label: BADGE_BY_STATUS.invalid.label };
  }
  const rule = cleanRuleDraft(draft);
  const message = createMessageText(sample);
  const status = matchRule(rule, message, getElapsedMs);
  const similarity = getSimilarity(rule, message);
  return {
    status,
    label: joinParts([BADGE_BY_STATUS[status].label, similarity !== null && `${similarity}%`]),
  };
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginTop: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
