import { useState } from 'react';

import { formatCount } from '@/components/format/text';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';
import { useSnackbar } from '@/hooks/use-snackbar';
import type { ImportPreview } from '@/store/transfer-actions';

import { ImportSheet } from './import-sheet';

export function DataSettings() {
  return (
    <RowGroup>
      <ExportRow />
      <ImportRow />
      <DeleteRow />
    </RowGroup>
  );
}

function ExportRow() {
  const showSnackbar = useSnackbar();
  const { exportRules } = useActions();
  const ruleCount = useStoreSelector((state) => state.rules.length);

  function shareRules() {
    if (ruleCount === 0) return showSnackbar('Add a rule first');
    exportRules().catch(() => showSnackbar('The file couldn’t be shared. Try again.'));
  }

  return (
    <ListRow
      icon="share"
      tone="clay"
      title="Export rules"
      subtitle={
        ruleCount === 0 ? 'No rules yet' : `${formatCount(ruleCount, 'rule')}, as a JSON file`
      }
      trailingIcon="chevron-right"
      onPress={shareRules}
    />
  );
}

function ImportRow() {
  const { previewImport } = useActions();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const closeSheet = () => setPreview(null);

  async function chooseFile() {
    closeSheet();
    setPreview(await previewImport());
  }

  return (
    <>
      <ListRow
        icon="download"
        tone="clay"
        title="Import rules"
        subtitle="From a file on this phone"
        trailingIcon="chevron-right"
        onPress={chooseFile}
      />
      {preview?.status === 'ready' && <ImportSheet plan={preview.plan} onClose={closeSheet} />}
      {preview?.status === 'refused' && (
        <Sheet title="Couldn’t import this file" onClose={closeSheet}>
          <AppText>{preview.message}</AppText>
          <AppText color="textSecondary">Your rules haven’t changed.</AppText>
          <Button label="Choose another file" onPress={chooseFile} />
          <Button variant="text" label="Cancel" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

function DeleteRow() {
  const { deleteAllData } = useActions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="delete-forever"
        tone="error"
        title="Delete all data"
        subtitle="Rules, apps, activity and settings"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete all data?"
          message="Your rules, chosen apps, activity and settings are erased from this phone. This can’t be undone."
          confirmLabel="Delete everything"
          onConfirm={deleteAllData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
