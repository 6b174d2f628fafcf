import { useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/card';
import { ControlRow } from '@/components/ui/collapsible';
import { SwitchRow } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';

import type { SectionProps } from './section-props';

export function OptionsSection({ draft, errors, onChange }: SectionProps) {
  const [cooldownText, setCooldownText] = useState(String(draft.cooldownMin));

  function changeCooldown(text: string) {
    setCooldownText(text);
    onChange({ cooldownMin: /^\s*\d+\s*$/.test(text) ? Number(text) : NaN });
  }

  return (
    <RowGroup>
      <SwitchRow
        title="Enabled"
        value={draft.enabled}
        onChange={(enabled) => onChange({ enabled })}
      />
      <SwitchRow
        title="Skip group chats"
        value={draft.skipGroups}
        onChange={(skipGroups) => onChange({ skipGroups })}
      />
      {draft.matchType !== 'all' && (
        <SwitchRow
          title="Case-sensitive"
          subtitle="“Hi” and “hi” count as different"
          value={draft.caseSensitive}
          onChange={(caseSensitive) => onChange({ caseSensitive })}
        />
      )}
      <ControlRow>
        <TextField
          label="Cooldown in minutes"
          inputMode="numeric"
          value={cooldownText}
          onChangeText={changeCooldown}
          error={errors.cooldownMin}
        />
        <AppText variant="caption" color="textSecondary">
          This rule stays quiet in a chat for this long after any auto-reply there.
        </AppText>
      </ControlRow>
    </RowGroup>
  );
}
