import { useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { joinWords } from '@/components/format/text';
import { Banner } from '@/components/ui/banner';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { SPACING } from '@/constants/theme';
import type { StorageKey } from '@/engine/model/settings';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';

const NAME_BY_KEY: Record<StorageKey, string> = {
  rules: 'rules',
  watchedApps: 'chosen apps',
  log: 'activity',
  cooldowns: 'reply history',
  settings: 'settings',
};

function describeKeys(keys: StorageKey[]): string {
  return joinWords(keys.map((key) => NAME_BY_KEY[key]));
}

export function WriteFailureNotice() {
  const { retryStorage } = useActions();
  // With an unreadable key, `ReadFailureNotice` gives the cause and the remedy.
  const hasWriteFailed = useStoreSelector(
    (state) => state.hasWriteFailed && state.unreadableKeys.length === 0,
  );
  if (!hasWriteFailed) return null;
  return (
    <View style={styles.pinned}>
      <Banner
        icon="sd-card-alert"
        title="Your latest changes aren’t saved"
        message="Free up some space on the phone, then tap here to try again."
        onPress={retryStorage}
      />
    </View>
  );
}

export function ReadFailureNotice() {
  const { retryStorage, discardUnreadableData } = useActions();
  const unreadableKeys = useStoreSelector((state) => state.unreadableKeys);
  const [isConfirming, setIsConfirming] = useState(false);
  if (unreadableKeys.length === 0) return null;

  const description = describeKeys(unreadableKeys);
  return (
    <Banner
      icon="sd-card-alert"
      title={`Couldn’t open your ${description}`}
      message="Nothing has been erased, but changes there can’t be saved until it opens."
    >
      <ChipRow>
        <Chip label="Try again" onPress={retryStorage} />
        <Chip label="Start fresh" onPress={() => setIsConfirming(true)} />
      </ChipRow>
      {isConfirming && (
        <ConfirmDialog
          title="Start fresh?"
          message={`This erases the ${description} that couldn’t be opened. The rest is kept.`}
          confirmLabel="Erase"
          onConfirm={discardUnreadableData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Banner>
  );
}

export function CorruptionNotice() {
  const corruptKeys = useStoreSelector((state) => state.settings.corruptKeys);
  if (corruptKeys.length === 0) return null;
  const advice = corruptKeys.includes('settings')
    ? 'Replies are stopped until you finish or skip these steps.'
    : 'Go through these steps to check your setup.';
  return (
    <Banner
      icon="sd-card-alert"
      title={`Couldn’t read all of your ${describeKeys(corruptKeys)}`}
      message={`Everything else was kept. ${advice}`}
    />
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
