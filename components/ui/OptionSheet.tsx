import type { ReactNode } from 'react';

import type { Option } from './Chip';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import type { LabeledAction } from './SectionHeader';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption<Value> extends Option<Value> {
  count?: number;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
}

/** Picks one option and closes. */
export function OptionSheet<Value>({ options, value, onChange, ...sheet }: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheet}>
      <Column>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            titleColor={option.value === value ? 'brand' : 'primary'}
            value={option.count?.toString()}
            trailing={<Icon name="check" color={option.value === value ? 'brand' : 'surface'} />}
            onPress={() => {
              sheet.onClose();
              return onChange(option.value);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

interface SheetAction extends LabeledAction {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
}

/** A menu of actions. An entry that is `false` is left out. */
export function ActionSheet({ actions, ...sheet }: SheetProps & { actions: (SheetAction | false)[] }): ReactNode {
  return (
    <Sheet {...sheet}>
      <Column>
        {actions
          .filter((action) => action !== false)
          .map(({ label, description, icon, isDestructive, disabled, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              icon={icon}
              titleColor={isDestructive ? 'error' : undefined}
              trailing={null}
              disabled={disabled}
              onPress={() => {
                sheet.onClose();
                return onPress();
              }}
            />
          ))}
      </Column>
    </Sheet>
  );
}
