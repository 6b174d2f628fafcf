import { useState } from 'react';

import { IconButton } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ErrorText } from '@/components/ui/section-text';
import { TextField } from '@/components/ui/text-field';

interface TextListFieldProps {
  /** Names one item, such as "Alternative". */
  itemLabel: string;
  addLabel: string;
  values: string[];
  onChange: (values: string[]) => void;
  maxCount?: number;
  error?: string;
}

/** Each item is its own field, so Save can never miss text that was typed but not yet added. */
export function TextListField(props: TextListFieldProps) {
  const { itemLabel, addLabel, values, onChange, maxCount = Infinity, error } = props;
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

  function addItem() {
    setAddedIndex(values.length);
    onChange([...values, '']);
  }

  return (
    <>
      {values.map((value, index) => (
        <TextField
          key={index}
          isLabelHidden
          label={`${itemLabel} ${index + 1}`}
          placeholder={itemLabel}
          value={value}
          autoFocus={index === addedIndex && value === ''}
          autoCapitalize="none"
          onChangeText={(text) =>
            onChange(values.map((other, otherIndex) => (otherIndex === index ? text : other)))
          }
          trailing={
            <IconButton
              icon="close"
              label={`Remove ${itemLabel.toLowerCase()} ${index + 1}`}
              onPress={() => onChange(values.filter((_, otherIndex) => otherIndex !== index))}
            />
          }
        />
      ))}
      {error !== undefined && <ErrorText>{error}</ErrorText>}
      {values.length < maxCount && (
        <ChipRow>
          <Chip icon="add" label={addLabel} onPress={addItem} />
        </ChipRow>
      )}
    </>
  );
}
