import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import type { ReactNode } from 'react';

interface OptionGroupProps<Value> {
  title: string;
  values: readonly Value[];
  /** Omitted when the values are actions. */
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

export function OptionGroup<Value extends string>({
  title,
  values,
  selectedValue,
  onSelect,
}: OptionGroupProps<Value>): ReactNode {
  return (
    <Section title={title}>
      <ChipGroup>
        {values.map((value) => (
          <Chip
            key={value}
            label={value}
            isSelected={selectedValue && value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
