import { useState } from 'react';

import { describeFilter } from '@/components/format/rule';
import { AppText } from '@/components/ui/app-text';
import { Chip, ChipRow, type Choice, ChoiceChips } from '@/components/ui/chip';
import { Collapsible, ControlRow, type Expansion } from '@/components/ui/collapsible';
import { normalizeName } from '@/engine/matching/normalize';
import type { LogEntry } from '@/engine/model/log-entry';
import type { ConversationFilter } from '@/engine/model/rule';
import { useStoreSelector } from '@/hooks/use-runtime';

import type { SectionProps } from './section-props';
import { TextListField } from './text-list-field';

const MAX_SUGGESTION_COUNT = 8;
const MODE_OPTIONS: Choice<ConversationFilter['mode'] | null>[] = [
  { value: null, label: 'Everyone' },
  { value: 'allowlist', label: 'Only these', accessibilityLabel: 'Only these chats' },
  { value: 'denylist', label: 'Except', accessibilityLabel: 'Everyone except' },
];

export function WhoSection({ draft, errors, onChange, ...expansion }: SectionProps & Expansion) {
  const filter = draft.conversationFilter;
  // Outlives "Everyone", so that switching back loses no names.
  const [titles, setTitles] = useState(filter?.titles ?? []);

  function changeTitles(newTitles: string[]) {
    setTitles(newTitles);
    onChange({ conversationFilter: filter && { ...filter, titles: newTitles } });
  }

  return (
    <Collapsible
      {...expansion}
      icon="people"
      title="Who"
      summary={filter ? describeFilter(filter) : 'Everyone'}
    >
      <ControlRow>
        <ChoiceChips
          options={MODE_OPTIONS}
          selectedValue={filter?.mode ?? null}
          onSelect={(mode) => onChange({ conversationFilter: mode && { mode, titles } })}
        />
      </ControlRow>
      {filter && (
        <ControlRow>
          <AppText variant="caption" color="textSecondary">
            Use the full name that the chat shows in its notifications.
          </AppText>
          <TextListField
            itemLabel="Chat name"
            addLabel="Type a name"
            values={titles}
            onChange={changeTitles}
            error={errors.conversationFilter}
          />
          <RecentChats
            listedTitles={titles}
            onSelect={(title) => changeTitles([...titles, title])}
          />
        </ControlRow>
      )}
    </Collapsible>
  );
}

interface RecentChatsProps {
  listedTitles: string[];
  onSelect: (title: string) => void;
}

function RecentChats({ listedTitles, onSelect }: RecentChatsProps) {
  const log = useStoreSelector((state) => state.log);
  const titles = findRecentTitles(log, listedTitles);
  if (titles.length === 0) return null;
  return (
    <>
      <AppText variant="smallStrong" color="textSecondary">
        Recent chats
      </AppText>
      <ChipRow>
        {titles.map((title) => (
          <Chip
            key={title}
            label={title}
            accessibilityLabel={`Add ${title}`}
            onPress={() => onSelect(title)}
          />
        ))}
      </ChipRow>
    </>
  );
}

function findRecentTitles(log: LogEntry[], listedTitles: string[]): string[] {
  const listedNames = listedTitles.map(normalizeName);
  return [...new Set(log.map((entry) => entry.title))]
    .filter((title) => title !== '' && !listedNames.includes(normalizeName(title)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
