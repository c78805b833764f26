import { formatDate } from '@lindero/domain/date-formatting';
import { useState } from 'react';
import { usePortfolio } from '../api/portfolio.js';
import { useDevice } from '../lib/services.js';
import { useTheme } from '../styles/ThemeProvider.js';
import { useOpenOverlay } from './OverlayProvider.js';
import { Sheet } from './Sheet.js';
import { Button } from './ui/Button.js';
import { PickerField } from './ui/PickerField.js';

/** `value` is a calendar date or null. With `isClearable`, the user can set it back to null. */
export function DateField({
  label,
  value,
  onChange,
  isClearable = false,
  placeholder = 'Sin fecha',
  ...fieldProps
}) {
  const { datePicker } = useDevice();
  const { today } = usePortfolio();
  const openOverlay = useOpenOverlay();

  // The system picker is a dialog on Android and a view on iOS.
  async function chooseDate() {
    const options = { initialDate: value ?? today, canClear: isClearable && value !== null };
    const result = await (datePicker.openDialog
      ? datePicker.openDialog(options)
      : openOverlay(CalendarSheet, { ...options, title: label }));
    if (result) onChange(result.date);
  }

  return (
    <PickerField
      label={label}
      text={value && formatDate(value)}
      placeholder={placeholder}
      icon="calendar-outline"
      onPress={chooseDate}
      {...fieldProps}
    />
  );
}

function CalendarSheet({ title, initialDate, canClear, onClose }) {
  const { Calendar } = useDevice().datePicker;
  const { scheme, tones } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button title="Usar esta fecha" variant="filled" onPress={() => onClose({ date })} />
          {canClear && (
            <Button
              title="Quitar fecha"
              variant="text"
              size="medium"
              onPress={() => onClose({ date: null })}
            />
          )}
        </>
      }
    >
      <Calendar date={date} scheme={scheme} accentColor={tones.accent.chart} onChange={setDate} />
    </Sheet>
  );
}
