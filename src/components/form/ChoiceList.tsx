import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoiceListProps<Value> {
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceList<Value>({
  choices,
  selectedValue,
  onSelect,
}: ChoiceListProps<Value>): ReactElement {
  return (
    <RowGroup>
      {choices.map(({ value, label, detail }, index) => {
        const isSelected = value === selectedValue;
        return (
          <ListRow
            key={index}
            role="radio"
            aria-checked={isSelected}
            title={label}
            subtitle={detail}
            trailing={
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'primary' : 'outline'}
                size={24}
              />
            }
            onPress={() => onSelect(value)}
          />
        );
      })}
    </RowGroup>
  );
}
