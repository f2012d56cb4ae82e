import DateTimePicker from '@react-native-community/datetimepicker';
import { format, parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet, Button } from '../common';
import { useAppTheme } from '../theme/useAppTheme';

// parseISO and format both use local time, so the calendar day is the same in every time zone.
const formatDay = (date) => format(date, 'yyyy-MM-dd');

function AndroidDialog({ initialDate, range, onConfirm, onDismiss }) {
  // The library reopens the dialog whenever a handler changes, so the first ones are kept.
  const [handlers] = useState({
    onValueChange: (event, date) => onConfirm(formatDay(date)),
    onDismiss,
  });
  return (
    <DateTimePicker mode="date" startOnYearSelection value={initialDate} {...range} {...handlers} />
  );
}

function IosSheet({ initialDate, range, onConfirm, onDismiss }) {
  const { t } = useTranslation('common');
  const { isDark } = useAppTheme();
  const [date, setDate] = useState(initialDate);

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={t('chooseDate')}
      onClose={onDismiss}
      footer={<Button label={t('actions.done')} onPress={() => onConfirm(formatDay(date))} />}
    >
      <DateTimePicker
        mode="date"
        display="spinner"
        themeVariant={isDark ? 'dark' : 'light'}
        value={date}
        {...range}
        onValueChange={(event, selectedDate) => setDate(selectedDate)}
        style={styles.spinner}
      />
    </BottomSheet>
  );
}

/** The platform's date picker. `value`, the two limits and the result are `YYYY-MM-DD` strings. */
export function NativeDatePicker({ isVisible, value, minimumDate, maximumDate, ...handlers }) {
  if (!isVisible) return null;

  const Picker = Platform.OS === 'android' ? AndroidDialog : IosSheet;
  const range = { minimumDate: parseISO(minimumDate), maximumDate: parseISO(maximumDate) };
  return <Picker initialDate={parseISO(value)} range={range} {...handlers} />;
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
