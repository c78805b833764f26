import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Calendar, openDialog } from './datePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const LATE_EVENING = new Date(2027, 2, 31, 23, 30);

describe("Android's dialog", () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens on the local day of the initial date', () => {
    openDialog({ initialDate: '2027-03-01' });

    expect(getDialogOptions().value.toDateString()).toBe('Mon Mar 01 2027');
  });

  test('resolves to the local day that was chosen', async () => {
    const result = openDialog({ initialDate: '2027-03-01' });

    getDialogOptions().onValueChange({}, LATE_EVENING);

    expect(await result).toEqual({ date: '2027-03-31' });
  });

  test('resolves to a null date when cleared', async () => {
    const result = openDialog({ initialDate: '2027-03-01', canClear: true });

    getDialogOptions().onNeutralButtonPress();

    expect(await result).toEqual({ date: null });
  });
});

test("iOS's calendar reports the local day that was chosen", () => {
  const onChange = jest.fn();
  render(<Calendar date="2027-03-01" onChange={onChange} />);

  fireEvent(screen.root, 'valueChange', {}, LATE_EVENING);

  expect(onChange).toHaveBeenCalledWith('2027-03-31');
});
