import { useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip, ChipRow } from '@/components/ui/chip';
import { type Option, OptionSheet } from '@/components/ui/option-sheet';
import { SPACING } from '@/constants/theme';
import { OUTCOMES, type Outcome } from '@/engine/model/log-entry';
import { useTodayReplyCount } from '@/hooks/use-reply-status';

import { OUTCOME_BADGES } from './outcome-badge';

const ALL_OUTCOMES = 'All outcomes';
const OPTIONS: Option<Outcome | null>[] = [
  { value: null, label: ALL_OUTCOMES, icon: 'filter-list' },
  ...OUTCOMES.map((value) => ({ value, ...OUTCOME_BADGES[value] })),
];

interface OutcomeFilterProps {
  outcome: Outcome | null;
  onChange: (outcome: Outcome | null) => void;
}

export function OutcomeFilter({ outcome, onChange }: OutcomeFilterProps) {
  const replyCount = useTodayReplyCount();
  const [isOpen, setIsOpen] = useState(false);
  const label = outcome ? OUTCOME_BADGES[outcome].label : ALL_OUTCOMES;
  return (
    <View style={styles.bar}>
      <ChipRow>
        <Chip
          hasMenu
          icon="filter-list"
          label={label}
          accessibilityLabel={`Filter: ${label}`}
          isSelected={outcome !== null}
          onPress={() => setIsOpen(true)}
        />
        <AppText variant="caption" color="textSecondary">
          {replyCount} replied today
        </AppText>
      </ChipRow>
      {isOpen && (
        <OptionSheet
          title="Show"
          options={OPTIONS}
          selectedValue={outcome}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, marginTop: -SPACING.xs },
});
