import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from './device/index.js';

export function createDeviceWithBiometrics() {
  const device = createTestDevice();
  device.biometrics.isAvailable.mockResolvedValue(true);
  return device;
}

/** Turns the lock on from Ajustes. Later prompts fail, so a locked app stays locked. */
export async function enableBiometricLock(device) {
  await screen.findByText('Se pide al abrir Lindero');
  fireEvent(screen.getByLabelText('Bloqueo con rostro o huella'), 'valueChange', true);
  await waitFor(() => expect(device.biometrics.setWindowSecure).toHaveBeenCalledWith(true));
  device.biometrics.authenticate.mockResolvedValue(false);
}

export async function stayInBackground(device, durationMs) {
  await device.appState.emit('background');
  device.now = () => new Date(Date.now() + durationMs);
  await device.appState.emit('active');
}
