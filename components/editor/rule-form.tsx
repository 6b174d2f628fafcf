import { type Ref, useImperativeHandle, useRef, useState } from 'react';

import { ScrollView, StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/ui/section-text';
import { TextField } from '@/components/ui/text-field';
import { PAGE_PADDING, SPACING } from '@/constants/theme';
import { MAX_NAME_LENGTH } from '@/engine/limits';
import { isPlainTextMatch } from '@/engine/model/rule';
import type { RuleErrors } from '@/engine/rules/validate-rule';

import { AppsSection } from './apps-section';
import { MatchingSection } from './matching-section';
import { OptionsSection } from './options-section';
import { ReplySection } from './reply-section';
import type { SectionProps } from './section-props';
import { TestBox } from './test-box';
import { TriggerSection } from './trigger-section';
import { WhenSection } from './when-section';
import { WhoSection } from './who-section';

/** The fields that can be invalid, in screen order. Each names the section that holds it. */
const VALIDATED_FIELDS = [
  'name',
  'trigger',
  'reply',
  'cooldownMin',
  'extraTriggers',
  'conversationFilter',
  'schedule',
] as const;

type SectionId = (typeof VALIDATED_FIELDS)[number] | 'appScope';

export interface RuleFormHandle {
  showFirstError(errors: RuleErrors): void;
}

interface RuleFormProps extends SectionProps {
  ref: Ref<RuleFormHandle>;
  ruleId: string | undefined;
  initialSample: string;
}

export function RuleForm({ ref, ruleId, initialSample, ...section }: RuleFormProps) {
  const { draft, errors, onChange } = section;
  const [expandedIds, setExpandedIds] = useState<SectionId[]>([]);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewsRef = useRef<Partial<Record<SectionId, View | null>>>({});

  useImperativeHandle(ref, () => ({
    showFirstError(saveErrors) {
      const invalidFields = VALIDATED_FIELDS.filter((field) => saveErrors[field]);
      setExpandedIds([...expandedIds, ...invalidFields]);
      // The next frame has the layout with the expanded sections and the error texts.
      requestAnimationFrame(() => {
        const view = invalidFields[0] && viewsRef.current[invalidFields[0]];
        if (!view || !contentRef.current) return;
        view.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
      });
    },
  }));

  function getExpansion(id: SectionId) {
    const isExpanded = expandedIds.includes(id);
    const otherIds = expandedIds.filter((other) => other !== id);
    return {
      isExpanded,
      onToggle: () => setExpandedIds(isExpanded ? otherIds : [...otherIds, id]),
    };
  }

  function setView(id: SectionId, view: View | null) {
    viewsRef.current[id] = view;
  }

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={PAGE_PADDING}>
        <View ref={(view) => setView('name', view)} collapsable={false} style={styles.name}>
          <TextField
            label="Name"
            placeholder="Only you see this"
            value={draft.name}
            onChangeText={(name) => onChange({ name })}
            error={errors.name}
            limit={MAX_NAME_LENGTH}
          />
        </View>
        <View ref={(view) => setView('trigger', view)} collapsable={false}>
          <SectionLabel>When a message</SectionLabel>
          <TriggerSection {...section} />
        </View>
        <View ref={(view) => setView('reply', view)} collapsable={false}>
          <SectionLabel>Reply with</SectionLabel>
          <ReplySection {...section} />
        </View>
        <TestBox draft={draft} initialSample={initialSample} />
        <View ref={(view) => setView('cooldownMin', view)} collapsable={false}>
          <SectionLabel>Options</SectionLabel>
          <OptionsSection {...section} />
        </View>
        <SectionLabel>Fine-tune</SectionLabel>
        <View style={styles.collapsibles}>
          {isPlainTextMatch(draft.matchType) && (
            <View ref={(view) => setView('extraTriggers', view)} collapsable={false}>
              <MatchingSection {...section} {...getExpansion('extraTriggers')} />
            </View>
          )}
          <AppsSection draft={draft} onChange={onChange} {...getExpansion('appScope')} />
          <View ref={(view) => setView('conversationFilter', view)} collapsable={false}>
            <WhoSection {...section} {...getExpansion('conversationFilter')} />
          </View>
          <View ref={(view) => setView('schedule', view)} collapsable={false}>
            <WhenSection {...section} {...getExpansion('schedule')} ruleId={ruleId} />
          </View>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  name: { marginBottom: -SPACING.md },
  collapsibles: { gap: SPACING.md },
});
