import { useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { type Option, OptionSheet } from '@/components/ui/option-sheet';
import { SORT_MODES, type SortMode } from '@/engine/model/settings';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';

const OPTION_BY_MODE: Record<SortMode, Omit<Option<SortMode>, 'value'>> = {
  manual: {
    label: 'Manual order',
    description: 'The first rule that matches answers. Drag to reorder.',
    icon: 'drag-indicator',
  },
  name: { label: 'Name', description: 'From A to Z', icon: 'sort-by-alpha' },
  lastFired: {
    label: 'Last fired',
    description: 'The latest to reply comes first',
    icon: 'history',
  },
  newest: {
    label: 'Newest',
    description: 'The latest you added comes first',
    icon: 'auto-awesome',
  },
};

export function SortMenu() {
  const { setSortMode } = useActions();
  const sortMode = useStoreSelector((state) => state.settings.sortMode);
  const [isOpen, setIsOpen] = useState(false);
  const { label } = OPTION_BY_MODE[sortMode];
  return (
    <>
      <Chip
        icon="swap-vert"
        label={label}
        accessibilityLabel={`Sort: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Sort rules"
          options={SORT_MODES.map((value) => ({ value, ...OPTION_BY_MODE[value] }))}
          selectedValue={sortMode}
          onSelect={setSortMode}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
