import { ScrollView } from 'react-native';

import { useRouter } from 'expo-router';

import { BLOCKER_TEXT } from '@/components/format/blocker';
import { formatCount } from '@/components/format/text';
import { TabScreen } from '@/components/shell/screen';
import { RowGroup } from '@/components/ui/card';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { Footnote, SectionLabel } from '@/components/ui/section-text';
import { PAGE_PADDING } from '@/constants/theme';
import { useBlocker } from '@/hooks/use-reply-status';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';
import { useSystemSettings } from '@/hooks/use-system-settings';
import type { AppState } from '@/store/app-state';

import { DataSettings } from './data-settings';
import { LogSettings } from './log-settings';

export function SettingsScreen() {
  return (
    <TabScreen title="Settings">
      <ScrollView contentContainerStyle={PAGE_PADDING}>
        <ReplySettings />
        <SectionLabel>Activity log</SectionLabel>
        <LogSettings />
        <SectionLabel>Your data</SectionLabel>
        <DataSettings />
        <Footnote>
          Awaynote is for answering your own messages. Be considerate, never use it for spam, and
          follow each app’s terms.
        </Footnote>
      </ScrollView>
    </TabScreen>
  );
}

function ReplySettings() {
  const router = useRouter();
  const { setMasterOn } = useActions();
  const { openAccessSettings } = useSystemSettings();
  const blocker = useBlocker();
  const masterOn = useStoreSelector((state) => state.settings.masterOn);
  const excludedCount = useStoreSelector((state) => state.settings.excludedConversations.length);
  const accessText = useStoreSelector(describeAccess);
  const onText = blocker ? BLOCKER_TEXT[blocker] : 'On';

  return (
    <RowGroup>
      <SwitchRow
        icon="quickreply"
        title="Auto-reply"
        subtitle={masterOn ? onText : 'Paused'}
        value={masterOn}
        onChange={setMasterOn}
      />
      <ListRow
        icon="notifications-active"
        tone={blocker === 'noAccess' || blocker === 'disconnected' ? 'warning' : 'moss'}
        title="Notification access"
        subtitle={accessText}
        trailingIcon="open-in-new"
        onPress={openAccessSettings}
      />
      <ListRow
        icon="block"
        title="Never reply to"
        subtitle={excludedCount === 0 ? 'No chats' : formatCount(excludedCount, 'chat')}
        trailingIcon="chevron-right"
        onPress={() => router.navigate('/never-reply')}
      />
    </RowGroup>
  );
}

function describeAccess({ isAccessGranted, isConnected }: AppState): string {
  if (!isAccessGranted) return 'Not granted';
  return isConnected ? 'Granted and connected' : 'Granted but disconnected. Turn it off and on.';
}
