import { type Href, useRouter } from 'expo-router';

import { shortenText } from '@/components/format/text';
import { Button } from '@/components/ui/button';
import { isUnwatchedEntry } from '@/engine/activity-log';
import { isConversationExcluded } from '@/engine/decision/decide-reply';
import { MAX_NAME_LENGTH } from '@/engine/limits';
import type { LogEntry, Reason } from '@/engine/model/log-entry';
import { isAppWatched } from '@/engine/model/watched-app';
import { useAppLabel } from '@/hooks/use-app-info';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';
import { useSnackbar } from '@/hooks/use-snackbar';

/** The reasons for which a further rule would have answered. */
const UNCOVERED_REASONS: Reason[] = [
  'noMatch',
  'outsideSchedule',
  'doNotDisturbOff',
  'alreadyReplied',
];

interface EntryActionsProps {
  entry: LogEntry;
  onClose: () => void;
}

/** Offers the change that would let the next such message be answered, if it is still needed. */
export function FixButtons({ entry, onClose }: EntryActionsProps) {
  const router = useRouter();
  const showSnackbar = useSnackbar();
  const { setMasterOn, setAppWatched } = useActions();
  const { packageName, reason } = entry;
  const label = useAppLabel(packageName);
  const masterOn = useStoreSelector((state) => state.settings.masterOn);
  const isWatched = useStoreSelector((state) => isAppWatched(state.watchedApps, packageName));
  const ruleId = entry.ruleId ?? entry.timedOutRuleIds?.[0];
  const rule = useStoreSelector((state) => state.rules.find(({ id }) => id === ruleId));

  function openScreen(href: Href) {
    onClose();
    router.navigate(href);
  }

  function resumeReplies() {
    void setMasterOn(true);
    onClose();
    showSnackbar('Auto-reply is no longer paused');
  }

  function watchApp() {
    void setAppWatched({ packageName, label }, true);
    onClose();
    showSnackbar(`${label} is now watched`);
  }

  if (reason === 'paused' && !masterOn) {
    return (
      <Button
        variant="tonal"
        icon="play-arrow"
        label="Turn auto-reply on"
        onPress={resumeReplies}
      />
    );
  }
  if (isUnwatchedEntry(entry) && !isWatched) {
    return <Button variant="tonal" icon="visibility" label={`Watch ${label}`} onPress={watchApp} />;
  }
  return (
    <>
      {rule && (
        <Button
          variant="tonal"
          icon="edit"
          label={`Edit “${rule.name}”`}
          onPress={() => openScreen(`/rule/${rule.id}`)}
        />
      )}
      {reason && UNCOVERED_REASONS.includes(reason) && (
        <Button
          variant="tonal"
          icon="add"
          label={entry.preview ? 'Make a rule from this message' : 'Add a rule'}
          onPress={() => openScreen({ pathname: '/rule/new', params: { entry: entry.id } })}
        />
      )}
    </>
  );
}

export function ExclusionButton({ entry, onClose }: EntryActionsProps) {
  const showSnackbar = useSnackbar();
  const { setConversationExcluded } = useActions();
  const isExcluded = useStoreSelector((state) =>
    isConversationExcluded(state.settings, entry.conversationKey),
  );
  if (isUnwatchedEntry(entry)) return null;

  const title = shortenText(entry.title, MAX_NAME_LENGTH);

  function toggleExclusion() {
    const isChanged = setConversationExcluded(entry.conversationKey, !isExcluded);
    const result = isExcluded
      ? 'can be answered again'
      : 'won’t be answered. Undo this in Settings.';
    onClose();
    showSnackbar(
      isChanged ? `${title} ${result}` : 'The list is full. Remove some chats in Settings.',
    );
  }

  const label = `${isExcluded ? 'Allow replies' : 'Never reply'} to ${title}`;
  return <Button variant="text" label={label} onPress={toggleExclusion} />;
}
