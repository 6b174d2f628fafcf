import { StyleSheet } from 'react-native';

import { useRouter } from 'expo-router';

import { DragList } from '@/components/drag-list/drag-list';
import { TabScreen } from '@/components/shell/screen';
import { TemplateChips } from '@/components/templates/template-list';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionLabel } from '@/components/ui/section-text';
import { RAISED_SHADOW, SPACING } from '@/constants/theme';
import { sortRules } from '@/engine/rules/rule-list';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';

import { RuleCard } from './rule-card';
import { RulesHeader } from './rules-header';
import { SortMenu } from './sort-menu';

const FLOATING_BUTTON_CLEARANCE = 88;

export function RulesScreen() {
  const router = useRouter();
  const { moveRule } = useActions();
  const rules = useStoreSelector((state) => state.rules);
  const sortMode = useStoreSelector((state) => state.settings.sortMode);
  const hasRules = rules.length > 0;
  const isDraggable = sortMode === 'manual' && rules.length > 1;
  const addRule = () => router.navigate('/rule/new');

  const actions = hasRules && (
    <>
      <IconButton
        icon="science"
        label="Try a message"
        onPress={() => router.navigate('/try-message')}
      />
      <SortMenu />
    </>
  );
  const emptyState = (
    <>
      <EmptyState
        isCompact
        icon="reply"
        title="No rules yet"
        message="A rule says which messages to answer, and what to say."
      >
        <Button icon="add" label="Add rule" onPress={addRule} />
      </EmptyState>
      <SectionLabel>Or start from</SectionLabel>
      <TemplateChips
        onSelect={(template) => router.navigate({ pathname: '/rule/new', params: { template } })}
      />
    </>
  );

  return (
    <TabScreen title="Rules" actions={actions}>
      <DragList
        items={sortRules(rules, sortMode)}
        renderItem={(rule, startDrag) => (
          <RuleCard rule={rule} startDrag={isDraggable ? startDrag : undefined} />
        )}
        onMove={(rule, targetIndex) => moveRule(rule.id, targetIndex)}
        header={<RulesHeader />}
        emptyState={emptyState}
        bottomPadding={hasRules ? FLOATING_BUTTON_CLEARANCE : SPACING.xl}
      />
      {hasRules && (
        <Button icon="add" label="Add rule" onPress={addRule} style={styles.floatingButton} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    end: SPACING.lg,
    bottom: SPACING.lg,
    paddingHorizontal: 20,
    borderRadius: 20,
    boxShadow: RAISED_SHADOW,
  },
});
