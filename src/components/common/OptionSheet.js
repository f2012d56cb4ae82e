import { BottomSheet } from './BottomSheet';
import { DividedList } from './Divider';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/**
 * Sheet of `options`: `{ value, label, description, icon, tone, leading, trailing, isDestructive }`.
 * With `selectedValue` (null for none) the rows are radio buttons; without it they are actions.
 * A press calls `onClose`, then `onSelect(value)`. Other props go to `BottomSheet`.
 */
export function OptionSheet({ options, selectedValue, onSelect, children, ...sheetProps }) {
  const isRadioGroup = selectedValue !== undefined;
  const hasIcons = options.some((option) => option.icon);

  function selectOption(value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <BottomSheet {...sheetProps}>
      <DividedList inset={hasIcons ? undefined : 0}>
        {options.map(({ value, label, description, ...rowProps }) => (
          <ListRow
            key={value}
            title={label}
            subtitle={description}
            hasChevron={false}
            onPress={() => selectOption(value)}
            accessory={value === selectedValue && <Icon name="check-circle" color="primary" />}
            {...(isRadioGroup && { role: 'radio', 'aria-checked': value === selectedValue })}
            {...rowProps}
          />
        ))}
      </DividedList>
      {children}
    </BottomSheet>
  );
}
