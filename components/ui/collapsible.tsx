import type { PropsWithChildren } from 'react';

import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { RowGroup } from './card';
import type { IconName } from './icon';
import { ListRow } from './list-row';

export interface Expansion {
  isExpanded: boolean;
  onToggle: () => void;
}

interface CollapsibleProps extends PropsWithChildren, Expansion {
  icon: IconName;
  title: string;
  summary: string;
}

/** A card whose first row summarizes its value. Each child is a further row while it is expanded. */
export function Collapsible(props: CollapsibleProps) {
  const { icon, title, summary, isExpanded, onToggle, children } = props;
  return (
    <RowGroup>
      <ListRow
        icon={icon}
        tone="clay"
        title={title}
        subtitle={summary}
        trailingIcon={isExpanded ? 'expand-less' : 'expand-more'}
        accessibility={{ 'aria-expanded': isExpanded }}
        onPress={onToggle}
      />
      {isExpanded && children}
    </RowGroup>
  );
}

/** A row of a `Collapsible` that holds controls instead of a `ListRow`. */
export function ControlRow({ children }: PropsWithChildren) {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
