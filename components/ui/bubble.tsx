import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';

interface BubbleProps {
  kind: 'incoming' | 'reply';
  text: string;
  maxLineCount?: number;
}

export function Bubble({ kind, text, maxLineCount }: BubbleProps) {
  const colors = useColors();
  const isReply = kind === 'reply';
  const bubbleColors = isReply
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { backgroundColor: colors.surfaceRaised, borderColor: colors.divider };
  return (
    <View style={[styles.bubble, styles[kind], bubbleColors]}>
      <AppText
        variant="small"
        color={isReply ? 'onPrimaryContainer' : 'text'}
        numberOfLines={maxLineCount}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  incoming: { alignSelf: 'flex-start', borderBottomStartRadius: RADIUS.xs },
  reply: { alignSelf: 'flex-end', borderBottomEndRadius: RADIUS.xs },
});
