import { StyleSheet, View } from 'react-native';

import { BLOCKER_TEXT } from '@/components/format/blocker';
import { formatCount, joinParts } from '@/components/format/text';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Switch } from '@/components/ui/switch';
import { RADIUS, SPACING } from '@/constants/theme';
import {
  type Blocker,
  useBlocker,
  useTodayReplyCount,
  useWatchedAppCount,
} from '@/hooks/use-reply-status';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';

function useStatusText(masterOn: boolean, blocker: Blocker | null) {
  const appCount = useWatchedAppCount();
  const replyCount = useTodayReplyCount();
  if (!masterOn) return { title: 'Auto-reply is paused', detail: 'No message is being answered' };
  if (blocker) return { title: 'Not replying', detail: BLOCKER_TEXT[blocker] };
  const detail = joinParts([
    `Watching ${formatCount(appCount, 'app')}`,
    replyCount !== null && `${formatCount(replyCount, 'reply', 'replies')} today`,
  ]);
  return { title: 'Auto-reply is on', detail };
}

export function StatusCard() {
  const { setMasterOn } = useActions();
  const masterOn = useStoreSelector((state) => state.settings.masterOn);
  const blocker = useBlocker();
  const { title, detail } = useStatusText(masterOn, blocker);
  const isReplying = masterOn && !blocker;

  return (
    <Card color={isReplying ? 'primaryContainer' : 'surface'} style={styles.card}>
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="title" color={isReplying ? 'onPrimaryContainer' : 'text'}>
          {title}
        </AppText>
        <AppText variant="small" color={isReplying ? 'onPrimaryContainer' : 'textSecondary'}>
          {detail}
        </AppText>
      </View>
      <Switch label="Auto-reply" value={masterOn} onChange={setMasterOn} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 20,
    borderRadius: 20,
    borderTopStartRadius: RADIUS.xl,
    borderBottomEndRadius: RADIUS.xl,
  },
  text: { flex: 1, marginEnd: SPACING.xs },
});
