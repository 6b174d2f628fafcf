import { type ReactNode, useState } from 'react';

import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { countCodePoints } from '@/engine/text';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { ErrorText } from './section-text';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Set where a heading or a placeholder already names the field. TalkBack still reads `label`. */
  isLabelHidden?: boolean;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing. */
  limit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown beside the counter. */
  accessory?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, error, limit, leading, trailing, accessory, ...inputProps } = props;
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = error ? colors.error : idleBorderColor;
  const length = countCodePoints(props.value);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="smallStrong" color="textSecondary" style={styles.inset}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          { borderColor, backgroundColor: colors.surfaceRaised },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          {...inputProps}
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {(error !== undefined || limit !== undefined) && (
        <View style={styles.footer}>
          {error !== undefined && (
            <View style={accessory ? styles.ownLine : styles.sharedLine}>
              <ErrorText>{error}</ErrorText>
            </View>
          )}
          {accessory}
          {limit !== undefined && (
            <AppText
              aria-label={`${length} of ${limit} characters`}
              variant="caption"
              color={length > limit ? 'error' : 'textSecondary'}
              style={[styles.counter, styles.inset]}
            >
              {length} / {limit}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  inset: { paddingHorizontal: SPACING.xs },
  box: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.md },
  leading: { justifyContent: 'center', paddingStart: SPACING.lg, marginEnd: -SPACING.xs },
  trailing: { paddingTop: 2, paddingEnd: 2, marginStart: -SPACING.md },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  multiline: { minHeight: 76, maxHeight: 200, verticalAlign: 'top' },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  ownLine: { width: '100%' },
  sharedLine: { flexGrow: 1, flexBasis: 200 },
  counter: { marginStart: 'auto' },
});
