import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits for an enabled control with the accessible `name`, and presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Chooses `optionName` in the SelectField with `label`. */
export async function selectOption(label, optionName) {
  await pressControl(new RegExp(`^${label}:`));
  await pressControl(optionName, 'radio');
  await screen.findByLabelText(`${label}: ${optionName}`);
}

/** Chooses the calendar `date` in the DateField with `label`. */
export async function selectDate(device, label, date) {
  device.datePicker.openDialog.mockResolvedValueOnce({ date });
  await pressControl(new RegExp(`^${label}:`));
}

export function waitUntilTextDisappears(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
