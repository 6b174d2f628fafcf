import { useState } from 'react';

import { useRouter } from 'expo-router';

import { TabScreen } from '@/components/shell/screen';
import { Button, IconButton } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { Footnote } from '@/components/ui/section-text';
import { SectionedList } from '@/components/ui/sectioned-list';
import type { LogEntry, Outcome } from '@/engine/model/log-entry';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';
import { useTime } from '@/hooks/use-time';

import { ActivityRow } from './activity-row';
import { EntrySheet } from './entry-sheet';
import { groupByDay } from './group-by-day';
import { OutcomeFilter } from './outcome-filter';

export function ActivityScreen() {
  const time = useTime();
  const { clearLog } = useActions();
  const log = useStoreSelector((state) => state.log);
  const storePreview = useStoreSelector((state) => state.settings.storePreview);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [openEntry, setOpenEntry] = useState<LogEntry | null>(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  const hasEntries = log.length > 0;
  const entries = outcome ? log.filter((entry) => entry.outcome === outcome) : log;

  function renderHeader() {
    if (!hasEntries) return <EmptyLog />;
    if (entries.length === 0) {
      return (
        <EmptyState
          icon="filter-list"
          title="Nothing with this outcome"
          message="The log has other entries that this filter hides."
        >
          <Button variant="tonal" label="Show all outcomes" onPress={() => setOutcome(null)} />
        </EmptyState>
      );
    }
    return storePreview ? null : <Footnote>Message previews are turned off in Settings.</Footnote>;
  }

  const clearButton = (
    <IconButton icon="delete-sweep" label="Clear log" onPress={() => setIsConfirmingClear(true)} />
  );
  return (
    <TabScreen title="Activity" actions={hasEntries && clearButton}>
      {hasEntries && <OutcomeFilter outcome={outcome} onChange={setOutcome} />}
      <SectionedList
        key={outcome}
        sections={groupByDay(entries, time)}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <ActivityRow entry={entry} onPress={setOpenEntry} />}
        header={renderHeader()}
      />
      {openEntry && <EntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
      {isConfirmingClear && (
        <ConfirmDialog
          title="Clear the log?"
          message="Every entry is erased. Your rules and cooldowns stay as they are."
          confirmLabel="Clear"
          onConfirm={() => {
            void clearLog();
            setOutcome(null);
          }}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </TabScreen>
  );
}

function EmptyLog() {
  const router = useRouter();
  const isLogOff = useStoreSelector((state) => state.settings.logRetentionDays === 0);
  return isLogOff ? (
    <EmptyState
      icon="visibility-off"
      title="The log is off"
      message="Your rules still work, but nothing is recorded here."
    >
      <Button variant="tonal" label="Open Settings" onPress={() => router.navigate('/settings')} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="history"
      title="Nothing handled yet."
      message="Each message appears here, with the reply it got or the reason it got none."
    />
  );
}
