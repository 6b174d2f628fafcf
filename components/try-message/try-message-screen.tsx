import { useState } from 'react';

import { Keyboard, StyleSheet, View } from 'react-native';

import { useShallow } from 'zustand/react/shallow';

import { REASON_TEXT } from '@/components/format/reason';
import { StackScreen } from '@/components/shell/screen';
import { Badge } from '@/components/ui/badge';
import { Bubble } from '@/components/ui/bubble';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionedList } from '@/components/ui/sectioned-list';
import { TextField } from '@/components/ui/text-field';
import { MAX_SAMPLE_LENGTH, SAMPLE_SENDER } from '@/constants/sample';
import { SPACING } from '@/constants/theme';
import { useServices, useStoreSelector } from '@/hooks/use-runtime';

import { type SampleContext, type Trial, runTrial } from './sample';
import { SampleControls } from './sample-controls';
import { VerdictRow } from './verdict-row';

export function TryMessageScreen() {
  const { clock, listener } = useServices();
  const state = useStoreSelector(
    useShallow(({ settings, rules, watchedApps, cooldowns }) => ({
      settings,
      rules,
      watchedApps,
      cooldowns,
    })),
  );
  const [message, setMessage] = useState<{ text: string; sentAt: number } | null>(null);
  const [context, setContext] = useState<SampleContext>(() => ({
    packageName:
      (state.watchedApps.find((app) => app.watched) ?? state.watchedApps[0])?.packageName ?? '',
    conversationTitle: '',
    isGroup: false,
    isDoNotDisturbOn: listener.isDoNotDisturbOn(),
    time: null,
  }));

  const conversationTitle = context.conversationTitle.trim() || SAMPLE_SENDER;
  const trial =
    message &&
    runTrial(
      message.text,
      { ...context, conversationTitle, time: context.time ?? message.sentAt },
      state,
      clock.getElapsedMs,
    );

  const header = (
    <>
      <SampleControls
        context={context}
        onChange={(fields) => setContext({ ...context, ...fields })}
      />
      {trial ? (
        <Exchange trial={trial} />
      ) : (
        <EmptyState
          isCompact
          icon="science"
          title="What would it say?"
          message="Type a message below to run it past all your rules. Nothing is sent or saved."
        />
      )}
    </>
  );
  return (
    <StackScreen
      title="Try a message"
      footer={<Composer onSubmit={(text) => setMessage({ text, sentAt: clock.now() })} />}
    >
      <SectionedList
        sections={[{ title: 'Each rule, in order', items: trial?.verdicts ?? [] }]}
        getKey={({ rule }) => rule.id}
        renderItem={(item) => <>{trial && <VerdictRow {...item} decision={trial.decision} />}</>}
        header={header}
      />
    </StackScreen>
  );
}

function Exchange({ trial: { text, decision } }: { trial: Trial }) {
  return (
    <View collapsable={false} aria-live="polite" style={styles.exchange}>
      <Bubble kind="incoming" text={text} />
      {decision.reason === null ? (
        <Bubble kind="reply" text={decision.text} />
      ) : (
        <View style={styles.noReply}>
          <Badge
            tone="clay"
            icon={REASON_TEXT[decision.reason].icon}
            label={`No reply · ${REASON_TEXT[decision.reason].label}`}
          />
        </View>
      )}
    </View>
  );
}

function Composer({ onSubmit }: { onSubmit: (text: string) => void }) {
  const [text, setText] = useState('');

  function submitText() {
    if (text.trim() === '') return;
    onSubmit(text);
    setText('');
    Keyboard.dismiss();
  }

  return (
    <TextField
      isLabelHidden
      label="Sample message"
      placeholder="Type a sample message"
      value={text}
      onChangeText={setText}
      maxLength={MAX_SAMPLE_LENGTH}
      enterKeyHint="send"
      onSubmitEditing={submitText}
      trailing={<IconButton icon="send" label="Try it" color="primary" onPress={submitText} />}
    />
  );
}

const styles = StyleSheet.create({
  exchange: { gap: SPACING.sm, paddingTop: SPACING.xl },
  noReply: { alignItems: 'flex-end' },
});
