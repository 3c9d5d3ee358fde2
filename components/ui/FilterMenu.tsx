import { useState, type ReactNode } from 'react';

import { Chip } from './Chip';
import { OptionSheet, type SheetOption } from './OptionSheet';

interface FilterMenuProps<Value> {
  title: string;
  /** The first option is the default. */
  options: SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown on the chip while the default is selected. Defaults to `title`. */
  defaultLabel?: string;
}

/** A chip that opens a sheet of options, and shows the chosen one. */
export function FilterMenu<Value>({
  title,
  options,
  value,
  onChange,
  defaultLabel = title,
}: FilterMenuProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosenOption = options.slice(1).find((option) => option.value === value);

  return (
    <>
      <Chip
        label={chosenOption?.label ?? defaultLabel}
        isSelected={chosenOption !== undefined}
        trailingIcon="chevronDown"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
