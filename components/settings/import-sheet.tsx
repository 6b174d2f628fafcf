import { useState } from 'react';

import { useRouter } from 'expo-router';

import { formatCount, summarizeList } from '@/components/format/text';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card, RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import type { ImportPlan } from '@/engine/transfer/plan-import';
import { selectIsAppMissing } from '@/hooks/use-app-info';
import { useActions, useServices, useStoreSelector } from '@/hooks/use-runtime';

const MAX_NAME_COUNT = 5;

interface ImportSheetProps {
  plan: ImportPlan;
  onClose: () => void;
}

/** Shows what importing would change, and then what it did change. */
export function ImportSheet({ plan, onClose }: ImportSheetProps) {
  const router = useRouter();
  const { applyImport } = useActions();
  const { playHaptic } = useServices();
  const [isImported, setIsImported] = useState(false);
  const ruleCountText = formatCount(plan.additions.length, 'rule');

  function importRules() {
    void applyImport(plan);
    playHaptic('save');
    setIsImported(true);
  }

  function viewRules() {
    onClose();
    router.navigate('/');
  }

  if (isImported) {
    return (
      <Sheet title={`Imported ${ruleCountText}`} onClose={onClose}>
        <AppText color="textSecondary">
          Imported rules go to the end of your list, so your own rules answer first.
        </AppText>
        <Button label="View rules" onPress={viewRules} />
      </Sheet>
    );
  }
  const hasAdditions = plan.additions.length > 0;
  return (
    <Sheet title={hasAdditions ? 'Import these rules?' : 'Nothing to import'} onClose={onClose}>
      <PlanSummary plan={plan} />
      {hasAdditions && <Button label={`Import ${ruleCountText}`} onPress={importRules} />}
      <Button variant="text" label={hasAdditions ? 'Cancel' : 'Done'} onPress={onClose} />
      {plan.invalidRules.length > 0 && (
        <Card>
          <AppText role="heading" variant="heading">
            To fix in the file
          </AppText>
          <AppText variant="small">
            {plan.invalidRules
              .map(({ label, field, message }) => `${label}, “${field}”: ${message}`)
              .join('\n\n')}
          </AppText>
        </Card>
      )}
    </Sheet>
  );
}

function PlanSummary({ plan }: { plan: ImportPlan }) {
  const { additions, duplicateCount, invalidRules } = plan;
  const renames = additions
    .filter(({ draft, originalName }) => draft.name !== originalName)
    .map(({ draft, originalName }) => `“${originalName}” becomes “${draft.name}”`);
  const missingAppCount = useStoreSelector(
    (state) =>
      additions.filter(({ draft }) =>
        draft.appScope.some((name) => selectIsAppMissing(state, name)),
      ).length,
  );

  return (
    <RowGroup>
      {additions.length > 0 && (
        <ListRow
          icon="add"
          title={formatCount(additions.length, 'new rule')}
          subtitle={summarizeList(
            additions.map(({ draft }) => draft.name),
            MAX_NAME_COUNT,
          )}
        />
      )}
      {renames.length > 0 && (
        <ListRow
          icon="drive-file-rename-outline"
          tone="clay"
          title={`${renames.length} renamed`}
          subtitle={summarizeList(renames, MAX_NAME_COUNT)}
        />
      )}
      {duplicateCount > 0 && (
        <ListRow
          icon="done-all"
          tone="clay"
          title={`${duplicateCount} already here`}
          subtitle="Not added again"
        />
      )}
      {missingAppCount > 0 && (
        <ListRow
          icon="apps"
          tone="warning"
          title={`${missingAppCount} for apps not on this phone`}
          subtitle="Kept for those apps only"
        />
      )}
      {invalidRules.length > 0 && (
        <ListRow
          icon="error-outline"
          tone="error"
          title={`${invalidRules.length} can’t be imported`}
          subtitle="The reasons are listed below"
        />
      )}
    </RowGroup>
  );
}
