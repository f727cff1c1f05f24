import { useState, type ReactElement } from 'react';

import { RowGroup } from './Card';
import type { ChoiceProps } from './choice';
import { ChoiceRow, ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

/** A single choice with every option visible. */
export function ChoiceList<Value>(props: Omit<ChoiceProps<Value>, 'label'>): ReactElement {
  const { options, value, onChange } = props;
  return (
    <RowGroup>
      {options.map((option) => (
        <ChoiceRow
          key={String(option.value)}
          title={option.label}
          subtitle={option.description}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </RowGroup>
  );
}

/** A sheet with a single choice. It closes when an option is chosen. */
export function ChoiceSheet<Value>(
  props: ChoiceProps<Value> & { onClose: () => void },
): ReactElement {
  const { label, options, value, onChange, onClose } = props;
  return (
    <Sheet title={label} onClose={onClose}>
      <ChoiceList
        options={options}
        value={value}
        onChange={(chosenValue) => {
          onClose();
          onChange(chosenValue);
        }}
      />
    </Sheet>
  );
}

/** A row that displays the current option and opens a `ChoiceSheet`. */
export function SelectRow<Value>(props: ChoiceProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const valueLabel = props.options.find((option) => option.value === props.value)?.label ?? '';
  return (
    <>
      <ListRow
        title={props.label}
        accessibleName={`${props.label}, ${valueLabel}`}
        subtitle={isLargeText ? valueLabel : undefined}
        trailing={
          !isLargeText && (
            <Text color="textSecondary" align="right" numberOfLines={2} style={{ maxWidth: '58%' }}>
              {valueLabel}
            </Text>
          )
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
