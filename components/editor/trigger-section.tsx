import { StyleSheet, View } from 'react-native';

import Slider from '@react-native-community/slider';

import { MATCH_TYPE_TEXT } from '@/components/format/rule';
import { formatCount } from '@/components/format/text';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Select } from '@/components/ui/select';
import { TextField } from '@/components/ui/text-field';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { MAX_THRESHOLD, MAX_TRIGGER_LENGTH, MIN_THRESHOLD } from '@/engine/limits';
import { MATCH_TYPES, isPlainTextMatch } from '@/engine/model/rule';
import { useColors } from '@/hooks/use-colors';

import { CopyButton } from './copy-button';
import { PatternPointer } from './pattern-pointer';
import type { SectionProps } from './section-props';

const MATCH_TYPE_OPTIONS = MATCH_TYPES.map((value) => ({
  value,
  label: MATCH_TYPE_TEXT[value].option,
}));

export function TriggerSection({ draft, errors, onChange }: SectionProps) {
  const colors = useColors();
  const { matchType, trigger, threshold } = draft;
  const isRegex = matchType === 'regex';
  const alternativeCount = draft.extraTriggers.filter((text) => text.trim()).length;
  const selectColors = { borderColor: colors.outline, backgroundColor: colors.surfaceRaised };

  return (
    <View style={styles.section}>
      <Select
        label="Match type"
        options={MATCH_TYPE_OPTIONS}
        selectedValue={matchType}
        onSelect={(value) => onChange({ matchType: value })}
      >
        <View style={[styles.select, selectColors]}>
          <Icon name={MATCH_TYPE_TEXT[matchType].icon} />
          <AppText style={styles.fill}>{MATCH_TYPE_TEXT[matchType].option}</AppText>
          <Icon name="arrow-drop-down" color="text" />
        </View>
      </Select>
      {!isPlainTextMatch(matchType) && alternativeCount > 0 && (
        <Banner
          icon="warning-amber"
          title={`Saving removes ${formatCount(alternativeCount, 'alternative trigger')}`}
          message="This match type can’t use them."
        />
      )}
      {matchType !== 'all' && (
        <TextField
          isLabelHidden
          label="Trigger text"
          placeholder={isRegex ? 'A pattern, like order \\d+' : 'A word or phrase'}
          value={trigger}
          onChangeText={(value) => onChange({ trigger: value })}
          error={errors.trigger}
          limit={MAX_TRIGGER_LENGTH}
          autoCapitalize="none"
          autoCorrect={!isRegex}
          trailing={<CopyButton label="Copy trigger" text={trigger} />}
          accessory={isRegex && <PatternPointer pattern={trigger} />}
        />
      )}
      {matchType === 'fuzzy' && (
        <View>
          <View aria-hidden style={styles.sliderLabels}>
            <AppText variant="smallStrong" color="textSecondary">
              Similarity
            </AppText>
            <AppText variant="smallStrong" color="textSecondary">
              {threshold}%
            </AppText>
          </View>
          <Slider
            accessibilityLabel={`Similarity, at least ${threshold}%`}
            minimumValue={MIN_THRESHOLD}
            maximumValue={MAX_THRESHOLD}
            step={1}
            value={threshold}
            onValueChange={(value) => onChange({ threshold: Math.round(value) })}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginBottom: -SPACING.md },
  fill: { flex: 1 },
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingStart: SPACING.lg,
    paddingEnd: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  sliderLabels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  slider: { height: MIN_TOUCH_SIZE, marginTop: -SPACING.xs },
});
