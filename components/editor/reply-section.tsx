import { useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { PLACEHOLDERS, type Placeholder } from '@/engine/decision/placeholders';
import { MAX_REPLY_LENGTH } from '@/engine/limits';

import { CopyButton } from './copy-button';
import type { SectionProps } from './section-props';

const LABEL_BY_PLACEHOLDER: Record<Placeholder, string> = {
  '{name}': 'Name',
  '{first_name}': 'First name',
  '{app}': 'App',
};

export function ReplySection({ draft, errors, onChange }: SectionProps) {
  const { reply } = draft;
  // Null until the owner places the cursor, and a placeholder then goes at the end.
  const [selection, setSelection] = useState<{ start: number; end: number } | null>(null);

  function insertPlaceholder(placeholder: Placeholder) {
    const { start, end } = selection ?? { start: reply.length, end: reply.length };
    const cursorIndex = start + placeholder.length;
    onChange({ reply: reply.slice(0, start) + placeholder + reply.slice(end) });
    setSelection({ start: cursorIndex, end: cursorIndex });
  }

  const placeholderChips = PLACEHOLDERS.map((placeholder) => (
    <Chip
      key={placeholder}
      label={`+ ${LABEL_BY_PLACEHOLDER[placeholder]}`}
      accessibilityLabel={`Insert ${LABEL_BY_PLACEHOLDER[placeholder].toLowerCase()}`}
      onPress={() => insertPlaceholder(placeholder)}
    />
  ));
  return (
    <TextField
      multiline
      isLabelHidden
      label="Reply text"
      placeholder="What Awaynote answers"
      value={reply}
      onChangeText={(value) => onChange({ reply: value })}
      onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
      error={errors.reply}
      limit={MAX_REPLY_LENGTH}
      trailing={<CopyButton label="Copy reply" text={reply} />}
      accessory={placeholderChips}
    />
  );
}
