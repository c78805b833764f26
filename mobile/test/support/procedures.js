import { screen } from '@testing-library/react-native';
import { pressControl } from './interactions.js';
import { renderSignedInApp } from './renderApp.js';

export async function renderProceduresTab(account) {
  const device = await renderSignedInApp(account);
  await pressControl('Trámites', 'tab');
  return device;
}

/** Launches the app, opens the fixtures' procedure and waits for its detail. Returns the device. */
export async function renderProcedure(account) {
  const device = await renderProceduresTab(account);
  await pressControl(/^Refrendo de licencia,/);
  await screen.findByText('Comentarios');
  return device;
}
