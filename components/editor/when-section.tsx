import { useState } from 'react';

import { describeTiming } from '@/components/format/rule';
import { formatCount, joinParts } from '@/components/format/text';
import { Collapsible, type Expansion } from '@/components/ui/collapsible';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';
import { useTime } from '@/hooks/use-time';

import { EndDateField } from './end-date-field';
import { ScheduleField } from './schedule-field';
import type { SectionProps } from './section-props';

type WhenSectionProps = SectionProps & Expansion & { ruleId: string | undefined };

export function WhenSection({ draft, errors, onChange, ruleId, ...expansion }: WhenSectionProps) {
  const time = useTime();
  const summary = joinParts(describeTiming(draft, time)) || 'Any time';
  const answeredCount = useStoreSelector(({ cooldowns }) =>
    ruleId ? cooldowns.filter((mark) => mark.onceRuleIds.includes(ruleId)).length : 0,
  );

  return (
    <Collapsible {...expansion} icon="schedule" title="When" summary={summary}>
      <ScheduleField
        schedule={draft.schedule}
        onChange={(schedule) => onChange({ schedule })}
        error={errors.schedule}
      />
      <EndDateField expiresAt={draft.expiresAt} onChange={(expiresAt) => onChange({ expiresAt })} />
      <SwitchRow
        title="Only during Do Not Disturb"
        value={draft.requiresDoNotDisturb}
        onChange={(requiresDoNotDisturb) => onChange({ requiresDoNotDisturb })}
      />
      <SwitchRow
        title="Only once per chat"
        subtitle="Until you reset it"
        value={draft.replyOnce}
        onChange={(replyOnce) => onChange({ replyOnce })}
      />
      {ruleId !== undefined && draft.replyOnce && answeredCount > 0 && (
        <ResetRow ruleId={ruleId} answeredCount={answeredCount} />
      )}
    </Collapsible>
  );
}

function ResetRow({ ruleId, answeredCount }: { ruleId: string; answeredCount: number }) {
  const { resetReplyOnce } = useActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const chatCountText = formatCount(answeredCount, 'chat');
  return (
    <>
      <ListRow
        title="Reset"
        subtitle={`${chatCountText} already answered`}
        trailingIcon="restart-alt"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Answer them again?"
          message={`${chatCountText} will get this reply once more, at their next message.`}
          confirmLabel="Reset now"
          onConfirm={() => resetReplyOnce(ruleId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
