import { buildCalendarDate, splitCalendarDate } from '@lindero/domain/calendar-dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

export const datePicker = Platform.OS === 'android' ? { openDialog } : { Calendar };

/** Resolves to `{ date }`, with a null date when cleared, or to undefined when dismissed. */
export function openDialog({ initialDate, canClear }) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: convertToLocalDate(initialDate),
      neutralButton: canClear ? { label: 'Quitar fecha' } : undefined,
      onValueChange: (event, localDate) => resolve({ date: convertToCalendarDate(localDate) }),
      onNeutralButtonPress: () => resolve({ date: null }),
      onDismiss: () => resolve(undefined),
    });
  });
}

export function Calendar({ date, scheme, accentColor, onChange }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      locale="es-MX"
      themeVariant={scheme}
      accentColor={accentColor}
      value={convertToLocalDate(date)}
      onValueChange={(event, localDate) => onChange(convertToCalendarDate(localDate))}
      style={styles.calendar}
    />
  );
}

// Both conversions use local fields: `new Date('2027-03-01')` is 28 February in Mexico.
function convertToLocalDate(date) {
  const { year, month, day } = splitCalendarDate(date);
  return new Date(year, month - 1, day, 12);
}

function convertToCalendarDate(localDate) {
  return buildCalendarDate({
    year: localDate.getFullYear(),
    month: localDate.getMonth() + 1,
    day: localDate.getDate(),
  });
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
