import { useState } from 'react';

import { ScrollView, StyleSheet, View } from 'react-native';

import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Bubble } from '@/components/ui/bubble';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow, ChoiceChips } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { getConversationKey } from '@/engine/model/incoming-notification';

import { CHAT_APPS, WHATSAPP } from '../demo-data';
import type { SimulatedPhone } from './simulated-phone';

const APP_OPTIONS = CHAT_APPS.map(({ packageName, label }) => ({ value: packageName, label }));
const GROUP_TITLE = 'Five-a-side';
const FLAGS = [
  { name: 'isGroup', label: 'Group' },
  { name: 'isOwn', label: 'Own message' },
  { name: 'hasNoReplyAction', label: 'No reply action' },
  { name: 'failsToSend', label: 'Reply fails to send' },
] as const;

export function ChatPanel({ phone }: { phone: SimulatedPhone }) {
  const allMessages = useStore(phone.store, (state) => state.messages);
  const [packageName, setPackageName] = useState(WHATSAPP.packageName);
  const [sender, setSender] = useState('Sam R');
  const [text, setText] = useState('');
  const [flags, setFlags] = useState({
    isGroup: false,
    isOwn: false,
    hasNoReplyAction: false,
    failsToSend: false,
  });

  const conversation = { packageName, conversationTitle: flags.isGroup ? GROUP_TITLE : sender };
  const messages = allMessages.filter(
    (message) => message.conversationKey === getConversationKey(conversation),
  );

  function sendMessage() {
    if (text.trim() === '') return;
    void phone.receiveMessage({ ...conversation, ...flags, sender, text });
    setText('');
  }

  return (
    <Card color="background" style={styles.panel}>
      <AppText role="heading" variant="title">
        Send a message
      </AppText>
      <ChoiceChips options={APP_OPTIONS} selectedValue={packageName} onSelect={setPackageName} />
      <TextField label="Sender" value={sender} onChangeText={setSender} />
      <ChipRow>
        {FLAGS.map(({ name, label }) => (
          <Chip
            key={name}
            role="checkbox"
            label={label}
            isSelected={flags[name]}
            onPress={() => setFlags({ ...flags, [name]: !flags[name] })}
          />
        ))}
      </ChipRow>
      <Card style={styles.chat}>
        <AppText variant="overline" color="primary">
          {conversation.conversationTitle}
        </AppText>
        {/* The reversed column keeps the newest message in view. */}
        <ScrollView style={styles.reversed}>
          <View role="log" aria-label="Chat" style={styles.messages}>
            {messages.map(({ id, text: messageText, isOwn }) => (
              <Bubble key={id} kind={isOwn ? 'reply' : 'incoming'} text={messageText} />
            ))}
          </View>
          {messages.length === 0 && (
            <AppText variant="small" color="textSecondary">
              Load the demo data, then send “Meeting at 3?”.
            </AppText>
          )}
        </ScrollView>
      </Card>
      <TextField
        isLabelHidden
        label="Message"
        placeholder="Type a message"
        value={text}
        onChangeText={setText}
        onSubmitEditing={sendMessage}
        trailing={<IconButton icon="send" label="Send" color="primary" onPress={sendMessage} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { width: 420, maxWidth: '100%', height: 720, padding: SPACING.xl, borderRadius: 28 },
  chat: { flex: 1 },
  reversed: { flexDirection: 'column-reverse' },
  messages: { gap: SPACING.sm },
});
