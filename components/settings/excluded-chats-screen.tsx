import { useState } from 'react';

import { AppAvatar } from '@/components/apps/app-avatar';
import { StackScreen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { SwitchRow } from '@/components/ui/list-row';
import { Footnote } from '@/components/ui/section-text';
import { SectionedList } from '@/components/ui/sectioned-list';
import { parseConversationKey } from '@/engine/model/incoming-notification';
import { useAppLabel } from '@/hooks/use-app-info';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';

const HOW_TO_ADD = 'To add a chat, tap one of its messages in Activity and choose “Never reply”.';

export function ExcludedChatsScreen() {
  // A chat that is switched off keeps its row until the screen closes, so the change can be undone.
  const [conversationKeys] = useState(
    useStoreSelector((state) => state.settings.excludedConversations),
  );
  return (
    <StackScreen title="Never reply to">
      <SectionedList
        sections={[{ title: 'Chats', items: conversationKeys }]}
        getKey={(conversationKey) => conversationKey}
        renderItem={(conversationKey) => <ExcludedChatRow conversationKey={conversationKey} />}
        footer={
          conversationKeys.length === 0 ? (
            <EmptyState icon="block" title="No chats are left out" message={HOW_TO_ADD} />
          ) : (
            <Footnote>{HOW_TO_ADD}</Footnote>
          )
        }
      />
    </StackScreen>
  );
}

function ExcludedChatRow({ conversationKey }: { conversationKey: string }) {
  const { setConversationExcluded } = useActions();
  const isExcluded = useStoreSelector((state) =>
    state.settings.excludedConversations.includes(conversationKey),
  );
  const { packageName, conversationTitle } = parseConversationKey(conversationKey);
  const appLabel = useAppLabel(packageName);
  return (
    <SwitchRow
      leading={<AppAvatar packageName={packageName} />}
      title={conversationTitle}
      subtitle={`${appLabel} · ${isExcluded ? 'Never answered' : 'Can be answered again'}`}
      value={isExcluded}
      onChange={(value) => setConversationExcluded(conversationKey, value)}
    />
  );
}
