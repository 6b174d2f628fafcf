import { useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/components/format/text';
import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Icon } from '@/components/ui/icon';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { Select } from '@/components/ui/select';
import { MAX_LOG_ENTRY_COUNT, MAX_STORED_BYTES, PREVIEW_LENGTH } from '@/engine/limits';
import { LOG_RETENTION_DAYS, type LogRetentionDays } from '@/engine/model/settings';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';

const MAX_EVENTS_TEXT = formatCount(MAX_LOG_ENTRY_COUNT, 'event');
const formatRetention = (days: LogRetentionDays) => (days === 0 ? 'Off' : `${days} days`);
const RETENTION_OPTIONS = LOG_RETENTION_DAYS.map((value) => ({
  value,
  label: formatRetention(value),
}));

export function LogSettings() {
  return (
    <RowGroup>
      <RetentionRow />
      <PreviewRow />
    </RowGroup>
  );
}

function RetentionRow() {
  const { setLogRetention } = useActions();
  const days = useStoreSelector((state) => state.settings.logRetentionDays);
  const [shorterDays, setShorterDays] = useState<LogRetentionDays | null>(null);
  const isTurningOff = shorterDays === 0;

  const value = (
    <View style={styles.value}>
      <AppText variant="smallStrong">{formatRetention(days)}</AppText>
      <Icon name="arrow-drop-down" color="text" />
    </View>
  );
  return (
    <>
      <Select
        label={`Keep the log for, up to ${MAX_EVENTS_TEXT}`}
        options={RETENTION_OPTIONS}
        selectedValue={shorterDays ?? days}
        onSelect={(newDays) =>
          newDays < days ? setShorterDays(newDays) : setLogRetention(newDays)
        }
      >
        <ListRow
          icon="history"
          title="Keep for"
          subtitle={`Up to ${MAX_EVENTS_TEXT} or ${MAX_STORED_BYTES / 1000} KB`}
          trailing={value}
        />
      </Select>
      {shorterDays !== null && (
        <ConfirmDialog
          title={isTurningOff ? 'Turn the log off?' : `Keep only ${shorterDays} days?`}
          message={
            isTurningOff
              ? 'Everything in Activity is erased, and nothing new is recorded.'
              : 'Older entries in Activity are erased.'
          }
          confirmLabel={isTurningOff ? 'Turn off' : 'Erase older'}
          onConfirm={() => setLogRetention(shorterDays)}
          onClose={() => setShorterDays(null)}
        />
      )}
    </>
  );
}

function PreviewRow() {
  const { setStorePreview } = useActions();
  const storePreview = useStoreSelector((state) => state.settings.storePreview);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SwitchRow
        icon="visibility"
        title="Store message preview"
        subtitle={`The first ${PREVIEW_LENGTH} characters`}
        value={storePreview}
        onChange={(isOn) => (isOn ? setStorePreview(true) : setIsConfirming(true))}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Stop storing previews?"
          message="The message text already in Activity is erased too."
          confirmLabel="Erase previews"
          onConfirm={() => setStorePreview(false)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center' },
});
