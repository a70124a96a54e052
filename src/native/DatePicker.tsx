import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerProps } from '../platform/views';
import { parseCalendarDate, toCalendarDate } from '../utils/dates';
import { ignoreError } from './errors';

/** Stays open after a change, because turning to another month or year also changes the value. */
function InlineCalendar({
  value,
  colorScheme,
  accentColor,
  onChange,
}: DatePickerProps): ReactElement {
  // A tap on the selected day sends no event, so that day counts as chosen from the start.
  const selectInitialDay = useEffectEvent(() => onChange(value));
  useEffect(() => {
    selectInitialDay();
  }, []);

  return (
    <DateTimePicker
      mode="date"
      display="inline"
      style={styles.calendar}
      value={parseCalendarDate(value)}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
    />
  );
}

/** Opens once. The library's component would reset the selection whenever the parent renders. */
function CalendarDialog({ value, onChange, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(value),
      onValueChange(_event, date) {
        onChange(toCalendarDate(date));
        onClose();
      },
      onDismiss: () => onClose(),
      onError: () => onClose(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date').catch(ignoreError);
  }, []);

  return null;
}

export const DatePicker = Platform.OS === 'ios' ? InlineCalendar : CalendarDialog;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
