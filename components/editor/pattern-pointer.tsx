import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { MAX_TRIGGER_LENGTH } from '@/engine/limits';
import { findPatternProblem } from '@/engine/rules/pattern-errors';
import { countCodePoints } from '@/engine/text';
import { useColors } from '@/hooks/use-colors';

const CONTEXT_LENGTH = 14;

/** Repeats the part of `pattern` around its error, with the offending character highlighted. */
export function PatternPointer({ pattern }: { pattern: string }) {
  const colors = useColors();
  const problem =
    countCodePoints(pattern) > MAX_TRIGGER_LENGTH ? null : findPatternProblem(pattern);
  if (!problem) return null;

  const before = Array.from(pattern.slice(0, problem.index));
  const [character, ...after] = Array.from(pattern.slice(problem.index));
  return (
    <AppText aria-hidden variant="small" color="textSecondary" style={styles.excerpt}>
      {before.length > CONTEXT_LENGTH && '…'}
      {before.slice(-CONTEXT_LENGTH).join('')}
      <Text
        testID="pattern-error-character"
        style={{ color: colors.background, backgroundColor: colors.error }}
      >
        {character}
      </Text>
      {after.slice(0, CONTEXT_LENGTH).join('')}
      {after.length > CONTEXT_LENGTH && '…'}
    </AppText>
  );
}

const styles = StyleSheet.create({
  excerpt: { flexShrink: 1, fontFamily: 'monospace', paddingHorizontal: SPACING.xs },
});
