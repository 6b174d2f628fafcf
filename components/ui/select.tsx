import type { PropsWithChildren } from 'react';

import { StyleSheet, View } from 'react-native';

import { Picker } from '@react-native-picker/picker';

interface SelectProps<Value> extends PropsWithChildren {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Android's picker, drawn as `children`: its own closed state can neither wrap nor take a font. */
export function Select<Value extends string | number>(props: SelectProps<Value>) {
  const { label, options, selectedValue, onSelect, children } = props;
  const selectedOption = options.find((option) => option.value === selectedValue);
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker
        accessibilityLabel={`${label}, ${selectedOption?.label}`}
        prompt={label}
        selectedValue={selectedValue}
        onValueChange={(_value, index) => options[index] && onSelect(options[index].value)}
        style={styles.picker}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  picker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.004 },
});
