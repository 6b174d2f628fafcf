import { RowGroup } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';

import { TEMPLATES } from './templates';

interface TemplatesProps {
  onSelect: (templateId: string) => void;
}

export function TemplateList({ onSelect }: TemplatesProps) {
  return (
    <RowGroup>
      {TEMPLATES.map(({ id, name, description, icon }) => (
        <ListRow
          key={id}
          icon={icon}
          tone="clay"
          title={name}
          subtitle={description}
          trailingIcon="chevron-right"
          onPress={() => onSelect(id)}
        />
      ))}
    </RowGroup>
  );
}

export function TemplateChips({ onSelect }: TemplatesProps) {
  return (
    <ChipRow>
      {TEMPLATES.map(({ id, name, icon }) => (
        <Chip key={id} icon={icon} label={name} onPress={() => onSelect(id)} />
      ))}
    </ChipRow>
  );
}
