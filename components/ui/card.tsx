import { Children, type PropsWithChildren } from 'react';

import { StyleSheet, View, type ViewProps } from 'react-native';

import { type ColorRole, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface CardProps extends ViewProps {
  color?: ColorRole;
}

export function Card({ color = 'surface', style, ...props }: CardProps) {
  const colors = useColors();
  return <View {...props} style={[styles.card, { backgroundColor: colors[color] }, style]} />;
}

interface GroupedRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  color?: ColorRole;
}

/** One slice of a card of rows. A virtualized list renders these directly. */
export function GroupedRow({ isFirst, isLast, color = 'surface', children }: GroupedRowProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.row,
        isFirst ? styles.firstRow : styles.laterRow,
        isLast && styles.lastRow,
        { backgroundColor: colors[color], borderTopColor: colors.divider },
      ]}
    >
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function RowGroup({ children, color }: PropsWithChildren<{ color?: ColorRole }>) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1} color={color}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.md },
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  laterRow: { borderTopWidth: 1 },
  lastRow: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
});
