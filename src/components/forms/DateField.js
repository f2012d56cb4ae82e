import { createContext, createElement, useContext, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { parseFormValue, VALUE_TYPES } from '../../utils/valueTypes';
import { ParsedField, SIGNED_KEYPAD } from './ParsedField';

const DatePickerContext = createContext(null);

/** `value` is the platform's date picker component. */
export const DatePickerProvider = DatePickerContext.Provider;

/**
 * A typed date with a calendar button. All dates are `YYYY-MM-DD`. The calendar opens at
 * `initialPickerDate` unless the field holds a date from `minimumDate` to `maximumDate`.
 */
export function DateField({ name, initialPickerDate, minimumDate, maximumDate, ...inputProps }) {
  const { t } = useTranslation('forms');
  const DatePicker = useContext(DatePickerContext);
  const { setValue } = useFormContext();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { value: date } = parseFormValue(VALUE_TYPES.date, useWatch({ name }));

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function handleConfirm(pickedDate) {
    setIsPickerVisible(false);
    setValue(name, pickedDate, { shouldDirty: true, shouldTouch: true, shouldValidate: true });
  }

  return (
    <View>
      <ParsedField
        name={name}
        valueType={VALUE_TYPES.date}
        keyboardType={SIGNED_KEYPAD}
        placeholder={t('datePlaceholder')}
        action={{ icon: 'calendar-blank-outline', label: t('openCalendar'), onPress: openPicker }}
        {...inputProps}
      />
      {createElement(DatePicker, {
        isVisible: isPickerVisible,
        value: date >= minimumDate && date <= maximumDate ? date : initialPickerDate,
        minimumDate,
        maximumDate,
        onConfirm: handleConfirm,
        onDismiss: () => setIsPickerVisible(false),
      })}
    </View>
  );
}
