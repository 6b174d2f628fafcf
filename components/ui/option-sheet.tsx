import { RowGroup } from './card';
import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>(props: OptionSheetProps<Value>) {
  const { title, options, selectedValue, onSelect, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map(({ value, label, description, icon }) => (
          <ListRow
            key={String(value)}
            icon={icon}
            title={label}
            subtitle={description}
            accessibility={{ role: 'radio', 'aria-checked': value === selectedValue }}
            trailing={value === selectedValue && <Icon name="check" color="primary" />}
            onPress={() => {
              onSelect(value);
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
