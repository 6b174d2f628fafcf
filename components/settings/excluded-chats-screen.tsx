import { AppAvatar } from '@/components/apps/app-avatar';
import { StackScreen } from '@/components/shell/screen';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Footnote } from '@/components/ui/section-text';
import { SectionedList } from '@/components/ui/sectioned-list';
import { parseConversationKey } from '@/engine/model/incoming-notification';
import { useAppLabel } from '@/hooks/use-app-info';
import { useActions, useAppState } from '@/hooks/use-runtime';
import { useSnackbar } from '@/hooks/use-snackbar';

const HOW_TO_ADD = 'To add a chat, tap one of its messages in Activity and choose “Never reply”.';

export function ExcludedChatsScreen() {
  const conversationKeys = useAppState((state) => state.settings.excludedConversations);
  return (
    <StackScreen title="Never reply to">
      <SectionedList
        sections={[{ title: 'No rule answers these chats', items: conversationKeys }]}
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
  const showSnackbar = useSnackbar();
  const { setConversationExcluded } = useActions();
  const { packageName, conversationTitle } = parseConversationKey(conversationKey);
  const appLabel = useAppLabel(packageName);

  function allowReplies() {
    setConversationExcluded(conversationKey, false);
    showSnackbar(`${conversationTitle} can be answered again`);
  }

  return (
    <ListRow
      leading={<AppAvatar packageName={packageName} />}
      title={conversationTitle}
      subtitle={appLabel}
      trailing={
        <IconButton
          icon="close"
          label={`Allow replies to ${conversationTitle}`}
          onPress={allowReplies}
        />
      }
    />
  );
}
